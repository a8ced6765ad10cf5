import { RADIANS } from '../geo';
import { DAY_MS } from '../time';
import type { CataloguePosition } from './course';
import { vectorOf } from './ephemeris';

export interface MeteorShower {
  name: string;
  /** The sun's J2000 longitude at the peak, in degrees, which names the same day in any year. */
  peakLongitude: number;
  radiant: CataloguePosition;
  /** Meteors an hour at the peak, with the radiant overhead and stars of magnitude 6.5 in view. */
  zenithalRate: number;
  /** How many times more meteors each further magnitude shows. */
  populationIndex: number;
  /** Powers of ten that the rate falls for each degree of longitude before and after the peak. */
  falloff: [before: number, after: number];
}

type Row = [
  name: string,
  peakLongitude: number,
  rightAscension: number,
  declination: number,
  zenithalRate: number,
  populationIndex: number,
  falloffBefore: number,
  falloffAfter: number,
];

// Model-compiled from the figures that the International Meteor Organization publishes each year.
// The falloffs are rounded, after Jenniskens (1994). Outbursts are not foreseen.
const ROWS: Row[] = [
  ['Quadrantids', 283.15, 230, 49, 80, 2.1, 1.4, 2.2],
  ['Lyrids', 32.32, 271, 34, 18, 2.1, 0.4, 0.4],
  ['Eta Aquariids', 45.5, 338, -1, 50, 2.4, 0.1, 0.08],
  ['Southern Delta Aquariids', 127, 340, -16, 25, 2.5, 0.09, 0.09],
  ['Alpha Capricornids', 127, 307, -10, 5, 2.5, 0.04, 0.04],
  ['Perseids', 140, 48, 58, 100, 2.2, 0.2, 0.25],
  ['Draconids', 195.4, 262, 54, 5, 2.6, 1, 1],
  ['Orionids', 208, 95, 16, 20, 2.5, 0.12, 0.12],
  ['Southern Taurids', 223, 52, 15, 7, 2.3, 0.03, 0.03],
  ['Northern Taurids', 230, 58, 22, 5, 2.3, 0.03, 0.03],
  ['Leonids', 235.27, 152, 22, 15, 2.5, 0.39, 0.39],
  ['Geminids', 262.2, 112, 33, 150, 2.6, 0.39, 0.72],
  ['Ursids', 270.7, 217, 76, 10, 2.8, 0.9, 0.9],
];

export const METEOR_SHOWERS: MeteorShower[] = ROWS.map(
  ([
    name,
    peakLongitude,
    rightAscension,
    declination,
    zenithalRate,
    populationIndex,
    ...falloff
  ]) => ({
    name,
    peakLongitude,
    radiant: { rightAscension, declination },
    zenithalRate,
    populationIndex,
    falloff,
  })
);

const OBLIQUITY = 23.436 * RADIANS;
const J2000 = Date.UTC(2000, 0, 1, 12);
const PRECESSION_DEGREES_PER_MS = 0.01397 / (365.25 * DAY_MS);

/** Degrees of the sun's longitude since a shower's peak: about one a day, negative before it. */
export function degreesPastPeak({ peakLongitude }: MeteorShower, time: number): number {
  const { x, y, z } = vectorOf('sun', time);
  const ofDate = Math.atan2(y * Math.cos(OBLIQUITY) + z * Math.sin(OBLIQUITY), x) / RADIANS;
  const longitude = ofDate - (time - J2000) * PRECESSION_DEGREES_PER_MS;
  return ((longitude - peakLongitude + 900) % 360) - 180;
}

export function zenithalRateAt(shower: MeteorShower, time: number): number {
  const past = degreesPastPeak(shower, time);
  const [before, after] = shower.falloff;
  return shower.zenithalRate * 10 ** (past < 0 ? before * past : -after * past);
}
