import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { touch, useTheme } from '@theme';

export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value with its unit, as it is shown and spoken. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function SliderTrack({ label, valueText, min, max, onChange, ...props }: SliderTrackProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      {...props}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.textStrong}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { height: touch.target } });
