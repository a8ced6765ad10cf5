import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { alertRoutes } from '../api/alerts';
import { deleteEventsBefore } from '../db/alerts/alertEvents';
import type { Feature, Platform } from './feature';
import { createAlertService } from '../services/alerts/alertService';
import { createDispatch } from '../services/alerts/dispatch';
import type { PushSender } from '../services/alerts/pushSender';
import { createSocketSender } from '../services/alerts/socketSender';
import { createWatcher } from '../services/alerts/watcher';
import type { Weather } from './weather';

const HISTORY_KEPT_MS = 90 * DAY_MS;

export interface Alerts extends Feature {
  /** Resolves when the evaluations now under way in the background have ended. */
  settle(): Promise<void>;
}

export async function createAlerts(
  platform: Platform,
  weather: Weather,
  sender: PushSender = createSocketSender(platform)
): Promise<Alerts> {
  const { db, clock } = platform;
  const dispatch = createDispatch(platform, sender);
  const watcher = createWatcher(platform, weather, dispatch);
  const service = createAlertService(platform, { weather, watcher, dispatch, sender });

  return {
    routes: api => alertRoutes(api, service),
    // Apart, so that a held alert's release never waits behind a slow provider.
    jobs: [
      { name: 'sweep-alerts', everyMs: 30_000, run: watcher.sweep },
      { name: 'check-alerts', everyMs: 15_000, run: watcher.checkAll },
      {
        name: 'prune-alerts',
        everyMs: HOUR_MS,
        run: () => deleteEventsBefore(db, toIso(clock.now() - HISTORY_KEPT_MS)),
      },
    ],
    settle: watcher.settle,
    stop: watcher.stop,
  };
}
