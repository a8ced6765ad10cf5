import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@theme';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface SliderProps extends SliderTrackProps {
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled slider with its value, for use on a card. */
export function Slider({ hint, style, step = 1, ...track }: SliderProps) {
  return (
    <Box style={style}>
      <Box aria-hidden style={styles.heading}>
        <Text variant="large" tone="strong" style={styles.label}>
          {track.label}
        </Text>
        <Text variant="metric" tone="strong">
          {track.valueText}
        </Text>
      </Box>
      {hint ? (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      ) : null}
      <SliderTrack {...track} step={step} />
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
