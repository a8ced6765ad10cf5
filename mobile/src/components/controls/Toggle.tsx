import { Switch } from 'react-native';
import { haptics } from '@services/haptics';
import { useTheme } from '@theme';

export interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={next => {
        haptics.select();
        onChange(next);
      }}
      trackColor={{ false: colors.raised, true: colors.accent }}
      thumbColor={colors.textStrong}
      ios_backgroundColor={colors.raised}
    />
  );
}
