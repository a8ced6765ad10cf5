import { MINUTE_MS, minuteOfDay, type OffsetAt } from '../time';
import type { QuietHours } from './schemas';

const DAY_MINUTES = 24 * 60;

/** Minutes after midnight of an "HH:MM" time. */
export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * When the quiet hours that hold `time` end, or null outside them. They follow the wall clock,
 * so they end as soon as a clock change moves it out of them.
 */
export function quietUntil(quiet: QuietHours, time: number, offsetAt: OffsetAt): number | null {
  if (quiet.quietStart === null || quiet.quietEnd === null) {
    return null;
  }
  const start = minutesOf(quiet.quietStart);
  const sinceStart = (minute: number) => (minute - start + DAY_MINUTES) % DAY_MINUTES;
  const length = sinceStart(minutesOf(quiet.quietEnd));
  const minutesLeft = (at: number) => length - sinceStart(minuteOfDay(at, offsetAt));
  if (minutesLeft(time) <= 0) {
    return null;
  }
  let end = Math.floor(time / MINUTE_MS) * MINUTE_MS;
  for (let left = minutesLeft(end); left > 0; left = minutesLeft(end)) {
    // Clocks change on a quarter of an hour, so no step passes over a change.
    end += Math.min(left, 15 - ((end / MINUTE_MS) % 15)) * MINUTE_MS;
  }
  return end;
}
