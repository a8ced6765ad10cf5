import { composeNotice, noticeKeyOf, shownSpanOf } from '@stargazing/core/alerts';
import type { PlannedNotice, SiteAlert } from '@stargazing/core/alerts';
import { createFormatter } from '@stargazing/core/format';
import type { Profile } from '@stargazing/core/schemas';
import { phoneOffsetAt } from '@utils/phoneZone';
import type { AlertTarget, DeviceNotice } from './notifierTypes';

/** One site's alerts open its soonest night. Several sites' open the list. */
export function targetOf([first, ...rest]: PlannedNotice['alerts']): AlertTarget {
  const { locationId, window } = first;
  return rest.every(alert => alert.locationId === locationId)
    ? { locationId, night: window.night }
    : { screen: 'Alerts' };
}

export const windowEndOf = (alert: SiteAlert): number => shownSpanOf(alert.window).end;

/** Worded for the moment at which it will be shown. */
export function deviceNoticeOf({ at, alerts }: PlannedNotice, profile: Profile): DeviceNotice {
  const reader = { format: createFormatter(profile), offsetAt: phoneOffsetAt, now: at };
  const { title, body } = composeNotice(alerts, reader);
  const endsAt = Math.max(...alerts.map(windowEndOf));
  return { id: noticeKeyOf(alerts[0]), title, body, endsAt, target: targetOf(alerts) };
}
