import { reportAlertTap } from './alertTaps';
import type { DeviceNotice, NotificationPermission, Notifier } from './notifierTypes';

// Missing on plain HTTP, and in Safari on an iPhone.
const isSupported = () => 'Notification' in window;

async function permission(): Promise<NotificationPermission> {
  const state = isSupported() ? Notification.permission : 'denied';
  return state === 'default' ? 'unasked' : state;
}

const onScreen = new Map<string, Notification>();

/** One with the same id takes the place of the last, and makes no sound. */
async function show({ id, title, body, target }: DeviceNotice): Promise<void> {
  const notification = new Notification(title, { body, tag: id });
  onScreen.set(id, notification);
  notification.onclose = () => onScreen.get(id) === notification && onScreen.delete(id);
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportAlertTap(target);
  };
}

export const notifier: Notifier = {
  needsBanner: true,
  permission,
  async requestPermission() {
    if (isSupported()) {
      await Notification.requestPermission();
    }
    return permission();
  },
  openSettings: null,
  isBatterySaved: async () => false,
  openBatterySettings: async () => {},
  show,
  async reword(notice) {
    if (onScreen.has(notice.id)) {
      await show(notice);
    }
  },
  withdraw: async id => onScreen.get(id)?.close(),
  // A page cannot leave a notification for later. While it is open, it collects at that time.
  schedule: async () => {},
  hasShown: async () => false,
  cancelScheduled: async () => {},
  cancelAll: async () => onScreen.forEach(notification => notification.close()),
};
