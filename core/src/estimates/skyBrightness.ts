import { siteSkyBrightness, type SiteSky } from '../darkness';
import { RADIANS } from '../geo';
import type { ScoredHour } from '../schemas';
import { skyGlowAt } from './skyGlow';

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
  const glow = skyGlowAt({ ...hour, sunAlt: -90 }, moonless, extinction);
  return glow(1, Math.sin(hour.moonAlt * RADIANS)).effective;
}

/** The faintest star by eye, to half a magnitude, after Schaefer (1990). */
export const faintestStar = (skyBrightness: number): number =>
  Math.round(2 * (7.93 - 5 * Math.log10(10 ** (4.316 - skyBrightness / 5) + 1))) / 2;
