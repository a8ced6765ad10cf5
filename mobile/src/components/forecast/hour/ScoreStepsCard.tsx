import type { Formatter } from '@stargazing/core/format';
import type { Hour } from '@stargazing/core/schemas';
import { dewMarginOf, scoreSteps, type ScoreStep } from '@stargazing/core/scoring';
import { View } from 'react-native';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { CardTitle } from '../Explainer';

function describeStep({ factor, inputMissing }: ScoreStep, hour: Hour, format: Formatter) {
  const words: Record<ScoreStep['factor'], [name: string, cause: string]> = {
    cloud: ['Cloud', `${format.percent(hour.cloudTotal)} cover`],
    moon: ['Moon', hour.moonAlt > 0 ? `up, ${format.percent(hour.moonIllum)} lit` : 'down'],
    wind: ['Wind', format.wind(hour.windSpeed)],
    dew: ['Dew', `${format.tempGap(dewMarginOf(hour))} margin`],
    twilight: ['Twilight', hour.darkness === 'nautical' ? 'still some glow' : 'dark enough'],
    daylight: ['Daylight', 'too bright for stars'],
  };
  const [name, cause] = words[factor];
  return { name, cause: inputMissing ? 'no data, so not counted' : cause };
}

export function ScoreStepsCard({ hour, format }: { hour: Hour; format: Formatter }) {
  const styles = useStyles();
  const { statusColors } = useTheme();
  const steps = scoreSteps(hour);
  return (
    <Card testID="score-steps">
      <CardTitle title="Why this score" term="score" />
      {steps.length === 0 ? (
        <Text tone="soft">The models have no cloud figure for this hour, so it has no score.</Text>
      ) : (
        <View style={styles.line}>
          <Text tone="soft" style={styles.words}>
            A perfect sky
          </Text>
          <Text variant="figure">100</Text>
        </View>
      )}
      {steps.map(step => {
        const { name, cause } = describeStep(step, hour, format);
        return (
          <View key={step.factor} accessible style={styles.step}>
            <View style={styles.line}>
              <Text tone="faint" style={styles.words}>
                <Text variant="bodyStrong">{name}</Text> {cause}
              </Text>
              <Text variant="figure" tone={step.cost > 0 ? 'poor' : 'faint'}>
                {step.cost > 0 ? `−${step.cost}` : '0'}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.left, { width: `${step.left}%` }]} />
              <View style={[styles.cost, { width: `${step.cost}%` }]} />
            </View>
          </View>
        );
      })}
      {hour.score !== null && (
        <View accessible style={styles.step}>
          <View style={styles.line}>
            <Text variant="heading" tone="strong" style={styles.words}>
              Score
            </Text>
            <Text variant="metric" tone={scoreStatus(hour.score)}>
              {hour.score}
            </Text>
          </View>
          <View style={styles.track}>
            <View
              style={{
                width: `${hour.score}%`,
                backgroundColor: statusColors[scoreStatus(hour.score)],
              }}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  words: { flex: 1 },
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.bar,
    backgroundColor: colors.muted,
  },
  left: { backgroundColor: tint(colors.control, 0.7) },
  cost: { backgroundColor: colors.poor },
}));
