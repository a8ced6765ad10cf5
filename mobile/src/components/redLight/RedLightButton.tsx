import Flashlight from 'lucide-react-native/icons/flashlight';
import { IconButton } from '@components/controls/IconButton';
import { setRedLight, useRedLight } from '@hooks/settings/useRedLight';
import { haptics } from '@services/haptics';

export function RedLightButton() {
  const isOn = useRedLight();
  return (
    <IconButton
      icon={Flashlight}
      role="switch"
      label="Red light"
      aria-checked={isOn}
      variant={isOn ? 'primary' : 'plain'}
      onPress={() => {
        haptics.select();
        setRedLight(!isOn);
      }}
    />
  );
}
