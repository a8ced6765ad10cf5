import { RADIANS } from '../geo';
import type { Coordinates } from '../schemas';
import type { Span } from '../time';
import { trackAltitude, type AltitudeTrack } from './altitudeTrack';
import { vectorOf } from './ephemeris';
import { viewFrom, type Viewpoint } from './positions';

const RADIUS_KM = { sun: 695_700, moon: 1737.4 };
const HORIZON_REFRACTION = 34 / 60;

/** The height of a body's upper edge over the visible horizon: it rises and sets at 0. */
export function upperEdgeOf(body: 'sun' | 'moon', view: Viewpoint, time: number): number {
  const { altitude, distanceKm } = view(vectorOf(body, time), time);
  return altitude + RADIUS_KM[body] / distanceKm / RADIANS + HORIZON_REFRACTION;
}

export function trackUpperEdge(body: 'sun' | 'moon', site: Coordinates, span: Span): AltitudeTrack {
  const view = viewFrom(site);
  return trackAltitude(time => upperEdgeOf(body, view, time), span);
}
