import type { Darkness } from '../schemas';
import { SUN_ALTITUDES } from '../sky';

export const DARKNESS_RANK: Record<Darkness, number> = {
  day: 0,
  civil: 1,
  nautical: 2,
  astro: 3,
  night: 4,
};

export function darknessOf(sunAlt: number): Darkness {
  if (sunAlt > SUN_ALTITUDES.nautical) {
    return sunAlt > SUN_ALTITUDES.civil ? 'day' : 'civil';
  }
  if (sunAlt > SUN_ALTITUDES.astro) {
    return 'nautical';
  }
  return sunAlt > SUN_ALTITUDES.night ? 'astro' : 'night';
}

export const isDark = ({ darkness }: { darkness: Darkness }): boolean =>
  darkness !== 'day' && darkness !== 'civil';
