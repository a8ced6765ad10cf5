import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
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
    <View style={styles.block}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="caption" tone="faint">
            {overline}
          </Text>
          <View accessible role="heading" aria-level={2} style={styles.headline}>
            {children}
          </View>
          {!isNarrow && <Text>{sentence}</Text>}
        </View>
        <ScoreBox {...score} />
      </View>
      {isNarrow && <Text>{sentence}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap' },
});
