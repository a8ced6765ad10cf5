import { agreementOf, type ModelAgreement } from '@stargazing/core/estimates';
import type { Formatter } from '@stargazing/core/format';
import { CLOUD_MODELS, type Hour } from '@stargazing/core/schemas';
import { StyleSheet } from 'react-native';
import { radii, spacing, tint, unbroken, useTheme, type Status } from '@theme';
import { Badge } from '@components/content/Badge';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

/** Top down, as in the sky. `at` is the position in a model's cloud values. */
const ROWS = [
  { name: 'High', field: 'cloudHigh', at: 3, colour: 'highCloud' },
  { name: 'Mid', field: 'cloudMid', at: 2, colour: 'midCloud' },
  { name: 'Low', field: 'cloudLow', at: 1, colour: 'lowCloud' },
  { name: 'Total', field: 'cloudTotal', at: 0, colour: 'textSoft' },
] as const;

const HEADS = ['Mean', ...CLOUD_MODELS];

const AGREEMENT: Record<ModelAgreement['level'], [string, Status]> = {
  agree: ['Models agree', 'good'],
  differ: ['Models differ', 'fair'],
  disagree: ['Models disagree', 'poor'],
};

const FULL_COVER_TINT = 0.32;

/** Each level's cloud, as the mean and by model. */
export function ModelTable({ hour, format }: { hour: Hour; format: Formatter }) {
  const { colors } = useTheme();
  const agreement = agreementOf(hour);
  const [words, status] = agreement ? AGREEMENT[agreement.level] : [];
  const means = { ...hour, cloudTotal: hour.blend?.modelCloud ?? hour.cloudTotal };
  return (
    <Box testID="models" style={styles.table}>
      <Box aria-hidden style={styles.row}>
        <Box style={styles.name} />
        {HEADS.map(head => (
          <Text
            key={head}
            variant="caption"
            tone="faint"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}>
            {head}
          </Text>
        ))}
      </Box>
      {ROWS.map(({ name, field, at, colour }) => {
        const byModel = CLOUD_MODELS.map((_, model) => hour.modelCloud[model]?.[at] ?? null);
        const covers = [means[field], ...byModel];
        const spoken = covers.map(
          (cover, index) => `${HEADS[index]} ${format.spokenPercent(cover)}`
        );
        return (
          <Box
            key={name}
            accessible
            role="img"
            aria-label={`${name} cloud: ${spoken.join(', ')}`}
            style={styles.row}>
            <Text variant="label" tone="soft" maxFontSizeMultiplier={1.3} style={styles.name}>
              {name}
            </Text>
            {covers.map((cover, index) => (
              <Text
                key={index}
                variant={index === 0 ? 'figure' : 'body'}
                tone="strong"
                align="center"
                maxFontSizeMultiplier={1.3}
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
                {format.percent(cover)}
              </Text>
            ))}
          </Box>
        );
      })}
      <Badge
        status={status}
        label={
          agreement ? `${words}: ${agreement.spread} points apart` : 'Too few models to compare'
        }
        style={styles.agreement}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  table: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { ...unbroken, flex: 0.75 },
  cell: { ...unbroken, flex: 1 },
  figure: { paddingVertical: 3, borderRadius: radii.bar },
  agreement: { marginTop: spacing.xs },
});
