import type { PlannedNotice } from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { noteShown, windowEndsOf } from './announcements';
import { deviceNoticeOf } from './deviceNotice';
import type { Ledger } from './ledger';
import { notifier } from './notifier';

// Android holds 50 and iOS 64. Later ones are scheduled as these go.
const MAX_SCHEDULED = 45;

/** Notes the notifications that the system has shown by itself. */
export async function noteFired(ledger: Ledger): Promise<void> {
  for (const scheduled of ledger.scheduled.filter(({ at }) => at <= Date.now())) {
    if (await notifier.hasShown(scheduled.id)) {
      Object.assign(ledger.shown, scheduled.alerts);
      noteShown(ledger, scheduled.notices, { notificationId: scheduled.id, isInBanner: false });
      ledger.scheduled = ledger.scheduled.filter(other => other !== scheduled);
    }
  }
}

/**
 * Leaves the system holding just these notices. Notifee on Android deletes a cancelled trigger
 * some time after it has answered, which would take a new one with it. So one that stays is
 * replaced under its id, and only the others are cancelled.
 */
export async function reschedule(
  ledger: Ledger,
  save: () => Promise<void>,
  plannedNotices: readonly PlannedNotice[],
  profile: Profile
): Promise<void> {
  const wanted = plannedNotices
    .slice(0, MAX_SCHEDULED)
    .map(planned => ({ planned, notice: deviceNoticeOf(planned, profile) }));
  const isWanted = ({ id }: { id: string }) => wanted.some(({ notice }) => notice.id === id);
  const unwanted = ledger.scheduled.filter(scheduled => !isWanted(scheduled));

  // Saved first: a trigger that is in the ledger and gone from the system reads as shown.
  ledger.scheduled = ledger.scheduled.filter(isWanted);
  await save();
  for (const { id } of unwanted) {
    await notifier.cancelScheduled(id);
  }
  for (const { planned, notice } of wanted) {
    const { at, alerts } = planned;
    await notifier.schedule(notice, at);
    const others = ledger.scheduled.filter(({ id }) => id !== notice.id);
    ledger.scheduled = [
      ...others,
      { id: notice.id, at, alerts: windowEndsOf(alerts), notices: alerts },
    ];
  }
}
