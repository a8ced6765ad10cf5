import { MINUTE_MS, offsetLookup, toMs, type OffsetAt } from '../time';
import type { SiteAlert } from './schemas';
import { deliveryTimeOf, isWorthTelling, shownSpanOf } from './timing';

// An alert sent with exactly half an hour left must survive the trip to the device.
const TRANSIT_MS = 2 * MINUTE_MS;

/** One notification on a device, or one mail. */
export interface PlannedNotice {
  at: number;
  alerts: [SiteAlert, ...SiteAlert[]];
}

/** Tells apart an event's alert and its follow-ups. */
export const noticeKeyOf = ({ id, kind }: Pick<SiteAlert, 'id' | 'kind'>): string =>
  kind === 'alert' ? id : `${id}:${kind}`;

function showingTimeOf(alert: SiteAlert, now: number, personOffsetAt: OffsetAt): number | null {
  const { window, site, heldUntil, sentAt } = alert;
  const addressee = {
    quiet: alert,
    site,
    siteOffsetAt: offsetLookup(alert.utcOffsets),
    personOffsetAt,
  };
  const justSentAt = sentAt !== null && now - toMs(sentAt) <= TRANSIT_MS ? toMs(sentAt) : null;
  // The server sends in sleeping hours only to someone who has just saved the rule.
  const isAwake =
    justSentAt !== null && deliveryTimeOf(window.night, justSentAt, addressee) > justSentAt;
  const released = heldUntil ? Math.max(now, toMs(heldUntil)) : now;
  const at = deliveryTimeOf(window.night, released, addressee, isAwake);

  if (alert.kind === 'called-off') {
    return at < toMs(window.end) ? at : null;
  }
  return isWorthTelling(window, at === now ? (justSentAt ?? now) : at) ? at : null;
}

/**
 * When each notice may be shown: now, or once the person may be disturbed, and never when too
 * little of its window is left. Those that fall due together are one notice, soonest window first.
 */
export function planNotices(
  alerts: readonly SiteAlert[],
  now: number,
  personOffsetAt: OffsetAt
): PlannedNotice[] {
  const byTime = new Map<number, PlannedNotice>();
  const startOf = (alert: SiteAlert) => shownSpanOf(alert.window).start;
  const soonestFirst = [...alerts].sort(
    (a, b) => startOf(a) - startOf(b) || b.window.peakScore - a.window.peakScore
  );
  for (const alert of soonestFirst) {
    const at = showingTimeOf(alert, now, personOffsetAt);
    if (at === null) {
      continue;
    }
    const planned = byTime.get(at);
    if (planned) {
      planned.alerts.push(alert);
    } else {
      byTime.set(at, { at, alerts: [alert] });
    }
  }
  return [...byTime.values()].sort((a, b) => a.at - b.at);
}
