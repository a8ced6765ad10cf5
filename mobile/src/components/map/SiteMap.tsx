import { Platform } from 'react-native';
import Config from 'react-native-config';
import { canVeil } from '@components/redLight/RedVeil';
import { useRedLight } from '@hooks/settings/useRedLight';
import { OutlineMap } from './OutlineMap';
import { SystemMap } from './SystemMap';
import type { SiteMapProps } from './types';

/** Apple's map needs no key. Google's crashes without one, so there we draw our own. */
export default function SiteMap(props: SiteMapProps) {
  const hasSystemMap = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  const wouldGlare = useRedLight() && !canVeil();
  return hasSystemMap && !wouldGlare ? <SystemMap {...props} /> : <OutlineMap {...props} />;
}
