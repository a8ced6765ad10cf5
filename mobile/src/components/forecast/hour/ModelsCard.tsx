import { agreementOf, type ModelAgreement } from '@stargazing/core/estimates';
import type { Formatter } from '@stargazing/core/format';
import { CLOUD_MODELS, type Hour } from '@stargazing/core/schemas';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tint, useTheme, type Status } from '@theme';
import { Badge } from '@components/content/Badge';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { CardTitle } from '../Explainer';

/** Top down, as in the sky. `at` is the position in a model's cloud values. */
const ROWS = [
  { name: 'High', at: 3, colour: 'highCloud' },
  { name: 'Mid', at: 2, colour: 'midCloud' },
  { name: 'Low', at: 1, colour: 'lowCloud' },
  { name: 'Total', at: 0, colour: 'textSoft' },
] as const;

const AGREEMENT: Record<ModelAgreement['level'], [string, Status]> = {
  agree: ['Models agree', 'good'],
  differ: ['Models differ', 'fair'],
  disagree: ['Models disagree', 'poor'],
};

const FULL_COVER_TINT = 0.32;

export function ModelsCard({ hour, format }: { hour: Hour; format: Formatter }) {
  const { colors } = useTheme();
  const agreement = agreementOf(hour);
  const [words, status] = agreement ? AGREEMENT[agreement.level] : [];
  return (
    <Card testID="models">
      <CardTitle title="Cloud by model" term="models" />
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.name} />
          {CLOUD_MODELS.map(model => (
            <Text
              key={model}
              variant="captionStrong"
              tone="faint"
              align="center"
              style={styles.cell}>
              {model}
            </Text>
          ))}
        </View>
        {ROWS.map(({ name, at, colour }) => {
          const covers = CLOUD_MODELS.map((_, model) => hour.modelCloud[model]?.[at] ?? null);
          const spoken = covers.map(
            (cover, model) => `${CLOUD_MODELS[model]} ${format.spokenPercent(cover)}`
          );
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${name} cloud: ${spoken.join(', ')}`}
              style={styles.row}>
              <Text variant={at === 0 ? 'bodyStrong' : 'body'} tone="soft" style={styles.name}>
                {name}
              </Text>
              {covers.map((cover, model) => (
                <View
                  key={model}
                  style={[
                    styles.cell,
                    styles.figure,
                    {
                      backgroundColor: tint(
                        colors[colour],
                        0.04 + ((cover ?? 0) / 100) * FULL_COVER_TINT
                      ),
                    },
                  ]}>
                  <Text variant="figure" tone="strong" align="center">
                    {format.percent(cover)}
                  </Text>
                </View>
              ))}
            </View>
          );
        })}
      </View>
      <Badge
        status={status}
        label={
          agreement ? `${words}: ${agreement.spread} points apart` : 'Too few models to compare'
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 0.8 },
  cell: { flex: 1 },
  figure: { paddingVertical: spacing.sm, borderRadius: radii.control },
});
