import { useQuery } from '@tanstack/react-query';
import {
  askForNotifications,
  batterySaverQuery,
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
    areDenied: permission === 'denied',
    turnOn: canTurnOn ? turnOn : null,
  };
}

/** Opens Android's battery settings, while a saver may be delaying alerts. Otherwise null. */
export const useBatterySaverRemedy = () =>
  useQuery(batterySaverQuery).data ? notifier.openBatterySettings : null;
