import { MakeTime, RotateVector, Rotation_EQJ_EQD, Vector as TimedVector } from 'astronomy-engine';
import { RADIANS } from '../geo';
import type { Coordinates } from '../schemas';
import { middleOf, overlapOf, type Span } from '../time';
import { trackAltitude } from './altitudeTrack';
import { EARTH_SPIN_PER_MS, earthAngleAt, vectorOf, type Vector } from './ephemeris';
import { skyPositionOf, viewFrom, type SkyPosition } from './positions';

export interface Peak {
  time: number;
  altitude: number;
}

/** The way that something takes across one site's sky. */
export interface Course {
  /** A unit vector from the site, on the equator and equinox of the date. */
  directionAt(time: number): Vector;
  positionAt(time: number): SkyPosition;
  spansAbove(degrees: number, within: Span): Span[];
  peakIn(span: Span): Peak;
}

const TURN_MS = (2 * Math.PI) / EARTH_SPIN_PER_MS;
const FAR_AWAY_AU = 1e9;
const EARTH_RADIUS_AU = 4.26e-5;

export const cosineBetween = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const degreesBetween = (a: Vector, b: Vector): number =>
  Math.acos(Math.max(-1, Math.min(1, cosineBetween(a, b)))) / RADIANS;

const scaled = ({ x, y, z }: Vector, factor: number): Vector => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

export const unitVector = (vector: Vector): Vector =>
  scaled(vector, 1 / Math.sqrt(cosineBetween(vector, vector)));

function pointingAt(longitude: number, latitude: number): Vector {
  const level = Math.cos(latitude);
  return { x: level * Math.cos(longitude), y: level * Math.sin(longitude), z: Math.sin(latitude) };
}

export const zenithAt = ({ lat, lon }: Coordinates, time: number): Vector =>
  pointingAt(earthAngleAt(time) + lon * RADIANS, lat * RADIANS);

/** J2000, in degrees. */
export interface CataloguePosition {
  rightAscension: number;
  declination: number;
}

/** Turns catalogue positions into directions on the equator and equinox of a date. */
export function precessionTo(time: number): (position: CataloguePosition) => Vector {
  const moment = MakeTime(new Date(time));
  const rotation = Rotation_EQJ_EQD(moment);
  return ({ rightAscension, declination }) => {
    const { x, y, z } = pointingAt(rightAscension * RADIANS, declination * RADIANS);
    return RotateVector(rotation, new TimedVector(x, y, z, moment));
  };
}

/** When a direction crosses the meridian, within half a day of `near`. */
function transitOf({ lon }: Coordinates, direction: Vector, near: number): number {
  const hourAngle = earthAngleAt(near) + lon * RADIANS - Math.atan2(direction.y, direction.x);
  const sinceTransit = hourAngle / EARTH_SPIN_PER_MS;
  return near - (sinceTransit - Math.round(sinceTransit / TURN_MS) * TURN_MS);
}

const clampedTo = ({ start, end }: Span, time: number) => Math.max(start, Math.min(end, time));

/** Of anything that stays put among the stars. Spans are a day long at most. */
export function fixedCourse(site: Coordinates, direction: Vector): Course {
  // The sine of the altitude is `mean + swing × cos(hour angle)`.
  const mean = Math.sin(site.lat * RADIANS) * direction.z;
  const swing = Math.cos(site.lat * RADIANS) * Math.sqrt(1 - direction.z * direction.z);

  return {
    directionAt: () => direction,
    positionAt: time => skyPositionOf(viewFrom(site)(scaled(direction, FAR_AWAY_AU), time)),
    spansAbove(degrees, within) {
      const needed = Math.sin(degrees * RADIANS) - mean;
      if (Math.abs(needed) >= swing) {
        return needed < 0 ? [within] : [];
      }
      const reach = Math.acos(needed / swing) / EARTH_SPIN_PER_MS;
      const transit = transitOf(site, direction, middleOf(within));
      return [transit - TURN_MS, transit, transit + TURN_MS]
        .map(time => overlapOf({ start: time - reach, end: time + reach }, within))
        .filter(span => span !== null);
    },
    peakIn(span) {
      const transit = transitOf(site, direction, middleOf(span));
      const time = clampedTo(span, transit);
      const height = mean + swing * Math.cos((time - transit) * EARTH_SPIN_PER_MS);
      return { time, altitude: Math.asin(Math.min(1, height)) / RADIANS };
    },
  };
}

export function moonCourse(site: Coordinates): Course {
  const view = viewFrom(site);
  const positionAt = (time: number) => skyPositionOf(view(vectorOf('moon', time), time));

  function directionAt(time: number) {
    const moon = vectorOf('moon', time);
    const ground = scaled(zenithAt(site, time), EARTH_RADIUS_AU);
    return unitVector({ x: moon.x - ground.x, y: moon.y - ground.y, z: moon.z - ground.z });
  }

  return {
    directionAt,
    positionAt,
    spansAbove: (degrees, within) =>
      trackAltitude(time => positionAt(time).altitude, within).spansAbove(degrees),
    peakIn(span) {
      // The Moon moves on while the Earth turns towards it, so its transit takes two tries.
      const roughly = transitOf(site, directionAt(middleOf(span)), middleOf(span));
      const transit = transitOf(site, directionAt(roughly), roughly);
      return [span.start, clampedTo(span, transit), span.end]
        .map(time => ({ time, altitude: positionAt(time).altitude }))
        .reduce((highest, peak) => (peak.altitude > highest.altitude ? peak : highest));
    },
  };
}
