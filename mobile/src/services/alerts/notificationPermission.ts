import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { collectAlerts } from './delivery';
import { notifier } from './notifier';

export const notificationPermissionQuery = queryOptions({
  queryKey: ['notificationPermission'],
  queryFn: notifier.permission,
  staleTime: 0,
});

export const batterySaverQuery = queryOptions({
  queryKey: ['batterySaver'],
  queryFn: notifier.isBatterySaved,
  staleTime: 0,
});

/** Asks the person, unless they have already agreed. The system decides whether to show a prompt. */
export async function askForNotifications(): Promise<boolean> {
  if ((await notifier.permission()) === 'granted') {
    return true;
  }
  const permission = await notifier.requestPermission();
  queryClient.setQueryData(notificationPermissionQuery.queryKey, permission);
  if (permission === 'granted') {
    // What came under the prompt can be notified now, and what is held can be scheduled.
    collectAlerts().catch(() => {});
  }
  return permission === 'granted';
}
