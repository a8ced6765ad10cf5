import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const MAX_TRIGGERS = isAndroid ? 50 : 64;

/** Gives Notifee's own mock the behaviour of its sources (version 9.1), races included. */
export function fakeNotifee() {
  // Android keeps a trigger as an alarm and a database row, and shows it only if both are there.
  const alarms = new Set<string>();
  const lateDeletes: (() => void)[] = [];
  const listeners = { foreground: _event => {}, background: async _event => {} };
  let launchedBy = null;

  const report = (type, notification) =>
    listeners[AppState.currentState === 'active' ? 'foreground' : 'background']({
      type,
      detail: { notification },
    });

  function display(notification) {
    const isUpdate = system.tray.has(notification.id);
    const isSilent = isAndroid
      ? isUpdate && notification.android.onlyAlertOnce
      : !notification.ios.sound;
    if (system.permission === AuthorizationStatus.AUTHORIZED) {
      system.tray.set(notification.id, notification);
      if (!isSilent) {
        system.shown.push(notification);
      }
    }
  }

  /** On Android the call answers before the rows are deleted (`NotificationManager.java`). */
  function cancelTriggers(ids?: string[]) {
    const deleteRows = () =>
      (ids ?? [...system.triggers.keys()]).forEach(id => system.triggers.delete(id));
    (ids ?? [...alarms]).forEach(id => alarms.delete(id));
    if (isAndroid) {
      lateDeletes.push(deleteRows);
    } else {
      deleteRows();
    }
  }

  const system = {
    permission: AuthorizationStatus.AUTHORIZED,
    /** A promise here keeps the prompt on screen until it resolves. */
    answerToPrompt: AuthorizationStatus.AUTHORIZED as
      AuthorizationStatus | Promise<AuthorizationStatus>,
    isBatterySaved: false,
    /** Every notification that has made a sound. */
    shown: [],
    /** What is in the tray now, by id. */
    tray: new Map(),
    triggers: new Map(),

    /** Lets the late deletes run, and shows what is scheduled up to `time`. */
    async fireTriggers(time: number, { runsScript = false } = {}) {
      lateDeletes.splice(0).forEach(deleteRows => deleteRows());
      for (const [id, { notification, trigger }] of [...system.triggers]) {
        if (trigger.timestamp <= time && alarms.delete(id)) {
          system.triggers.delete(id);
          display(notification);
          if (runsScript && isAndroid) {
            await report(EventType.DELIVERED, notification);
          }
        }
      }
    },

    /** Android's Force stop clears the alarms and leaves the rows. */
    forceStop: () => isAndroid && alarms.clear(),

    tap: notification => report(EventType.PRESS, notification),

    /** Android keeps the tap for one `getInitialNotification`. iOS reports it as a press. */
    async launchByTap(notification, loadScript: () => void) {
      launchedBy = isAndroid ? { notification } : null;
      loadScript();
      if (!isAndroid) {
        await system.tap(notification);
      }
    },
  };

  const settings = () => ({
    // Android has no "not yet asked": it reads as denied until it is granted.
    authorizationStatus:
      isAndroid && system.permission === AuthorizationStatus.NOT_DETERMINED
        ? AuthorizationStatus.DENIED
        : system.permission,
  });

  const calls = {
    getNotificationSettings: settings,
    async requestPermission() {
      system.permission = await system.answerToPrompt;
      return settings();
    },
    isBatteryOptimizationEnabled: () => isAndroid && system.isBatterySaved,
    displayNotification: display,
    getDisplayedNotifications: () =>
      [...system.tray].map(([id, notification]) => ({ id, notification })),
    cancelDisplayedNotification: id => system.tray.delete(id),
    createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      if (alarms.size >= MAX_TRIGGERS && !alarms.has(notification.id)) {
        throw new Error('Too many pending triggers');
      }
      alarms.add(notification.id);
      system.triggers.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: () => [...system.triggers.keys()],
    cancelTriggerNotification: id => cancelTriggers([id]),
    cancelTriggerNotifications: cancelTriggers,
    cancelAllNotifications() {
      system.tray.clear();
      cancelTriggers();
    },
    getInitialNotification() {
      const launch = launchedBy;
      launchedBy = null;
      return launch;
    },
  };
  for (const [name, call] of Object.entries(calls)) {
    notifee[name] = jest.fn(async (...args) => call(...args));
  }
  notifee.onForegroundEvent = jest.fn(listener => (listeners.foreground = listener));
  notifee.onBackgroundEvent = jest.fn(listener => (listeners.background = listener));
  return system;
}
