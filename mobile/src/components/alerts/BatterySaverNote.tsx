import { Banner } from '@components/feedback/Banner';
import { useBatterySaverRemedy } from '@hooks/alerts/useNotificationPermission';

export function BatterySaverNote() {
  const openSettings = useBatterySaverRemedy();
  return (
    openSettings && (
      <Banner
        message="Android can hold an alert back for an hour, and longer while it saves battery on this app."
        action={{ label: 'Battery settings', onPress: openSettings }}
      />
    )
  );
}
