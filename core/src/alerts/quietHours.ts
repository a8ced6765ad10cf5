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

const TYPED_TIME = /^(\d{1,2})[:.h ]?(\d{2})? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** A time as people type it ("22:30", "7", "2230", "10.30 pm") as "HH:MM", or null. */
export function parseTimeOfDay(typed: string): string | null {
  const match = TYPED_TIME.exec(typed.normalize('NFKC').trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  if (Number(minutes) > 59 || hour > (half ? 12 : 23)) {
    return null;
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
