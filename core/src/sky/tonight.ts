import type { Coordinates } from '../schemas';
import { nightDateAt, nightSpan, shiftDate, type OffsetAt } from '../time';
import { longestOf } from './altitudeTrack';
import { trackUpperEdge } from './horizon';

// Building one forecast asks about the same night three times.
let latest: { key: string; overAt: number } | undefined;

/** When a night stops being "tonight": its sunrise, or its closing noon when there is none. */
export function nightOverAt(site: Coordinates, date: string, offsetAt: OffsetAt): number {
  const night = nightSpan(date, offsetAt);
  const key = `${site.lat} ${site.lon} ${night.start} ${night.end}`;
  if (latest?.key !== key) {
    const sunDown = longestOf(trackUpperEdge('sun', site, night).spansBelow(0));
    latest = { key, overAt: sunDown?.end ?? night.end };
  }
  return latest.overAt;
}

export function tonightDate(site: Coordinates, now: number, offsetAt: OffsetAt): string {
  const inProgress = nightDateAt(now, offsetAt);
  return now < nightOverAt(site, inProgress, offsetAt) ? inProgress : shiftDate(inProgress, 1);
}
