import { FAIR_SCORE, GOOD_SCORE } from '@stargazing/core/scoring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { chartColors, colors, radii, spacing, tint } from '@theme';
import { Icon } from '../../Icon';
import { Key, KeyEntry } from '../Key';
import { CautionMark } from './ScoreCell';

const swatch = (style: StyleProp<ViewStyle>): ReactNode => <View style={[styles.swatch, style]} />;

export function ScoreKey() {
  return (
    <Key style={styles.key}>
      <KeyEntry mark={swatch(styles.good)} label={`Good ${GOOD_SCORE}+`} />
      <KeyEntry mark={swatch(styles.fair)} label={`Fair ${FAIR_SCORE}+`} />
      <KeyEntry mark={swatch(styles.poor)} label="Poor" />
      <KeyEntry mark={swatch(styles.day)} label="Day" />
    </Key>
  );
}

export function StripKey() {
  return (
    <Key style={styles.key}>
      <KeyEntry mark={<CautionMark color={colors.textSoft} />} label="Caution" />
      <KeyEntry mark={<Icon icon={RadioTower} size={12} />} label="Checked by a station" />
      <KeyEntry mark={<View style={styles.freezing} />} label="Freezing" />
      <KeyEntry mark={<View style={styles.nearDew} />} label="Near dew point" />
      <KeyEntry mark={swatch(styles.damp)} label="Dew risk" />
      <KeyEntry mark={<View style={[styles.bar, styles.rain]} />} label="Rain" />
      <KeyEntry mark={<View style={[styles.bar, styles.snow]} />} label="Snow" />
      <KeyEntry label="( ) Gusts" />
    </Key>
  );
}

const styles = StyleSheet.create({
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
});
