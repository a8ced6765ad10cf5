import { Text, type TextProps } from '@components/content/Text';
import { MAX_TEXT_SCALE } from './geometry';

export function GridText(props: TextProps) {
  return <Text variant="captionStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}
