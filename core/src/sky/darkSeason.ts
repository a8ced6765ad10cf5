import type { Coordinates } from '../schemas';
import { ceilToHour, DAY_MS, HOUR_MS, nightDateAt, type OffsetAt } from '../time';
import { SUN_ALTITUDES } from './nightSky';
import { skyAt } from './positions';

/** How far ahead to look for darkness: longer than the light season at either pole. */
export const DARKNESS_SEARCH_MS = 300 * DAY_MS;

/** The first night from `time` on that has a dark hour. */
export function nextDarkNight(site: Coordinates, time: number, offsetAt: OffsetAt): string | null {
  for (let hour = ceilToHour(time); hour < time + DARKNESS_SEARCH_MS; hour += HOUR_MS) {
    if (skyAt(site, hour).sunAlt <= SUN_ALTITUDES.nautical) {
      return nightDateAt(hour, offsetAt);
    }
  }
  return null;
}
