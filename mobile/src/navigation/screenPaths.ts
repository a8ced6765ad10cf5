import type { PathConfigMap } from '@react-navigation/native';
import type { TopRoutes } from './routes';

const sitePaths = (base: string) => ({
  Forecast: `${base}/:locationId`,
  HourDetail: `${base}/:locationId/hours/:start`,
  Targets: `${base}/:locationId/targets`,
  DarkerNearby: `${base}/:locationId/darker`,
  AlertRule: `${base}/:locationId/alert`,
});

// Each `initialRouteName` puts a screen under a linked one, so that Back has somewhere to go.
export const SCREEN_PATHS: PathConfigMap<TopRoutes> = {
  Onboarding: 'welcome',
  SignIn: 'sign-in',
  Tabs: {
    screens: {
      LocationsTab: {
        initialRouteName: 'Locations',
        screens: {
          Locations: '',
          AddLocation: 'add-site',
          EditLocation: 'sites/:locationId/edit',
          Compare: 'compare',
          ...sitePaths('sites'),
        },
      },
      AlertsTab: {
        initialRouteName: 'Alerts',
        screens: { Alerts: 'alerts', ...sitePaths('alerts/sites') },
      },
      ChatTab: {
        initialRouteName: 'ChatRooms',
        screens: { ChatRooms: 'chat', Room: 'chat/:roomId', BlockedPeople: 'chat/blocked' },
      },
      SettingsTab: {
        initialRouteName: 'Settings',
        screens: {
          Settings: 'settings',
          Thresholds: 'settings/thresholds',
          Subscription: 'settings/subscription',
          BlockedPeople: 'settings/blocked',
          Reports: 'settings/reports',
          Credits: 'settings/credits',
        },
      },
    },
  },
  Paywall: 'premium',
  BadLink: '*',
};
