import { useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { format } from 'date-fns/format';
import { minutesOf } from '@stargazing/core/alerts';
import { SettingsRow } from '@components/controls/SettingsRow';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useProfile } from '@hooks/account/useProfile';

export interface TimeFieldProps {
  label: string;
  /** "HH:MM". */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const is24Hour = useProfile().clock === 'h24';
  const valueText = useFormatter().clockTime(minutesOf(value));
  const [picking, setPicking] = useState(false);
  // A fixed day with no clock change, so that every time of day exists.
  const date = new Date(2024, 0, 15, 0, minutesOf(value));
  return (
    <>
      <SettingsRow
        label={label}
        value={valueText}
        aria-label={`${label}, ${valueText}`}
        onPress={() => setPicking(true)}
      />
      <DateTimePicker
        mode="time"
        isVisible={picking}
        date={date}
        is24Hour={is24Hour}
        locale={is24Hour ? 'en_GB' : 'en_US'}
        isDarkModeEnabled
        themeVariant="dark"
        onCancel={() => setPicking(false)}
        onConfirm={picked => {
          setPicking(false);
          onChange(format(picked, 'HH:mm'));
        }}
      />
    </>
  );
}
