import { Platform } from 'react-native';
import Config from 'react-native-config';
import { OutlineMap } from './OutlineMap';
import { SystemMap } from './SystemMap';
import type { SiteMapProps } from './types';

/** Apple's map needs no key. Google's crashes without one, so there we draw our own. */
export default function SiteMap(props: SiteMapProps) {
  const hasSystemMap = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  return hasSystemMap ? <SystemMap {...props} /> : <OutlineMap {...props} />;
}
