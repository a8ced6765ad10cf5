import Flashlight from 'lucide-react-native/icons/flashlight';
import { SwitchRow } from '@components/controls/SwitchRow';
import { setRedLight, useRedLight } from '@hooks/settings/useRedLight';

export function RedLightRow() {
  return (
    <SwitchRow
      icon={Flashlight}
      label="Red light"
      description="Only red and black, to keep your night vision"
      value={useRedLight()}
      onChange={setRedLight}
    />
  );
}
