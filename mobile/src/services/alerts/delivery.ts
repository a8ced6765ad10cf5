import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { composeNotice, planNotices, type PlannedNotice } from '@stargazing/core/alerts';
import { createFormatter } from '@stargazing/core/format';
import type { Profile } from '@stargazing/core/schemas';
import { DAY_MS, toMs } from '@stargazing/core/time';
import { onSignOut } from '@services/account/session';
import { raiseAlertBanner, useAlertBanners } from '@store/alertBanner';
import { useSession } from '@store/session';
import { phoneOffsetAt } from '@utils/phoneZone';
import { acknowledge, fetchInbox, registerDevice } from './inbox';
import { clearLedger, readLedger, writeLedger, type Ledger } from './ledger';
import { notifier } from './notifier';
import type { DeviceNotice } from './notifierTypes';

// Longer than a night's window can still move.
const REMEMBER_SHOWN_MS = 3 * DAY_MS;

const windowEnds = ({ alerts }: PlannedNotice) =>
  Object.fromEntries(alerts.map(alert => [alert.id, toMs(alert.window.end)]));

/** Worded for the moment at which it will be shown. */
function noticeOf(planned: PlannedNotice, profile: Profile): DeviceNotice {
  const reader = { format: createFormatter(profile), offsetAt: phoneOffsetAt, now: planned.at };
  const { title, body } = composeNotice(planned.alerts, reader);
  const [{ id, locationId, window }] = planned.alerts;
  const endsAt = Math.max(...Object.values(windowEnds(planned)));
  return { id, title, body, endsAt, target: { locationId, night: window.night } };
}

/** False when the person cannot be reached, so that the alert waits for the next collection. */
async function present(notice: DeviceNotice, isAllowed: boolean): Promise<boolean> {
  const bySystem =
    isAllowed &&
    (await notifier.show(notice).then(
      () => true,
      () => false
    ));
  const byBanner = bySystem ? notifier.needsBanner : AppState.currentState === 'active';
  if (byBanner) {
    raiseAlertBanner(notice);
  }
  return bySystem || byBanner;
}

/** Notes what the system has shown by itself, and withdraws the rest, to be planned again. */
async function takeBackSchedule(ledger: Ledger): Promise<void> {
  for (const { id, at, alerts } of ledger.scheduled) {
    if (at <= Date.now() && (await notifier.hasShown(id))) {
      Object.assign(ledger.shown, alerts);
    }
  }
  await notifier.cancelScheduled();
  const remembered = Object.entries(ledger.shown).filter(
    ([, windowEnd]) => windowEnd + REMEMBER_SHOWN_MS > Date.now()
  );
  Object.assign(ledger, { shown: Object.fromEntries(remembered), scheduled: [] });
  await writeLedger(ledger);
}

async function collect(): Promise<number | null> {
  const { profile } = useSession.getState();
  if (!profile) {
    return null;
  }
  const { alerts } = await fetchInbox();
  const isAllowed = (await notifier.permission()) === 'granted';
  const ledger = await readLedger();
  await takeBackSchedule(ledger);

  const now = Date.now();
  const unseen = alerts.filter(alert => !(alert.id in ledger.shown));
  const plannedNotices = planNotices(unseen, now, phoneOffsetAt);
  for (const planned of plannedNotices) {
    const notice = noticeOf(planned, profile);
    if (planned.at <= Date.now()) {
      Object.assign(ledger.shown, (await present(notice, isAllowed)) && windowEnds(planned));
    } else if (isAllowed) {
      await notifier.schedule(notice, planned.at);
      ledger.scheduled.push({ id: notice.id, at: planned.at, alerts: windowEnds(planned) });
    }
    await writeLedger(ledger);
  }

  const shownIds = alerts.map(alert => alert.id).filter(id => id in ledger.shown);
  if (shownIds.length > 0) {
    await acknowledge(shownIds);
  }
  if (!ledger.registered) {
    await registerDevice(nanoid());
    await writeLedger({ ...ledger, registered: true });
  }
  return plannedNotices.find(planned => planned.at > now)?.at ?? null;
}

const oneAtATime = pLimit(1);
let waitingCollection: Promise<number | null> | null = null;

/**
 * Shows each alert that is due and has not been shown here, and schedules those that must wait.
 * Gives the time of the next one. Calls never overlap, and those that wait share one collection.
 */
export function collectAlerts(): Promise<number | null> {
  waitingCollection ??= oneAtATime(() => {
    waitingCollection = null;
    return collect();
  });
  return waitingCollection;
}

onSignOut(() =>
  oneAtATime(() => {
    useAlertBanners.setState({ notices: [] });
    return Promise.all([notifier.cancelAll(), clearLedger()]);
  })
);
