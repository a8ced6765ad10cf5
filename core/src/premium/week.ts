import { fromWallClock, shiftDate, toIso, toMs, toWallClock, type OffsetAt } from '../time';

/** The allowance's week: the date of its Monday, and the instant of the next Monday's 00:00. */
export function weekAt(now: number, offsetAt: OffsetAt): { weekStart: string; resetsAt: string } {
  const wallClock = toWallClock(now, offsetAt);
  const daysSinceMonday = (new Date(wallClock).getUTCDay() + 6) % 7;
  const weekStart = shiftDate(toIso(wallClock).slice(0, 10), -daysSinceMonday);
  return { weekStart, resetsAt: toIso(fromWallClock(toMs(shiftDate(weekStart, 7)), offsetAt)) };
}
