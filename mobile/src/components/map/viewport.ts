import { RADIANS, wrapLongitude } from '@stargazing/core/geo';
import type { Bounds } from '@stargazing/core/places';
import type { Coordinates } from '@stargazing/core/schemas';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator view. `x` and `y` are its centre, from 0 to 1 across the world. */
export interface Viewport extends Point, Size {
  zoom: number;
}

/** About 19 m a point at the equator. */
export const MAX_ZOOM = 13;
const WORLD_AT_ZOOM_0 = 256;
const EQUATOR_KM = 40_075;
const MAX_LATITUDE = 85.0511;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export const worldSize = (zoom: number): number => WORLD_AT_ZOOM_0 * 2 ** zoom;

/** The world always fills the view's height. */
export const minZoom = ({ height }: Size): number => Math.log2(height / WORLD_AT_ZOOM_0);

export function toWorld({ lat, lon }: Coordinates): Point {
  const northing = Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS));
  return { x: (lon + 180) / 360, y: 0.5 - northing / (2 * Math.PI) };
}

const latitudeAt = (y: number) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

export const fromWorld = ({ x, y }: Point): Coordinates => ({
  lat: latitudeAt(y),
  lon: wrapLongitude(x * 360 - 180),
});

/** Keeps the view between the poles, and lets it run on round the world. */
export function settle(view: Viewport): Viewport {
  const zoom = clamp(view.zoom, minZoom(view), MAX_ZOOM);
  const margin = view.height / 2 / worldSize(zoom);
  return { ...view, zoom, x: view.x - Math.floor(view.x), y: clamp(view.y, margin, 1 - margin) };
}

/** Where a place shows, in the copy of the world that is nearest the view's centre. */
export function toScreen(view: Viewport, place: Coordinates): Point {
  const { x, y } = toWorld(place);
  const eastward = x - view.x - Math.round(x - view.x);
  return {
    x: view.width / 2 + eastward * worldSize(view.zoom),
    y: view.height / 2 + (y - view.y) * worldSize(view.zoom),
  };
}

export function fromScreen(view: Viewport, { x, y }: Point): Coordinates {
  const size = worldSize(view.zoom);
  return fromWorld({
    x: view.x + (x - view.width / 2) / size,
    y: view.y + (y - view.height / 2) / size,
  });
}

export const isInView = (view: Size, { x, y }: Point): boolean =>
  x >= 0 && x <= view.width && y >= 0 && y <= view.height;

export function dragged(view: Viewport, by: Point): Viewport {
  const size = worldSize(view.zoom);
  return settle({ ...view, x: view.x - by.x / size, y: view.y - by.y / size });
}

/** Whatever lies under `anchor` stays there. */
export function zoomed(view: Viewport, steps: number, anchor: Point): Viewport {
  const zoom = clamp(view.zoom + steps, minZoom(view), MAX_ZOOM);
  const shrink = 1 / worldSize(view.zoom) - 1 / worldSize(zoom);
  return settle({
    ...view,
    zoom,
    x: view.x + (anchor.x - view.width / 2) * shrink,
    y: view.y + (anchor.y - view.height / 2) * shrink,
  });
}

export function boundsOf(view: Viewport): Bounds {
  const size = worldSize(view.zoom);
  const [halfWidth, halfHeight] = [view.width / 2 / size, view.height / 2 / size];
  return {
    south: latitudeAt(view.y + halfHeight),
    north: latitudeAt(view.y - halfHeight),
    west: (view.x - halfWidth) * 360 - 180,
    east: (view.x + halfWidth) * 360 - 180,
  };
}

export const kmPerPoint = (view: Viewport): number =>
  (EQUATOR_KM * Math.cos(latitudeAt(view.y) * RADIANS)) / worldSize(view.zoom);

/** The largest of 1, 2 or 5 times a power of ten that is at most `limit`. */
export function roundNumberBelow(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
}
