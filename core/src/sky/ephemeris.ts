import {
  Body,
  GeoMoon,
  GeoVector,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';
import { RADIANS } from '../geo';
import { DAY_MS, HOUR_MS, remembered } from '../time';

/** From the Earth's centre, in AU, on the equator and equinox of the date. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

interface Knot {
  sun: Vector;
  moon: Vector;
  earthAngle: number;
}

// The Sun's and Moon's vectors are the same for every site and bend slowly, so the full theory
// runs twice a day and a cubic fills in between, to about 0.0003°.
const KNOT_STEP_MS = 12 * HOUR_MS;
const MAX_KNOTS = 512;
export const EARTH_SPIN_PER_MS = (360.98564736629 * RADIANS) / DAY_MS;

export function apparentVector(body: Body, time: number): Vector {
  const moment = MakeTime(new Date(time));
  const vector = body === Body.Moon ? GeoMoon(moment) : GeoVector(body, moment, true);
  return RotateVector(Rotation_EQJ_EQD(moment), vector);
}

const knotAt = remembered((index: number): Knot => {
  const time = index * KNOT_STEP_MS;
  return {
    sun: apparentVector(Body.Sun, time),
    moon: apparentVector(Body.Moon, time),
    earthAngle: SiderealTime(new Date(time)) * 15 * RADIANS,
  };
}, MAX_KNOTS);

const knotsAround = (index: number) => ({
  index,
  knots: [knotAt(index - 1), knotAt(index), knotAt(index + 1), knotAt(index + 2)] as const,
});

// A search for an event asks about the same half day many times running.
let latest: ReturnType<typeof knotsAround> | undefined;

function knotsAt(time: number) {
  const index = Math.floor(time / KNOT_STEP_MS);
  if (latest?.index !== index) {
    latest = knotsAround(index);
  }
  return latest;
}

export function vectorOf(body: 'sun' | 'moon', time: number): Vector {
  const { index, knots } = knotsAt(time);
  const t = time / KNOT_STEP_MS - index;
  const vectorAt = (knot: Knot) => (body === 'sun' ? knot.sun : knot.moon);
  const a = vectorAt(knots[0]);
  const b = vectorAt(knots[1]);
  const c = vectorAt(knots[2]);
  const d = vectorAt(knots[3]);
  const weightA = (-t * (t - 1) * (t - 2)) / 6;
  const weightB = ((t + 1) * (t - 1) * (t - 2)) / 2;
  const weightC = (-(t + 1) * t * (t - 2)) / 2;
  const weightD = ((t + 1) * t * (t - 1)) / 6;
  return {
    x: weightA * a.x + weightB * b.x + weightC * c.x + weightD * d.x,
    y: weightA * a.y + weightB * b.y + weightC * c.y + weightD * d.y,
    z: weightA * a.z + weightB * b.z + weightC * c.z + weightD * d.z,
  };
}

/** Greenwich sidereal time, in radians. */
export function earthAngleAt(time: number): number {
  const { index, knots } = knotsAt(time);
  return knots[1].earthAngle + (time - index * KNOT_STEP_MS) * EARTH_SPIN_PER_MS;
}
