import type { CloudCheck } from '@stargazing/core/schemas';
import { describeCloudChecks } from '@stargazing/core/stations';
import { View } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { makeStyles, spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Legend, LegendEntry } from '../Legend';

const CHART_HEIGHT = 48;

// A bar of 0% still shows, so that "clear" does not look like "no report".
const heightOf = (cover: number) => ({ height: 2 + (cover / 100) * (CHART_HEIGHT - 2) });

export function HoldingChart({ view, checks }: { view: SiteView; checks: CloudCheck[] }) {
  const styles = useStyles();
  const { format, offsetAt } = view;
  return (
    <View testID="holding" style={styles.section}>
      <View>
        <Text role="heading" aria-level={3} variant="bodyStrong" tone="strong">
          Is the forecast holding?
        </Text>
        <Text>{describeCloudChecks(checks)}</Text>
      </View>
      {checks.length > 0 && (
        <>
          <View style={styles.chart}>
            {checks.map(({ time, observed, forecast }) => (
              <View
                key={time}
                accessible
                role="img"
                aria-label={`${format.time(time, offsetAt)}: cloud seen ${format.spokenPercent(observed)}, forecast ${format.spokenPercent(forecast)}`}
                style={styles.hour}>
                <View style={styles.bars}>
                  <View style={[styles.bar, styles.seen, heightOf(observed)]} />
                  <View style={[styles.bar, styles.expected, heightOf(forecast)]} />
                </View>
                <Text
                  variant="caption"
                  tone="faint"
                  align="center"
                  maxFontSizeMultiplier={1.1}
                  style={styles.time}>
                  {format.time(time, offsetAt).replace(/(:\d+)\s/, '$1\n')}
                </Text>
              </View>
            ))}
          </View>
          <Legend>
            <LegendEntry mark={<View style={[styles.swatch, styles.seen]} />} label="Cloud seen" />
            <LegendEntry
              mark={<View style={[styles.swatch, styles.expected]} />}
              label="Forecast"
            />
            <LegendEntry label="Top line: 100%" />
          </Legend>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chart: { flexDirection: 'row' },
  hour: { width: `${100 / 6}%`, gap: spacing.xs },
  bars: {
    height: CHART_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 1,
    borderStyle: 'dashed',
    borderTopColor: colors.raised,
  },
  bar: { width: 12, borderRadius: 2 },
  seen: { backgroundColor: colors.link },
  expected: { borderWidth: 1, borderColor: colors.textSoft },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  time: { fontSize: 11 },
}));
