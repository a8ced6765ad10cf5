import { useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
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
  // In UTC, where every time of day exists and the picker cannot disagree about the zone.
  const date = new Date(Date.UTC(2024, 0, 15, 0, minutesOf(value)));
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
        timeZoneName="UTC"
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        isDarkModeEnabled
        themeVariant="dark"
        onCancel={() => setPicking(false)}
        onConfirm={picked => {
          setPicking(false);
          onChange(picked.toISOString().slice(11, 16));
        }}
      />
    </>
  );
}
