import {
  noticeKeyOf,
  planNotices,
  type AlertInbox,
  type PlannedNotice,
  type SiteAlert,
} from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { AppState } from 'react-native';
import type { AnnouncedAlert } from '@store/announcedAlerts';
import { phoneOffsetAt } from '@utils/phoneZone';
import { reloadForecast } from './alertForecasts';
import { onAlertTap } from './alertTaps';
import { deviceNoticeOf, windowEndOf } from './deviceNotice';
import { changeLedger, type Ledger } from './ledger';
import { notifier } from './notifier';
import type { DeviceNotice } from './notifierTypes';

export const windowEndsOf = (alerts: readonly SiteAlert[]): Record<string, number> =>
  Object.fromEntries(alerts.map(alert => [noticeKeyOf(alert), windowEndOf(alert)]));

export function noteShown(
  ledger: Ledger,
  alerts: readonly SiteAlert[],
  where: Pick<AnnouncedAlert, 'notificationId' | 'isInBanner'>
): void {
  Object.assign(ledger.shown, windowEndsOf(alerts));
  ledger.receiptsDue.push(...alerts.map(({ id, kind }) => ({ id, kind })));
  ledger.announced.push(...alerts.map(alert => ({ ...where, alert, isUnread: true })));
}

const tryToShow = (notice: DeviceNotice): Promise<boolean> =>
  notifier.show(notice).then(
    () => true,
    () => false
  );

/** Notes nothing when the person cannot be reached, so that the next collection tries again. */
export async function announce(
  ledger: Ledger,
  planned: PlannedNotice,
  profile: Profile,
  isAllowed: boolean
): Promise<void> {
  const notice = deviceNoticeOf(planned, profile);
  const isNotified = isAllowed && (await tryToShow(notice));
  const isInBanner = isNotified ? notifier.needsBanner : AppState.currentState === 'active';
  if (isNotified || isInBanner) {
    noteShown(ledger, planned.alerts, {
      notificationId: isNotified ? notice.id : null,
      isInBanner,
    });
  }
}

/** A first alert can come while the system is still asking for permission. */
export async function notifyBannerOnly(ledger: Ledger, profile: Profile): Promise<void> {
  const waiting = ledger.announced.filter(each => each.isInBanner && each.notificationId === null);
  const now = Date.now();
  const [planned] = planNotices(
    waiting.map(({ alert }) => alert),
    now,
    phoneOffsetAt
  );
  const notice = planned?.at === now && deviceNoticeOf(planned, profile);
  if (notice && (await tryToShow(notice))) {
    for (const each of waiting.filter(({ alert }) => planned.alerts.includes(alert))) {
      each.notificationId = notice.id;
    }
  }
}

/**
 * Takes down what is no longer so: a night that is called off or back on, a deleted site, a rule
 * that is off. A notification that also holds other alerts keeps those, and makes no sound.
 */
export async function withdrawUntrue(
  ledger: Ledger,
  standing: AlertInbox['standing'],
  profile: Profile
): Promise<void> {
  const before = ledger.announced;
  ledger.announced = before.flatMap(each => {
    const { alert } = each;
    const latest = standing.find(({ id }) => id === alert.id);
    return latest?.isOff === (alert.kind === 'called-off')
      ? [{ ...each, alert: { ...alert, window: latest.window ?? alert.window } }]
      : [];
  });

  const alertsIn = (announced: AnnouncedAlert[], id: string) =>
    announced.filter(each => each.notificationId === id).map(({ alert }) => alert);
  for (const id of new Set(before.flatMap(each => each.notificationId ?? []))) {
    const [first, ...rest] = alertsIn(ledger.announced, id);
    if (!first) {
      await notifier.withdraw(id);
    } else if (rest.length + 1 < alertsIn(before, id).length) {
      const notice = deviceNoticeOf({ at: Date.now(), alerts: [first, ...rest] }, profile);
      await notifier.reword({ ...notice, id });
    }
  }
}

const changeAnnounced = (
  isAffected: (alert: SiteAlert) => boolean,
  changes: Partial<AnnouncedAlert>
): Promise<void> =>
  changeLedger(ledger => {
    ledger.announced = ledger.announced.map(each =>
      isAffected(each.alert) ? { ...each, ...changes } : each
    );
  });

export const markAlertsRead = (): Promise<void> => changeAnnounced(() => true, { isUnread: false });

const DISMISSED = { isInBanner: false, isUnread: false };

export const dismissAlerts = (): Promise<void> => changeAnnounced(() => true, DISMISSED);

/** For when one of a site's alerts is opened. */
export function readAlertsOf(locationId: string): void {
  void changeAnnounced(alert => alert.locationId === locationId, DISMISSED);
  void reloadForecast(locationId);
}

onAlertTap(target => ('screen' in target ? void dismissAlerts() : readAlertsOf(target.locationId)));
