import { makeStyles, spacing, touch, unbroken } from '@theme';
import type { Metric } from '@utils/forecast/metrics';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Card } from '@components/layout/Card';
import { useExplain } from '../Explainer';

/** A card of rows, each of which explains its terms when tapped. */
export function MetricRows({ title, metrics }: { title?: string; metrics: Metric[] }) {
  const styles = useStyles();
  const explain = useExplain();
  return (
    <Card flush style={styles.card}>
      {title && (
        <Text role="heading" aria-level={2} variant="heading" tone="strong" style={styles.title}>
          {title}
        </Text>
      )}
      {metrics.map(({ terms, label, value, note, tone }, index) => (
        <Touchable
          key={terms[0]}
          testID={`metric-${terms[0]}`}
          accessibilityHint="Explains the term"
          onPress={() => explain(...terms)}
          style={[styles.row, index > 0 && styles.divided]}>
          <Text tone="soft">{label}</Text>
          <Text
            variant="figure"
            tone={value === null ? 'faint' : (tone ?? 'strong')}
            style={unbroken}>
            {value ?? 'Unknown'}
          </Text>
          {note ? (
            <Text variant="caption" tone="faint" style={styles.note}>
              {note}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  title: { paddingTop: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  note: { width: '100%' },
  row: {
    minHeight: touch.target,
    paddingVertical: 5,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
