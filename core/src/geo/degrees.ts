import type { Coordinates } from '../schemas';

/** "48.8500° N, 2.3500° E": about 10 m, and readable by `parseCoordinates`. */
export function formatCoordinates({ lat, lon }: Coordinates, decimals = 4): string {
  const angle = (degrees: number, positive: string, negative: string) =>
    `${Math.abs(degrees).toFixed(decimals)}° ${degrees < 0 ? negative : positive}`;
  return `${angle(lat, 'N', 'S')}, ${angle(lon, 'E', 'W')}`;
}

/** The same meridian, from -180 up to 180. */
export const wrapLongitude = (lon: number): number => lon - 360 * Math.floor((lon + 180) / 360);
