import { useState } from 'react';
import { minutesOf, parseTimeOfDay } from '@stargazing/core/alerts';
import { SettingsRow } from '@components/controls/SettingsRow';
import { useFormatter } from '@hooks/settings/useFormatter';
import { fonts, makeThemed, radii, spacing, touch } from '@theme';
import type { TimeFieldProps } from './TimeField';

/** A text field, because a browser's time input follows its locale, not the clock setting. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const style = useStyle();
  const format = useFormatter();
  const [typed, setTyped] = useState<string | null>(null);
  const time = parseTimeOfDay(value);

  function type(text: string) {
    setTyped(text);
    // Text that is no time goes to the form as it is, and the form says what is wrong.
    onChange(parseTimeOfDay(text) ?? text);
  }

  return (
    <SettingsRow label={label}>
      <input
        aria-label={label}
        aria-invalid={time === null}
        autoComplete="off"
        value={typed ?? (time ? format.clockTime(minutesOf(time)) : value)}
        onFocus={event => event.target.select()}
        onChange={event => type(event.target.value)}
        onBlur={() => setTyped(null)}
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
      width: '7em',
      textAlign: 'center',
      font: `16px ${fonts.semibold}`,
    }) as const
);
