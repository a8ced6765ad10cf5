import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** In both the Locations and the Alerts stack, so that Back always returns to where one came from. */
export type SiteRoutes = {
  Forecast: { locationId: string; night?: string };
  HourDetail: { locationId: string; start: string };
  Targets: { locationId: string; night?: string };
  DarkerNearby: { locationId: string };
  AlertRule: { locationId: string };
};

export type LocationsRoutes = SiteRoutes & {
  Locations: undefined;
  AddLocation: undefined;
  EditLocation: { locationId: string };
  Compare: undefined;
};

export type AlertsRoutes = SiteRoutes & { Alerts: undefined };

export type ChatRoutes = {
  ChatRooms: undefined;
  Room: { roomId: string };
  BlockedPeople: undefined;
};

export type SettingsRoutes = {
  Settings: undefined;
  Thresholds: undefined;
  Subscription: undefined;
  BlockedPeople: undefined;
  Reports: undefined;
  Credits: undefined;
};

export type TabRoutes = {
  LocationsTab: NavigatorScreenParams<LocationsRoutes> | undefined;
  AlertsTab: NavigatorScreenParams<AlertsRoutes> | undefined;
  ChatTab: NavigatorScreenParams<ChatRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type TopRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: undefined;
  BadLink: undefined;
};

export type StackRoutes = LocationsRoutes & AlertsRoutes & ChatRoutes & SettingsRoutes & TopRoutes;

export type AppNavigation<Name extends keyof StackRoutes = keyof StackRoutes> =
  CompositeNavigationProp<
    NativeStackNavigationProp<StackRoutes, Name>,
    BottomTabNavigationProp<TabRoutes>
  >;

export interface ScreenProps<Name extends keyof StackRoutes> {
  navigation: AppNavigation<Name>;
  route: RouteProp<StackRoutes, Name>;
}

export const useAppNavigation = () => useNavigation() as unknown as AppNavigation;
