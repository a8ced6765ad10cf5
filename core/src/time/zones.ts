import type { UtcOffsets } from '../schemas';
import { DAY_MS, MINUTE_MS, toMs } from './instants';

/** A zone, as its minutes east of UTC at any instant. Core never resolves a zone's name. */
export type OffsetAt = (time: number) => number;

export function offsetLookup(offsets: UtcOffsets): OffsetAt {
  const changes = offsets.map(({ from, minutes }) => ({ from: toMs(from), minutes }));
  return time => {
    let minutes = changes[0]?.minutes ?? 0;
    for (const change of changes) {
      if (change.from <= time) {
        minutes = change.minutes;
      }
    }
    return minutes;
  };
}

/** The zone's wall clock at an instant, as if it were a UTC time. */
export const toWallClock = (time: number, offsetAt: OffsetAt): number =>
  time + offsetAt(time) * MINUTE_MS;

/** The instant of a wall-clock time. A repeated time is its first pass; a skipped one moves on. */
export function fromWallClock(wallClock: number, offsetAt: OffsetAt): number {
  const byOldOffset = wallClock - offsetAt(wallClock - DAY_MS) * MINUTE_MS;
  const byNewOffset = wallClock - offsetAt(wallClock + DAY_MS) * MINUTE_MS;
  const onlyNewHolds =
    toWallClock(byOldOffset, offsetAt) !== wallClock &&
    toWallClock(byNewOffset, offsetAt) === wallClock;
  return onlyNewHolds ? byNewOffset : byOldOffset;
}

export function minuteOfDay(time: number, offsetAt: OffsetAt): number {
  const sinceMidnight = ((toWallClock(time, offsetAt) % DAY_MS) + DAY_MS) % DAY_MS;
  return Math.floor(sinceMidnight / MINUTE_MS);
}
