import { pack, unpack } from '../places/packedDigits';
import type { Light } from './lights';

/** The lights in each whole degree of latitude and longitude, by `squareKey`. */
export type LightsFile = Record<string, string | undefined>;

/** About 130 m. A position within its square takes three characters. */
const STEPS_PER_DEGREE = 860;
/** Strength and spread are kept as logarithms, in steps of a third of a percent. */
const STEPS_PER_E = 300;
const WEAKEST = 0.01;
const LIGHT_WIDTH = 7;

/** For the square with this south-west corner. `west` may run past ±180. */
export const squareKey = (south: number, west: number): number =>
  (south + 90) * 360 + ((west + 720) % 360);

const stepOf = (degrees: number) => Math.floor((degrees - Math.floor(degrees)) * STEPS_PER_DEGREE);
const packSize = (size: number) => pack(Math.log(size / WEAKEST) * STEPS_PER_E, 2);
const unpackSize = (text: string, at: number) =>
  WEAKEST * Math.exp(unpack(text, at, 2) / STEPS_PER_E);

export function buildLightsFile(lights: Light[]): LightsFile {
  const file: LightsFile = {};
  for (const { lat, lon, strength, spreadKm2 } of lights) {
    if (strength >= WEAKEST) {
      const key = squareKey(Math.floor(lat), Math.floor(lon));
      const position = pack(stepOf(lat) * STEPS_PER_DEGREE + stepOf(lon), 3);
      file[key] = (file[key] ?? '') + position + packSize(strength) + packSize(spreadKm2);
    }
  }
  return file;
}

/** One square's lights, with their positions counted from its south-west corner. */
export function readSquare(text: string): Light[] {
  const lights: Light[] = [];
  for (let at = 0; at < text.length; at += LIGHT_WIDTH) {
    const position = unpack(text, at, 3);
    lights.push({
      lat: (Math.floor(position / STEPS_PER_DEGREE) + 0.5) / STEPS_PER_DEGREE,
      lon: ((position % STEPS_PER_DEGREE) + 0.5) / STEPS_PER_DEGREE,
      strength: unpackSize(text, at + 3),
      spreadKm2: unpackSize(text, at + 5),
    });
  }
  return lights;
}
