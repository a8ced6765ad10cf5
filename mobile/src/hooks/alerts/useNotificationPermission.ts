import { useQuery } from '@tanstack/react-query';
import {
  askForNotifications,
  notificationPermissionQuery,
} from '@services/alerts/notificationPermission';
import { notifier } from '@services/alerts/notifier';

/** Read again on each return to the app, since it can change in the system's settings. */
export function useNotificationPermission() {
  const { data: permission } = useQuery(notificationPermissionQuery);
  const canTurnOn = permission === 'unasked' || notifier.openSettings !== null;
  async function turnOn() {
    if (!(await askForNotifications()) && permission === 'denied') {
      await notifier.openSettings?.();
    }
  }
  return {
    areOff: permission !== undefined && permission !== 'granted',
    turnOn: canTurnOn ? turnOn : null,
  };
}
