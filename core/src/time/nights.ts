import { DAY_MS, HOUR_MS, toIso, toMs, type Span } from './instants';
import { fromWallClock, toWallClock, type OffsetAt } from './zones';

const NOON_MS = 12 * HOUR_MS;
const dateOf = (wallClock: number) => toIso(wallClock).slice(0, 10);

export const shiftDate = (date: string, days: number): string => dateOf(toMs(date) + days * DAY_MS);

/** The night that holds an instant, named by its evening's date. */
export const nightDateAt = (time: number, offsetAt: OffsetAt): string =>
  dateOf(toWallClock(time, offsetAt) - NOON_MS);

/** A night runs from the site's noon to its next noon. */
export function nightSpan(date: string, offsetAt: OffsetAt): Span {
  const noon = toMs(date) + NOON_MS;
  return { start: fromWallClock(noon, offsetAt), end: fromWallClock(noon + DAY_MS, offsetAt) };
}
