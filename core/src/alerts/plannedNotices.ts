import { toMs, type OffsetAt } from '../time';
import { quietUntil } from './quietHours';
import type { SiteAlert } from './schemas';

/** One notification on a device. */
export interface PlannedNotice {
  at: number;
  alerts: [SiteAlert, ...SiteAlert[]];
}

/**
 * When a device may show each alert: now, or at the end of its quiet hours, and never once its
 * window has passed. Alerts that fall due together share a notification, soonest window first.
 */
export function planNotices(
  alerts: readonly SiteAlert[],
  now: number,
  personOffsetAt: OffsetAt
): PlannedNotice[] {
  const plannedNotices = new Map<number, PlannedNotice>();
  const soonestFirst = [...alerts].sort(
    (a, b) => toMs(a.window.start) - toMs(b.window.start) || b.window.peakScore - a.window.peakScore
  );
  for (const alert of soonestFirst) {
    const released = alert.heldUntil ? Math.max(now, toMs(alert.heldUntil)) : now;
    const at = quietUntil(alert, released, personOffsetAt) ?? released;
    if (at >= toMs(alert.window.end)) {
      continue;
    }
    const planned = plannedNotices.get(at);
    if (planned) {
      planned.alerts.push(alert);
    } else {
      plannedNotices.set(at, { at, alerts: [alert] });
    }
  }
  return [...plannedNotices.values()].sort((a, b) => a.at - b.at);
}
