import type { Coordinates } from '../schemas';

export const RADIANS = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north in which `to` lies. */
export function bearing(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const lonGap = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}
