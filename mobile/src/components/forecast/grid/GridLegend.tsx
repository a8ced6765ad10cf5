import { FAIR_SCORE, GOOD_SCORE } from '@stargazing/core/scoring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Legend, LegendEntry } from '../Legend';
import { CautionMark } from './ScoreCell';

function Swatch({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.swatch, style]} />;
}

export function ScoreKey() {
  const styles = useStyles();
  return (
    <Legend style={styles.key}>
      <LegendEntry mark={<Swatch style={styles.good} />} label={`Good ${GOOD_SCORE}+`} />
      <LegendEntry mark={<Swatch style={styles.fair} />} label={`Fair ${FAIR_SCORE}+`} />
      <LegendEntry mark={<Swatch style={styles.poor} />} label="Poor" />
      <LegendEntry mark={<Swatch style={styles.day} />} label="Day" />
    </Legend>
  );
}

export function StripKey() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Legend style={styles.key}>
      <LegendEntry mark={<CautionMark color={colors.textSoft} />} label="Caution" />
      <LegendEntry mark={<Icon icon={RadioTower} size={12} />} label="Checked by a station" />
      <LegendEntry mark={<View style={styles.freezing} />} label="Freezing" />
      <LegendEntry mark={<View style={styles.nearDew} />} label="Near dew point" />
      <LegendEntry mark={<Swatch style={styles.damp} />} label="Dew risk" />
      <LegendEntry mark={<View style={[styles.bar, styles.rain]} />} label="Rain" />
      <LegendEntry mark={<View style={[styles.bar, styles.snow]} />} label="Snow" />
      <LegendEntry label="( ) Gusts" />
    </Legend>
  );
}

const useStyles = makeStyles(({ colors, chartColors }) => ({
  key: { paddingHorizontal: spacing.lg },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  good: { backgroundColor: colors.good },
  fair: { backgroundColor: colors.fair },
  poor: { backgroundColor: colors.poor },
  day: { backgroundColor: colors.raised },
  damp: { backgroundColor: tint(chartColors.rain, 0.45) },
  freezing: { width: 2, height: 12, backgroundColor: chartColors.frost },
  nearDew: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: chartColors.rain,
  },
  bar: { width: 14, height: 5, borderRadius: radii.pill },
  rain: { backgroundColor: chartColors.rain },
  snow: { borderWidth: 1, borderColor: chartColors.snow },
}));
