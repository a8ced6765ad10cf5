import { shownSpanOf, type AlertWindow, type RuleCatch } from '@stargazing/core/alerts';
import type { Formatter } from '@stargazing/core/format';
import type { Location, UtcOffsets } from '@stargazing/core/schemas';
import { tonightDate } from '@stargazing/core/sky';
import { offsetLookup } from '@stargazing/core/time';
import { phoneOffsetAt } from '@utils/phoneZone';

/** "22:00–01:00", marked when the site's clock differs from the phone's. */
export function timesOf(
  window: Pick<AlertWindow, 'start' | 'end' | 'exact'>,
  utcOffsets: UtcOffsets,
  format: Formatter
): string {
  const span = shownSpanOf(window);
  const offsetAt = offsetLookup(utcOffsets);
  const mark = offsetAt(span.start) === phoneOffsetAt(span.start) ? '' : ' site\u00a0time';
  return format.timeRange(span, offsetAt) + mark;
}

export const nightOf = (
  window: { night: string },
  site: Location,
  format: Formatter,
  now: number
) => format.nightName(window.night, tonightDate(site, now, offsetLookup(site.utcOffsets)));

/** Quiet hours are the person's own, so this time is the phone's. */
export const heldUntilWords = (heldUntil: string | null, format: Formatter) =>
  heldUntil ? `Held until ${format.time(heldUntil, phoneOffsetAt)}` : 'Held';

/** Nothing for a catch that would simply be sent. */
export const fateOf = ({ fate, heldUntil }: RuleCatch, format: Formatter) =>
  (
    ({
      send: null,
      hold: { label: heldUntilWords(heldUntil, format), status: 'info' },
      quiet: { label: 'Lost to quiet hours', status: 'fair' },
      'already-sent': { label: 'Already alerted', status: 'neutral' },
    }) as const
  )[fate];

export const MOON_IGNORED = 'Scored without the Moon.';
