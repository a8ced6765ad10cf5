import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import type { BoxProps } from '@components/primitives/props';

/** A legend. Screen readers skip it, as each cell and chart is spoken in full. */
export function Legend({ style, ...props }: BoxProps) {
  return <Box aria-hidden {...props} style={[styles.legend, style]} />;
}

export function LegendEntry({ mark, label }: { mark?: ReactNode; label: string }) {
  return (
    <Box style={styles.entry}>
      {mark}
      <Text variant="caption" tone="faint">
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
