import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { SettingsRow } from '@components/controls/SettingsRow';
import { Dialog } from '@components/feedback/Dialog';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { useForgetPosition } from '@hooks/settings/useForgetPosition';

/** Shown on every device while the account holds a position, with location access or without. */
export function StoredPositionSettings() {
  const { hasPosition, isAsking, ask, close, confirm, busy, failure } = useForgetPosition();
  return (
    <>
      {hasPosition && (
        <SettingsGroup title="Location">
          <SettingsRow
            icon={MapPinOff}
            label="Forget my position"
            description="Your account keeps the last one, for Current location"
            endIcon={null}
            onPress={ask}
          />
        </SettingsGroup>
      )}
      <Dialog
        visible={isAsking}
        title="Forget your position?"
        message="This deletes Current location with its alert rule and past alerts, and this device stops sending where you are. Another device with location access will add it again."
        error={failure}
        actions={[{ label: 'Forget position', variant: 'danger', onPress: confirm, busy }]}
        onClose={close}
      />
    </>
  );
}
