import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddLocationOnDemand, DarkerNearbyOnDemand } from '@screens/sites/PlaceScreensOnDemand';
import { AlertRuleScreen } from '@screens/alerts/AlertRuleScreen';
import { AlertsScreen } from '@screens/alerts/AlertsScreen';
import { BlockedPeopleScreen } from '@screens/chat/BlockedPeopleScreen';
import { ChatRoomsScreen } from '@screens/chat/ChatRoomsScreen';
import { CompareScreen } from '@screens/sites/CompareScreen';
import { CreditsScreen } from '@screens/settings/CreditsScreen';
import { EditLocationScreen } from '@screens/sites/EditLocationScreen';
import { ForecastScreen } from '@screens/forecast/ForecastScreen';
import { HourDetailScreen } from '@screens/forecast/HourDetailScreen';
import { LocationsScreen } from '@screens/sites/LocationsScreen';
import { ReportsScreen } from '@screens/chat/ReportsScreen';
import { RoomScreen } from '@screens/chat/RoomScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { SubscriptionScreen } from '@screens/premium/SubscriptionScreen';
import { TargetsScreen } from '@screens/targets/TargetsScreen';
import { ThresholdsScreen } from '@screens/premium/ThresholdsScreen';
import { savedSite } from '@services/sites/locations';
import { stackDefaults } from './appearance';
import type { StackRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

const siteScreens = (
  <>
    <Screen name="Forecast" component={ForecastScreen} />
    <Screen
      name="HourDetail"
      component={HourDetailScreen}
      options={({ route }) => ({
        title: savedSite(route.params.locationId)?.name ?? 'Hour Detail',
      })}
    />
    <Screen name="Targets" component={TargetsScreen} />
    <Screen
      name="DarkerNearby"
      component={DarkerNearbyOnDemand}
      options={{ title: 'Darker nearby' }}
    />
    <Screen name="AlertRule" component={AlertRuleScreen} options={{ title: 'Alert Rule' }} />
  </>
);

const blockedPeopleScreen = (
  <Screen
    name="BlockedPeople"
    component={BlockedPeopleScreen}
    options={{ title: 'Blocked people' }}
  />
);

export function LocationsStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="Locations" component={LocationsScreen} />
      <Screen
        name="AddLocation"
        component={AddLocationOnDemand}
        options={{ title: 'Add Location' }}
      />
      <Screen
        name="EditLocation"
        component={EditLocationScreen}
        options={{ title: 'Edit Location' }}
      />
      <Screen name="Compare" component={CompareScreen} />
      {siteScreens}
    </Navigator>
  );
}

export function AlertsStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="Alerts" component={AlertsScreen} />
      {siteScreens}
    </Navigator>
  );
}

export function ChatStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="ChatRooms" component={ChatRoomsScreen} options={{ title: 'Chat Rooms' }} />
      <Screen name="Room" component={RoomScreen} />
      {blockedPeopleScreen}
    </Navigator>
  );
}

export function SettingsStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="Settings" component={SettingsScreen} />
      <Screen
        name="Thresholds"
        component={ThresholdsScreen}
        options={{ title: 'Personal thresholds' }}
      />
      <Screen
        name="Subscription"
        component={SubscriptionScreen}
        options={{ title: 'Manage Subscription' }}
      />
      {blockedPeopleScreen}
      <Screen name="Reports" component={ReportsScreen} />
      <Screen name="Credits" component={CreditsScreen} />
    </Navigator>
  );
}
