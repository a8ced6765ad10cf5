import type { Formatter } from '@stargazing/core/format';
import type { Hour } from '@stargazing/core/schemas';
import { dewMarginOf, scoreSteps, type ScoreStep } from '@stargazing/core/scoring';
import { describeUnscored, judgeHour } from '@stargazing/core/verdict';
import { makeStyles, radii, spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { Text } from '@components/content/Text';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { CardTitle } from '../Explainer';

function describeStep({ factor }: ScoreStep, hour: Hour, format: Formatter) {
  const words: Record<ScoreStep['factor'], [name: string, cause: string]> = {
    cloud: ['Cloud', `${format.percent(hour.cloudTotal)} cover`],
    moon: ['Moon', hour.moonAlt > 0 ? `up, ${format.percent(hour.moonIllum)} lit` : 'down'],
    wind: ['Wind', format.wind(hour.windSpeed)],
    dew: ['Dew', `${format.tempGap(dewMarginOf(hour))} margin`],
    twilight: ['Twilight', 'still some glow'],
    daylight: ['Daylight', 'too bright for stars'],
  };
  return words[factor];
}

const namesOf = (steps: ScoreStep[]) =>
  steps
    .map(({ factor }) => (factor === 'moon' ? 'moonlight' : factor))
    .join(', ')
    .replace(/, (\w+)$/, ' or $1');

/** What takes the score down from 100, the costliest first. */
export function ScoreStepsCard({ view, hour }: { view: SiteView; hour: Hour }) {
  const { format, forecast } = view;
  const unscored = describeUnscored(judgeHour(hour, forecast.elevation));
  const styles = useStyles();
  const steps = scoreSteps(hour);
  const costly = steps.filter(step => step.cost > 0).sort((a, b) => b.cost - a.cost);
  const free = steps.filter(step => step.cost === 0 && !step.inputMissing);
  const unknown = steps.filter(step => step.inputMissing);
  const notes = [
    steps.length === 0 && 'The models have no cloud figure for this hour, so it has no score.',
    costly.length > 0 && `That leaves ${hour.score} of 100.`,
    // Once the score is 0 there is nothing left for a full Moon or a gale to take.
    free.length > 0 && hour.score !== 0 && `No points lost to ${namesOf(free)}.`,
    unknown.length > 0 && `No data on ${namesOf(unknown)}, so not counted.`,
  ];

  return (
    <Card testID="score-steps" style={styles.card}>
      <CardTitle
        title={
          hour.score === 100 && !unscored ? 'Nothing limits this score' : 'What limits this hour'
        }
        term="score"
      />
      {unscored && <Text tone="fair">{unscored}</Text>}
      {costly.map(step => {
        const [name, cause] = describeStep(step, hour, format);
        return (
          <Box key={step.factor} accessible style={styles.step}>
            <Box style={styles.line}>
              <Text tone="faint" style={styles.words}>
                <Text variant="bodyStrong">{name}</Text> {cause}
              </Text>
              <Text variant="figure" tone="poor">
                {`−${step.cost}`}
              </Text>
            </Box>
            <Box testID="cost-bar" style={[styles.cost, { width: `${step.cost}%` }]} />
          </Box>
        );
      })}
      <Text variant="caption" tone="faint">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  step: { gap: 3 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  words: { flex: 1 },
  cost: { minWidth: 5, height: 5, borderRadius: radii.bar, backgroundColor: colors.poor },
}));
