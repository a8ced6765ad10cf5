import { reportAlertTap } from './alertTaps';
import type { NotificationPermission, Notifier } from './notifierTypes';

// Missing on plain HTTP, and in Safari on an iPhone.
const isSupported = () => 'Notification' in window;

async function permission(): Promise<NotificationPermission> {
  const state = isSupported() ? Notification.permission : 'denied';
  return state === 'default' ? 'unasked' : state;
}

const onScreen = new Set<Notification>();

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
  async show({ id, title, body, target }) {
    const notification = new Notification(title, { body, tag: id });
    onScreen.add(notification);
    notification.onclose = () => onScreen.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      reportAlertTap(target);
    };
  },
  // A page cannot leave a notification for later. While it is open, it collects at that time.
  schedule: async () => {},
  hasShown: async () => false,
  cancelScheduled: async () => {},
  cancelAll: async () => onScreen.forEach(notification => notification.close()),
};
