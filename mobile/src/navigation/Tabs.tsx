import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { unreadLabel } from '@stargazing/core/chat';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/content/Icon';
import { useUnreadAlertCount } from '@hooks/alerts/useUnopenedAlerts';
import { useUnreadTotal } from '@hooks/chat/useUnreadTotal';
import { fonts, touch, typography, useTheme } from '@theme';
import type { TabRoutes } from './routes';
import { AlertsStack, ChatStack, LocationsStack, SettingsStack } from './stacks';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

// On the shortest phones these need the tab bar's room to show a night past 03:00.
const SHORT_BELOW = 600;
const TALL_SCREENS: (string | undefined)[] = ['Forecast', 'HourDetail'];

const tab = (title: string, icon: LucideIcon, unread = 0): BottomTabNavigationOptions => ({
  title,
  // Voice control needs the name to hold the visible text in order: the badge, then the title.
  tabBarAccessibilityLabel: unread > 0 ? `${unreadLabel(unread)} ${title} unread` : title,
  tabBarBadge: unread > 0 ? unreadLabel(unread) : undefined,
  tabBarIcon: ({ color }) => <Icon icon={icon} size={22} color={color} />,
});

export function Tabs() {
  const { colors } = useTheme();
  const unread = useUnreadTotal();
  const unreadAlerts = useUnreadAlertCount();
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height - top - bottom < SHORT_BELOW;
  // Made here, as a new style in the options would draw every tab again at each step in a stack.
  const tabBarStyle = { height: touch.row + bottom };
  const withoutBar = { tabBarStyle: styles.hidden, sceneStyle: { paddingBottom: bottom } };
  return (
    <Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textFaint,
        tabBarStyle,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        ...(isShort && TALL_SCREENS.includes(getFocusedRouteNameFromRoute(route)) && withoutBar),
      })}>
      <Screen name="LocationsTab" component={LocationsStack} options={tab('Locations', MapPin)} />
      <Screen
        name="AlertsTab"
        component={AlertsStack}
        options={tab('Alerts', Bell, unreadAlerts)}
      />
      <Screen name="ChatTab" component={ChatStack} options={tab('Chat', MessageCircle, unread)} />
      <Screen name="SettingsTab" component={SettingsStack} options={tab('Settings', Settings)} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.caption, fontFamily: fonts.medium, letterSpacing: -0.3 },
  hidden: { display: 'none' },
  badge: { fontFamily: fonts.semibold, fontSize: typography.micro.fontSize },
});
