import BackgroundFetch from 'react-native-background-fetch';
import { restoreSession } from '@services/account/session';
import { collectAlerts } from './delivery';

// The least that either system allows. It chooses the real times.
const WAKE_MINUTES = 15;

/** With no network, the next wake tries again. */
export const collectUnmounted = (): Promise<unknown> =>
  restoreSession()
    .then(collectAlerts)
    .catch(() => {});

export async function onWake(taskId: string): Promise<void> {
  await collectUnmounted();
  BackgroundFetch.finish(taskId);
}

/** On Android this reschedules the job, which ends a wake that is under way. */
export function askForWakes(): void {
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
}
