import type { Coordinates } from '../schemas';
import { fixedCourse, planetDirection, quickDarkness, SUN_ALTITUDES } from '../sky';
import type { NightSky } from '../sky';
import { DAY_MS, type Span } from '../time';
import type { Prospect } from './prospect';
import { lowestUsefulAltitude } from './quality';
import { isBrightBody } from './target';

export type Absence =
  | { kind: 'never-rises' }
  | { kind: 'always-low'; highest: number }
  /** `days` is null when it is not back within the search. */
  | { kind: 'out-of-season'; days: number | null };

const STEP_DAYS = 5;
const SEARCH_DAYS = 400;
// A target is back once it stands this far over the lowest useful height, where it can.
const COMFORT_DEGREES = { deepSky: 10, bright: 2 };

/** Tells why a target cannot be seen at this season, and for how long. Null for one that can. */
export function absenceFinder(site: Coordinates, sky: NightSky) {
  const knownDarkness = new Map<string, Span | null>();

  function darknessIn(days: number, sunAltitude: number): Span | null {
    const key = `${days} ${sunAltitude}`;
    if (!knownDarkness.has(key)) {
      const start = sky.span.start + days * DAY_MS;
      knownDarkness.set(key, quickDarkness(site, { start, end: start + DAY_MS }, sunAltitude));
    }
    return knownDarkness.get(key) ?? null;
  }

  function daysUntilAbove({ target, course }: Prospect, altitude: number): number | null {
    const sunAltitude = isBrightBody(target) ? SUN_ALTITUDES.nautical : SUN_ALTITUDES.astro;
    for (let days = STEP_DAYS; days <= SEARCH_DAYS; days += STEP_DAYS) {
      const darkness = darknessIn(days, sunAltitude);
      const courseThen =
        darkness && target.kind === 'planet'
          ? fixedCourse(site, planetDirection(target.id, darkness.start))
          : course;
      if (darkness && courseThen.peakIn(darkness).altitude >= altitude) {
        return days;
      }
    }
    return null;
  }

  return (prospect: Prospect): Absence | null => {
    const { target, course, darkness, culmination: highest, hours } = prospect;
    const lowest = lowestUsefulAltitude(prospect, 'instrument');
    const darkEnough = isBrightBody(target) ? darkness : sky.stages.astro;
    const isUp = darkEnough && course.peakIn(darkEnough).altitude >= lowest;
    if (target.kind === 'moon' || hours > 0 || isUp) {
      return null;
    }
    if (target.kind === 'planet') {
      const comfort = isBrightBody(target) ? COMFORT_DEGREES.bright : COMFORT_DEGREES.deepSky;
      return { kind: 'out-of-season', days: daysUntilAbove(prospect, lowest + comfort) };
    }
    if (highest < lowest) {
      return highest <= 0 ? { kind: 'never-rises' } : { kind: 'always-low', highest };
    }
    const wanted = Math.max(lowest, Math.min(lowest + COMFORT_DEGREES.deepSky, highest - 2));
    return { kind: 'out-of-season', days: daysUntilAbove(prospect, wanted) };
  };
}
