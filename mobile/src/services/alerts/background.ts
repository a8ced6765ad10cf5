// Runs as the script loads: on a background wake or a tap on a closed app, nothing is mounted.
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { reportAlertTap } from './alertTaps';
import { alertTargetSchema } from './notifierTypes';
import { askForWakes, collectUnmounted, onWake } from './wakes';

function openTarget(notification?: Notification): void {
  const target = alertTargetSchema.safeParse(notification?.data);
  if (target.success) {
    reportAlertTap(target.data);
  }
}

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    openTarget(detail.notification);
  }
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(async event => {
  onEvent(event);
  // Android runs the script as it shows a scheduled notice. The receipt spares the person a mail.
  if (event.type === EventType.DELIVERED) {
    await collectUnmounted();
  }
});

if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then(launch => openTarget(launch?.notification));
  // The wakes themselves are asked for once the app is on screen.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : onWake(taskId)
  );
} else {
  // iOS has no headless task: a wake reaches only a script that has asked for it. It reports the
  // tap that launched the app as an ordinary press.
  askForWakes();
}
