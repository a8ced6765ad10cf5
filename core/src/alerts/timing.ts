import type { Coordinates } from '../schemas';
import { nightOverAt } from '../sky';
import { MINUTE_MS, nightSpan, shiftDate, toSpan, type OffsetAt, type Span } from '../time';
import { quietUntil } from './quietHours';
import type { AlertWindow, QuietHours } from './schemas';

/** No one is sent out for less. */
export const MIN_TIME_LEFT_MS = 30 * MINUTE_MS;

/** With no quiet hours set, news of a later night waits through these. */
export const SLEEPING_HOURS = { quietStart: '22:00', quietEnd: '08:00' };

/** Whom a notice is for, and where its night is. */
export interface Addressee {
  quiet: QuietHours;
  site: Coordinates;
  siteOffsetAt: OffsetAt;
  personOffsetAt: OffsetAt;
}

/** The span that people are shown. */
export const shownSpanOf = (window: Pick<AlertWindow, 'start' | 'end' | 'exact'>): Span =>
  toSpan(window.exact ?? window);

export const isWorthTelling = (window: AlertWindow, time: number): boolean =>
  shownSpanOf(window).end - time >= MIN_TIME_LEFT_MS;

function sleepingUntil(night: string, time: number, addressee: Addressee): number | null {
  const { site, siteOffsetAt, personOffsetAt } = addressee;
  const morning = quietUntil(SLEEPING_HOURS, time, personOffsetAt);
  // An early sunrise makes the coming night "tonight", but is no reason to wake anyone.
  if (morning === null || morning <= nightSpan(night, siteOffsetAt).start) {
    return morning;
  }
  const tonightFrom = nightOverAt(site, shiftDate(night, -1), siteOffsetAt);
  return time < tonightFrom ? Math.min(morning, tonightFrom) : null;
}

/**
 * The first moment, from `time` on, at which a person may be told about a night. Someone who has
 * just saved the rule is awake, so only their own quiet hours hold the news back.
 */
export function deliveryTimeOf(
  night: string,
  time: number,
  addressee: Addressee,
  isAwake = false
): number {
  const { quiet, personOffsetAt } = addressee;
  const waitsUntil =
    quiet.quietStart === null && !isAwake
      ? sleepingUntil(night, time, addressee)
      : quietUntil(quiet, time, personOffsetAt);
  return waitsUntil ?? time;
}
