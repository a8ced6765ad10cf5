import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddLocationScreen } from '@screens/main/AddLocationScreen';
import { AlertRuleScreen } from '@screens/main/AlertRuleScreen';
import { AlertsScreen } from '@screens/main/AlertsScreen';
import { BlockedPeopleScreen } from '@screens/main/BlockedPeopleScreen';
import { ChatRoomsScreen } from '@screens/main/ChatRoomsScreen';
import { CompareScreen } from '@screens/main/CompareScreen';
import { CreditsScreen } from '@screens/main/CreditsScreen';
import { EditLocationScreen } from '@screens/main/EditLocationScreen';
import { ForecastScreen } from '@screens/main/ForecastScreen';
import { HourDetailScreen } from '@screens/main/HourDetailScreen';
import { LocationsScreen } from '@screens/main/LocationsScreen';
import { ReportsScreen } from '@screens/main/ReportsScreen';
import { RoomScreen } from '@screens/main/RoomScreen';
import { SettingsScreen } from '@screens/main/SettingsScreen';
import { SubscriptionScreen } from '@screens/main/SubscriptionScreen';
import { ThresholdsScreen } from '@screens/main/ThresholdsScreen';
import { stackDefaults } from './appearance';
import type { StackRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

const siteScreens = (
  <>
    <Screen name="Forecast" component={ForecastScreen} />
    <Screen name="HourDetail" component={HourDetailScreen} options={{ title: 'Hour Detail' }} />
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
        component={AddLocationScreen}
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
