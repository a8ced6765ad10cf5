import { siteSkyBrightness, type SiteSky } from '../darkness';
import { RADIANS } from '../geo';
import type { ScoredHour } from '../schemas';

// Moonlight depends little on extinction, so a clear lowland sky stands in beyond the haze forecast.
const TYPICAL_EXTINCTION = 0.25;
const CLOSEST_VALIDATED_SEPARATION = 10;

const toNanolamberts = (brightness: number) => 34.08 * Math.exp(20.7233 - 0.92104 * brightness);
const toBrightness = (nanolamberts: number) => (20.7233 - Math.log(nanolamberts / 34.08)) / 0.92104;
const airMass = (zenithDistance: number) =>
  (1 - 0.96 * Math.sin(zenithDistance * RADIANS) ** 2) ** -0.5;

/** Angles in degrees. The phase angle is 0 at full moon. */
interface MoonGeometry {
  phaseAngle: number;
  separation: number;
  targetZenithDistance: number;
  moonZenithDistance: number;
  extinction: number;
}

/** Scattered moonlight in mag/arcsec², after Krisciunas and Schaefer (1991). */
export function moonlightBrightness(geometry: MoonGeometry): number {
  const { phaseAngle, separation, extinction } = geometry;
  const illuminance = 10 ** (-0.4 * (3.84 + 0.026 * phaseAngle + 4e-9 * phaseAngle ** 4));
  const scattering =
    10 ** 5.36 * (1.06 + Math.cos(separation * RADIANS) ** 2) + 10 ** (6.15 - separation / 40);
  const transmitted = (zenithDistance: number) =>
    10 ** (-0.4 * extinction * airMass(zenithDistance));
  return toBrightness(
    scattering *
      illuminance *
      transmitted(geometry.moonZenithDistance) *
      (1 - transmitted(geometry.targetZenithDistance))
  );
}

/** A site's sky overhead in mag/arcsec², with the hour's moonlight. Unknown before full darkness. */
export function skyBrightnessAt(
  site: SiteSky,
  hour: Pick<ScoredHour, 'darkness' | 'moonAlt' | 'moonIllum'>,
  extinction: number | null
): number | null {
  const moonless = siteSkyBrightness(site);
  if (moonless === null || hour.darkness !== 'night') {
    return null;
  }
  if (hour.moonAlt <= 0) {
    return moonless;
  }
  const moonlight = moonlightBrightness({
    phaseAngle: Math.acos(hour.moonIllum / 50 - 1) / RADIANS,
    separation: Math.max(CLOSEST_VALIDATED_SEPARATION, 90 - hour.moonAlt),
    targetZenithDistance: 0,
    moonZenithDistance: 90 - hour.moonAlt,
    extinction: extinction ?? TYPICAL_EXTINCTION,
  });
  return toBrightness(toNanolamberts(moonless) + toNanolamberts(moonlight));
}

export const skyBrightnessOf = (
  hour: ScoredHour,
  bortle: number | null,
  extinction: number | null
) => skyBrightnessAt({ bortle, estimatedSqm: null }, hour, extinction);

/** The faintest star by eye, to half a magnitude, after Schaefer (1990). */
export const faintestStar = (skyBrightness: number): number =>
  Math.round(2 * (7.93 - 5 * Math.log10(10 ** (4.316 - skyBrightness / 5) + 1))) / 2;
