// The parts of Krisciunas and Schaefer's model of moonlight (1991). Light adds up in nanolamberts.
import { RADIANS } from '../geo';

// Moonlight depends little on extinction, so a clear lowland sky stands in beyond the haze forecast.
export const TYPICAL_EXTINCTION = 0.25;
const CLOSEST_VALIDATED_COSINE = Math.cos(10 * RADIANS);

export const toNanolamberts = (brightness: number): number =>
  34.08 * Math.exp(20.7233 - 0.92104 * brightness);

export const toBrightness = (nanolamberts: number): number =>
  (20.7233 - Math.log(nanolamberts / 34.08)) / 0.92104;

export const airMass = (altitudeSine: number): number =>
  1 / Math.sqrt(0.04 + 0.96 * altitudeSine * altitudeSine);

export const transmittedThrough = (airMasses: number, extinction: number): number =>
  10 ** (-0.4 * extinction * airMasses);

/** The phase angle is in degrees, and 0 at full moon. */
export const moonIlluminance = (phaseAngle: number): number =>
  10 ** (-0.4 * (3.84 + 0.026 * phaseAngle + 4e-9 * phaseAngle ** 4));

export function scatteringAt(moonCosine: number): number {
  const cosine = Math.max(-1, Math.min(CLOSEST_VALIDATED_COSINE, moonCosine));
  return 229_087 * (1.06 + cosine * cosine) + 10 ** (6.15 - Math.acos(cosine) / RADIANS / 40);
}
