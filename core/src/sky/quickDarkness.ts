import { Body } from 'astronomy-engine';
import type { Coordinates } from '../schemas';
import { middleOf, type Span } from '../time';
import { longestOf } from './altitudeTrack';
import { fixedCourse, unitVector } from './course';
import { apparentVector } from './ephemeris';

/**
 * When the sun is below a height during a night, with the sun held still among the stars. That is
 * good to a minute or two, and quick enough to ask of a whole year.
 */
export function quickDarkness(site: Coordinates, night: Span, sunAltitude: number): Span | null {
  const { x, y, z } = unitVector(apparentVector(Body.Sun, middleOf(night)));
  const oppositeTheSun = fixedCourse(site, { x: -x, y: -y, z: -z });
  return longestOf(oppositeTheSun.spansAbove(-sunAltitude, night));
}
