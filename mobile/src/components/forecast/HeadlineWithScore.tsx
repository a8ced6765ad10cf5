import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { ScoreBox } from './ScoreBox';

const NARROW_BELOW = 360;

interface HeadlineWithScoreProps extends ComponentProps<typeof ScoreBox> {
  overline: string;
  sentence: string;
  /** The headline, which never breaks across lines. */
  children: ReactNode;
}

/** The answer at the top of a screen: a headline and a sentence, beside the score. */
export function HeadlineWithScore({
  overline,
  sentence,
  children,
  ...score
}: HeadlineWithScoreProps) {
  const { width, fontScale } = useWindowDimensions();
  const above = (
    <Text variant="caption" tone="faint">
      {overline}
    </Text>
  );
  const headline = (
    <Box accessible role="heading" aria-level={2}>
      {children}
    </Box>
  );

  return width / fontScale < NARROW_BELOW ? (
    <Box style={styles.block}>
      {above}
      <Box style={[styles.row, styles.wraps]}>
        {headline}
        <ScoreBox {...score} />
      </Box>
      <Text>{sentence}</Text>
    </Box>
  ) : (
    <Box style={styles.row}>
      <Box style={styles.words}>
        {above}
        {headline}
        <Text>{sentence}</Text>
      </Box>
      <ScoreBox {...score} />
    </Box>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  // The score goes under a headline that large text has made too wide for both.
  wraps: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  words: { flex: 1, gap: 2 },
});
