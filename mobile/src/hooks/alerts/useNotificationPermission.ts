import { useQuery } from '@tanstack/react-query';
import { collectAlerts } from '@services/alerts/delivery';
import { notifier } from '@services/alerts/notifier';
import { queryClient } from '@services/queryClient';

const permissionQuery = {
  queryKey: ['notificationPermission'],
  queryFn: notifier.permission,
  staleTime: 0,
  meta: { persist: false },
};

/** Asks the person, unless they have already agreed. The system decides whether to show a prompt. */
export async function askForNotifications(): Promise<boolean> {
  if ((await notifier.permission()) === 'granted') {
    return true;
  }
  const permission = await notifier.requestPermission();
  queryClient.setQueryData(permissionQuery.queryKey, permission);
  if (permission === 'granted') {
    // Held alerts can be scheduled now.
    collectAlerts().catch(() => {});
  }
  return permission === 'granted';
}

/** Read again on each return to the app, since it can change in the system's settings. */
export function useNotificationPermission() {
  const { data: permission } = useQuery(permissionQuery);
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
