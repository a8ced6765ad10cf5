// Runs as the script loads: on a background wake or a tap on a closed app, nothing is mounted.
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { restoreSession } from '@services/account/session';
import { reportAlertTap } from './alertTaps';
import { collectAlerts } from './delivery';
import { alertTargetSchema } from './notifierTypes';

// The least that either system allows. It chooses the real times.
const WAKE_MINUTES = 15;

function openNight(notification?: Notification): void {
  const target = alertTargetSchema.safeParse(notification?.data);
  if (target.success) {
    reportAlertTap(target.data);
  }
}

async function onNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    openNight(detail.notification);
  }
}

async function onWake(taskId: string): Promise<void> {
  // With no network, the next wake tries again.
  await restoreSession()
    .then(collectAlerts)
    .catch(() => {});
  BackgroundFetch.finish(taskId);
}

notifee.onForegroundEvent(onNotificationEvent);
notifee.onBackgroundEvent(onNotificationEvent);
// iOS reports the tap that launched the app as an ordinary press.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then(launch => openNight(launch?.notification));
}

BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
  timeout ? BackgroundFetch.finish(taskId) : onWake(taskId)
);
BackgroundFetch.configure(
  {
    minimumFetchInterval: WAKE_MINUTES,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  },
  onWake,
  taskId => BackgroundFetch.finish(taskId)
).catch(status => console.warn('Background refresh is off for this app', status));
