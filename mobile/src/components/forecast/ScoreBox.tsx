import { MISSING } from '@stargazing/core/format';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { useExplain } from './Explainer';

interface ScoreBoxProps {
  score: number | null;
  caption: string;
}

export function ScoreBox({ score, caption }: ScoreBoxProps) {
  const { statusTint } = useTheme();
  const explain = useExplain();
  const status = scoreStatus(score);
  return (
    <Touchable
      aria-label={`Score ${score ?? MISSING} ${caption}`}
      onPress={() => explain('score')}
      style={[styles.box, { backgroundColor: statusTint(status) }]}>
      <Text testID="lead-score" variant="title" tone={status}>
        {score ?? MISSING}
      </Text>
      <Text variant="micro" tone={status}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 68,
    alignItems: 'center',
    alignSelf: 'flex-start',
    padding: spacing.sm,
    borderRadius: radii.card,
  },
});
