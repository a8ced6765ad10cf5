import { minutesOf } from '@stargazing/core/alerts';
import { createFormatter } from '@stargazing/core/format';
import { StyleSheet } from 'react-native';
import type { TimeFieldProps } from '@components/alerts/TimeField';
import { Slider } from '@components/controls/Slider';
import { useFormatter } from '@hooks/settings/useFormatter';
import { spacing } from '@theme';

const STEP_MINUTES = 30;
const { clockTime: toStoredTime } = createFormatter({ units: 'metric', clock: 'h24' });

/** Stands in for `TimeField` in red light, since the system draws its time picker in white. */
export function TimeSlider({ label, value, onChange }: TimeFieldProps) {
  return (
    <Slider
      label={label}
      value={minutesOf(value)}
      valueText={useFormatter().clockTime(minutesOf(value))}
      min={0}
      max={24 * 60 - STEP_MINUTES}
      step={STEP_MINUTES}
      onChange={minutes => onChange(toStoredTime(minutes))}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
