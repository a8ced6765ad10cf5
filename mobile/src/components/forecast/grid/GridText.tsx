import { StyleSheet } from 'react-native';
import { unbroken } from '@theme';
import { Text, type TextProps } from '@components/content/Text';

/** Seven nights and the strip share one screen's width, which leaves room for text this large. */
export const MAX_GRID_TEXT_SCALE = 1.15;

export function GridText({ style, ...props }: TextProps) {
  return (
    <Text
      variant="gridLabel"
      align="center"
      maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: unbroken });
