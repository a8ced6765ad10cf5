import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { standardPalette } from '@theme';
import type { DeviceNotice, NotificationPermission, Notifier } from './notifierTypes';

const CHANNEL = { id: 'clear-sky', name: 'Clear sky alerts', importance: AndroidImportance.HIGH };

async function permissionOf(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  const denied =
    settings.authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return denied ? 'denied' : 'granted';
}

// Android reads a notification's text as HTML, and a site's name is the person's own text.
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

async function notificationOf(notice: DeviceNotice, at: number): Promise<Notification> {
  const body = asPlainText(notice.body);
  return {
    id: notice.id,
    title: asPlainText(notice.title),
    body,
    data: notice.target,
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      color: standardPalette.accent,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
      showTimestamp: true,
      timeoutAfter: Math.max(1, notice.endsAt - at),
    },
    ios: { sound: 'default' },
  };
}

export const notifier: Notifier = {
  needsBanner: false,
  permission: () => notifee.getNotificationSettings().then(permissionOf),
  requestPermission: () => notifee.requestPermission().then(permissionOf),
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  isBatterySaved: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  async show(notice) {
    await notifee.displayNotification(await notificationOf(notice, Date.now()));
  },
  async reword(notice) {
    const displayed = await notifee.getDisplayedNotifications();
    if (displayed.some(({ id }) => id === notice.id)) {
      const notification = await notificationOf(notice, Date.now());
      await notifee.displayNotification({ ...notification, ios: { interruptionLevel: 'passive' } });
    }
  },
  withdraw: id => notifee.cancelDisplayedNotification(id),
  async schedule(notice, at) {
    await notifee.createTriggerNotification(await notificationOf(notice, at), {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Fires in Doze, never early, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  hasShown: async id => !(await notifee.getTriggerNotificationIds()).includes(id),
  cancelScheduled: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
