import { skyBrightnessOf } from '../estimates';
import type { Formatter } from '../format';
import type { ScoredHour } from '../schemas';
import { FAIR_SCORE } from '../scoring';
import type { SkyPosition } from '../sky';

const MILKY_WAY_SKY_BRIGHTNESS = 20.3;
const DARK_RURAL_BORTLE = 3;

/** 'if-dark-site' when the hour allows it but the site has no Bortle class to tell. */
export function milkyWayChance(
  hour: ScoredHour,
  bortle: number | null
): 'visible' | 'if-dark-site' | 'hidden' {
  const brightness = skyBrightnessOf(hour, bortle ?? DARK_RURAL_BORTLE, null);
  if ((brightness ?? 0) < MILKY_WAY_SKY_BRIGHTNESS || (hour.score ?? 0) < FAIR_SCORE) {
    return 'hidden';
  }
  return bortle === null ? 'if-dark-site' : 'visible';
}

/** "low in the south-east", "high in the south", "overhead". */
export function describePosition({ altitude, azimuth }: SkyPosition, format: Formatter): string {
  if (altitude >= 75) {
    return 'overhead';
  }
  const height = altitude < 20 ? 'low ' : altitude >= 50 ? 'high ' : '';
  return `${height}in the ${format.compassWord(azimuth)}`;
}
