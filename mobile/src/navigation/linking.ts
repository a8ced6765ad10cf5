import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { LINK_PREFIX, WEB_BASE_PATH } from '@config/release';
import { takeLaunchLink } from './launchLink';
import type { TopRoutes } from './routes';
import { SCREEN_PATHS } from './screenPaths';

export const linking: LinkingOptions<TopRoutes> = {
  prefixes: [LINK_PREFIX],
  ...(Platform.OS === 'ios' && { getInitialURL: takeLaunchLink }),
  config: {
    ...(Platform.OS === 'web' && { path: WEB_BASE_PATH }),
    initialRouteName: 'Tabs',
    screens: SCREEN_PATHS,
  },
};
