import { SettingsRow } from '@components/controls/SettingsRow';
import { fonts, makeThemed, radii, spacing, touch } from '@theme';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const style = useStyle();
  return (
    <SettingsRow label={label}>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={style}
      />
    </SettingsRow>
  );
}

const useStyle = makeThemed(
  ({ colors }) =>
    ({
      boxSizing: 'border-box',
      height: touch.target,
      padding: `0 ${spacing.md}px`,
      border: `1px solid ${colors.control}`,
      borderRadius: radii.control,
      background: colors.muted,
      color: colors.textStrong,
      colorScheme: 'dark',
      font: `16px ${fonts.semibold}`,
    }) as const
);
