import type { Coordinates } from '../schemas';
import type { Span } from '../time';
import { longestOf } from './altitudeTrack';
import { fixedCourse, precessionTo, type CataloguePosition } from './course';

export const GALACTIC_CENTRE: CataloguePosition = { rightAscension: 266.4, declination: -28.94 };
export const CORE_MIN_ALTITUDE = 10;

/** When the Milky Way's core stands clear of the horizon, within a night's full darkness. */
export function milkyWayCoreSpan(site: Coordinates, darkness: Span | null): Span | null {
  if (!darkness) {
    return null;
  }
  const course = fixedCourse(site, precessionTo(darkness.start)(GALACTIC_CENTRE));
  return longestOf(course.spansAbove(CORE_MIN_ALTITUDE, darkness));
}
