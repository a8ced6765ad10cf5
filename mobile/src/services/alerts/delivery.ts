import { noticeKeyOf, planNotices, type AlertInbox } from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { DAY_MS } from '@stargazing/core/time';
import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import { onSignOut } from '@services/account/session';
import { forgetAlertChoices } from '@store/alertChoices';
import { useSession } from '@store/session';
import { phoneOffsetAt } from '@utils/phoneZone';
import { catchUpForecasts } from './alertForecasts';
import { refreshAlertHistory } from './alertHistory';
import { announce, notifyBannerOnly, withdrawUntrue } from './announcements';
import { acknowledge, fetchInbox, registerDevice } from './inbox';
import { changeLedger, clearLedger } from './ledger';
import { notifier } from './notifier';
import { noteFired, reschedule } from './schedule';

// Longer than a night's window can still move.
const REMEMBER_SHOWN_MS = 3 * DAY_MS;

// Notifee refuses a trigger whose time has passed, so one this close is shown at once.
const SCHEDULE_MARGIN_MS = 1000;

/** Shows, schedules and takes down, so that the device says what the inbox says. */
const applyInbox = ({ alerts, followUps, standing }: AlertInbox, profile: Profile) =>
  changeLedger(async (ledger, save) => {
    const isAllowed = (await notifier.permission()) === 'granted';
    await noteFired(ledger);
    await withdrawUntrue(ledger, standing, profile);
    if (isAllowed) {
      await notifyBannerOnly(ledger, profile);
    }

    const now = Date.now();
    const offered = [...alerts, ...followUps];
    const unseen = offered.filter(alert => !(noticeKeyOf(alert) in ledger.shown));
    const plannedNotices = planNotices(unseen, now, phoneOffsetAt);
    const later = plannedNotices.filter(({ at }) => at > now + SCHEDULE_MARGIN_MS);
    await reschedule(ledger, save, isAllowed ? later : [], profile);
    for (const planned of plannedNotices.filter(each => !later.includes(each))) {
      await announce(ledger, planned, profile, isAllowed);
      await save();
    }

    const remembered = Object.entries(ledger.shown).filter(
      ([, end]) => end + REMEMBER_SHOWN_MS > now
    );
    ledger.shown = Object.fromEntries(remembered);
    const shownOffers = offered.filter(alert => noticeKeyOf(alert) in ledger.shown);
    return {
      receipts: [...ledger.receiptsDue, ...shownOffers],
      isRegistered: ledger.registered,
      nextAt: later[0]?.at ?? null,
    };
  });

async function collect(): Promise<number | null> {
  const { profile } = useSession.getState();
  if (!profile) {
    return null;
  }
  // Needs no network, and puts back the banner of the last launch.
  await changeLedger(noteFired);
  const inbox = await fetchInbox();
  if (useSession.getState().profile?.id !== profile.id) {
    return null;
  }
  const { receipts, isRegistered, nextAt } = await applyInbox(inbox, profile);
  if (receipts.length > 0) {
    await acknowledge(receipts);
    void refreshAlertHistory();
    await changeLedger(ledger => {
      const sent = receipts.map(noticeKeyOf);
      ledger.receiptsDue = ledger.receiptsDue.filter(due => !sent.includes(noticeKeyOf(due)));
    });
  }
  if (!isRegistered) {
    await registerDevice(nanoid());
    await changeLedger(ledger => {
      ledger.registered = true;
    });
  }
  const callOffs = inbox.followUps.filter(({ kind }) => kind === 'called-off');
  await catchUpForecasts([...inbox.alerts, ...callOffs]);
  return nextAt;
}

const oneAtATime = pLimit(1);
let waitingCollection: Promise<number | null> | null = null;

/**
 * Shows each notice that is due and has not been shown here, and schedules those that must wait.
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
  oneAtATime(() => Promise.all([notifier.cancelAll(), clearLedger(), forgetAlertChoices()]))
);
