import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { alertRoutes } from '../api/alerts';
import { unsubscribeRoutes } from '../api/unsubscribe';
import { deleteEventsBefore } from '../db/alerts/alertEvents';
import { alertMailRoute } from '../email/alertMailRoute';
import { createAlertService } from '../services/alerts/alertService';
import { createDispatch } from '../services/alerts/dispatch';
import { createMailOutbox } from '../services/alerts/mailOutbox';
import { createMailSender } from '../services/alerts/mailSender';
import { allOf, type PushSender } from '../services/alerts/pushSender';
import { createSocketSender } from '../services/alerts/socketSender';
import { createWatcher } from '../services/alerts/watcher';
import type { Feature, Platform } from './feature';
import type { Weather } from './weather';

const HISTORY_KEPT_MS = 90 * DAY_MS;

export interface Alerts extends Feature {
  /** Resolves when the evaluations and mails now under way in the background have ended. */
  settle(): Promise<void>;
}

export async function createAlerts(
  platform: Platform,
  weather: Weather,
  deviceSender: PushSender = createSocketSender(platform)
): Promise<Alerts> {
  const { config, db, clock } = platform;
  const mailRoute = alertMailRoute(config, platform);
  const outbox = mailRoute && createMailOutbox(platform, weather, mailRoute);
  const mailSender = outbox && createMailSender(platform, outbox);
  const sender = mailSender ? allOf([deviceSender, mailSender]) : deviceSender;
  const dispatch = createDispatch(platform, sender);
  const watcher = createWatcher(platform, weather, dispatch);
  const service = createAlertService(platform, { weather, watcher, dispatch, sender });

  return {
    routes: api => alertRoutes(api, service),
    publicRoutes: api => unsubscribeRoutes(api, service),
    // Apart, so that a held alert's release never waits behind a slow provider.
    jobs: [
      { name: 'sweep-alerts', everyMs: 30_000, run: watcher.sweep },
      { name: 'check-alerts', everyMs: 15_000, run: watcher.checkAll },
      { name: 'mail-alerts', everyMs: 15_000, run: async signal => outbox?.sendAll(signal) },
      {
        name: 'prune-alerts',
        everyMs: HOUR_MS,
        run: () => deleteEventsBefore(db, toIso(clock.now() - HISTORY_KEPT_MS)),
      },
    ],
    async settle() {
      await watcher.settle();
      await mailSender?.settle();
    },
    stop: () => Promise.all([watcher.stop(), mailSender?.stop()]),
  };
}
