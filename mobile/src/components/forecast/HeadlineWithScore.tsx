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
  /** The headline's parts. It wraps between them, never inside a range of times. */
  children: ReactNode;
}

/** The answer at the top of a screen: a headline and a sentence, beside the score. */
export function HeadlineWithScore({
  overline,
  sentence,
  children,
  ...score
}: HeadlineWithScoreProps) {
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Box style={styles.block}>
      <Box style={styles.row}>
        <Box style={styles.words}>
          <Text variant="caption" tone="faint">
            {overline}
          </Text>
          <Box accessible role="heading" aria-level={2} style={styles.headline}>
            {children}
          </Box>
          {!isNarrow && <Text>{sentence}</Text>}
        </Box>
        <ScoreBox {...score} />
      </Box>
      {isNarrow && <Text>{sentence}</Text>}
    </Box>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap' },
});
