import { KM_PER_AU } from 'astronomy-engine';
import { RADIANS } from '../geo';
import type { Coordinates } from '../schemas';
import { earthAngleAt, vectorOf, type Vector } from './ephemeris';

/** As seen from the site, in degrees, with no refraction. Azimuth runs clockwise from north. */
export interface SkyPosition {
  altitude: number;
  azimuth: number;
  distanceKm: number;
}

/** A position without its azimuth, which a search for dusk or moonrise would work out in vain. */
interface Sighting extends Omit<SkyPosition, 'azimuth'> {
  east: number;
  north: number;
}

export type Viewpoint = (vector: Vector, time: number) => Sighting;

export const skyPositionOf = ({ altitude, distanceKm, east, north }: Sighting): SkyPosition => ({
  altitude,
  azimuth: (Math.atan2(east, north) / RADIANS + 360) % 360,
  distanceKm,
});

const EQUATOR_RADIUS_AU = 6378.137 / KM_PER_AU;
const ECCENTRICITY_SQUARED = 0.00669438;

export function viewFrom({ lat, lon }: Coordinates): Viewpoint {
  const sinLat = Math.sin(lat * RADIANS);
  const cosLat = Math.cos(lat * RADIANS);
  const radius = EQUATOR_RADIUS_AU / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);

  return (vector, time) => {
    const angle = earthAngleAt(time) + lon * RADIANS;
    const sinAngle = Math.sin(angle);
    const cosAngle = Math.cos(angle);
    const outward = vector.x * cosAngle + vector.y * sinAngle - radius * cosLat;
    const polar = vector.z - radius * (1 - ECCENTRICITY_SQUARED) * sinLat;
    const east = vector.y * cosAngle - vector.x * sinAngle;
    const north = polar * cosLat - outward * sinLat;
    const up = outward * cosLat + polar * sinLat;
    const level = Math.sqrt(east * east + north * north);
    return {
      altitude: Math.atan2(up, level) / RADIANS,
      distanceKm: Math.sqrt(level * level + up * up) * KM_PER_AU,
      east,
      north,
    };
  };
}

/** The share of the Moon's disc that is lit, from 0 to 1. */
export function moonLitFraction(time: number): number {
  const sun = vectorOf('sun', time);
  const moon = vectorOf('moon', time);
  const x = moon.x - sun.x;
  const y = moon.y - sun.y;
  const z = moon.z - sun.z;
  const lengths = Math.sqrt((x * x + y * y + z * z) * (moon.x ** 2 + moon.y ** 2 + moon.z ** 2));
  return (1 + (x * moon.x + y * moon.y + z * moon.z) / lengths) / 2;
}

export interface HourSky {
  sunAlt: number;
  moonAlt: number;
  moonIllum: number;
}

// Rounded before scoring, so that a score always follows from the values shown beside it.
const toHundredths = (degrees: number) => Math.round(degrees * 100) / 100 || 0;

export function skyAt(site: Coordinates, time: number): HourSky {
  const view = viewFrom(site);
  return {
    sunAlt: toHundredths(view(vectorOf('sun', time), time).altitude),
    moonAlt: toHundredths(view(vectorOf('moon', time), time).altitude),
    moonIllum: Math.round(moonLitFraction(time) * 100),
  };
}
