import type { Coordinates } from '../schemas';
import { nightDateAt, nightSpan, shiftDate, type OffsetAt } from '../time';
import { longestOf } from './altitudeTrack';
import { trackUpperEdge } from './horizon';

/** When a night stops being "tonight": its sunrise, or its closing noon when there is none. */
export function nightOverAt(site: Coordinates, date: string, offsetAt: OffsetAt): number {
  const night = nightSpan(date, offsetAt);
  return longestOf(trackUpperEdge('sun', site, night).spansBelow(0))?.end ?? night.end;
}

export function tonightDate(site: Coordinates, now: number, offsetAt: OffsetAt): string {
  const inProgress = nightDateAt(now, offsetAt);
  return now < nightOverAt(site, inProgress, offsetAt) ? inProgress : shiftDate(inProgress, 1);
}
