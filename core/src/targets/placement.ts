import {
  degreesBetween,
  fixedCourse,
  moonCourse,
  planetDirection,
  precessionTo,
  type Course,
  type NightSky,
  type Peak,
} from '../sky';
import type { Coordinates } from '../schemas';
import { middleOf, type Span } from '../time';
import { isBrightBody, isFixed, type Target } from './target';

/** Where a target is during one night, whatever the weather and the hour. */
export interface Placement {
  target: Target;
  course: Course;
  /** When the sky is as dark as the target wants, or failing that as dark as it gets. */
  darkness: Span | null;
  /** Its highest point in that darkness, or in the whole night where there is none. */
  peak: Peak;
  /** Its greatest altitude by night or day. */
  culmination: number;
}

// The others move less than a tenth of a degree between midnight and dusk.
const FAST_PLANETS = ['Mercury', 'Venus', 'Mars'];

function darknessFor(target: Target, { stages }: NightSky): Span | null {
  if (target.kind === 'moon') {
    return stages.civil;
  }
  const showsInTwilight = isBrightBody(target) || target.kind === 'pattern';
  return showsInTwilight ? stages.nautical : (stages.night ?? stages.astro ?? stages.nautical);
}

export function placeTargets(targets: readonly Target[], site: Coordinates, sky: NightSky) {
  const midnight = middleOf(sky.span);
  const directionOf = precessionTo(midnight);

  function courseOf(target: Target, span: Span): Course {
    if (isFixed(target)) {
      return fixedCourse(site, directionOf(target));
    }
    if (target.kind === 'moon') {
      return moonCourse(site);
    }
    // A planet is held still: where it is at midnight, or at its peak if it moves fast.
    const roughly = fixedCourse(site, planetDirection(target.id, midnight));
    return FAST_PLANETS.includes(target.id)
      ? fixedCourse(site, planetDirection(target.id, roughly.peakIn(span).time))
      : roughly;
  }

  return targets.map((target): Placement => {
    const darkness = darknessFor(target, sky);
    const span = darkness ?? sky.stages.civil ?? sky.span;
    const course = courseOf(target, span);
    const culmination = course.peakIn(sky.span).altitude;
    return { target, course, darkness, peak: course.peakIn(span), culmination };
  });
}

/** In degrees, at the target's peak. */
export const moonDistanceOf = ({ course, peak }: Placement, site: Coordinates): number =>
  degreesBetween(course.directionAt(peak.time), moonCourse(site).directionAt(peak.time));
