import { SKY_BANDS } from '@stargazing/core/darkness';
import type { Skyglow } from '@stargazing/core/skyglow';
import { contours } from 'd3-contour';
import { fromWorld, worldSize, type Viewport } from './viewport';

/** From farther out, a town would fall between two samples. */
export const GLOW_FROM_ZOOM = 5;
/** The estimate has no detail finer than this zoom's samples, 3 km apart at the equator. */
const FINEST_ZOOM = 9;
const SAMPLES_ACROSS = 24;
/** A sample beyond each side, so that neighbouring tiles overlap and agree. */
const GRID = SAMPLES_ACROSS + 3;

/** Where each band meets a brighter one, from the darkest. Each adds a layer of glow. */
export const GLOW_EDGES = SKY_BANDS.slice(1)
  .map(band => band.from)
  .reverse();

export interface GlowTile {
  zoom: number;
  column: number;
  row: number;
}

export const keyOfTile = ({ zoom, column, row }: GlowTile): string => `${zoom}/${column},${row}`;

/** The tiles that a view needs. Columns run on past the date line. */
export function glowTilesIn(view: Viewport): GlowTile[] {
  if (view.zoom < GLOW_FROM_ZOOM) {
    return [];
  }
  const zoom = Math.min(FINEST_ZOOM, Math.round(view.zoom));
  const tileAt = (centre: number, points: number) =>
    Math.floor((centre + points / 2 / worldSize(view.zoom)) * 2 ** zoom);
  const tiles: GlowTile[] = [];
  for (let row = tileAt(view.y, -view.height); row <= tileAt(view.y, view.height); row++) {
    for (let column = tileAt(view.x, -view.width); column <= tileAt(view.x, view.width); column++) {
      tiles.push({ zoom, column, row });
    }
  }
  return tiles;
}

/** For each of `GLOW_EDGES`, a path round what is brighter, in samples from the world's corner. */
export function traceGlow(skyglow: Skyglow, { zoom, column, row }: GlowTile): string[] {
  const [left, top] = [column * SAMPLES_ACROSS - 1, row * SAMPLES_ACROSS - 1];
  const samplesRound = SAMPLES_ACROSS * 2 ** zoom;
  // d3 puts a value in the middle of its square, and outlines the higher values.
  const brightness = Array.from({ length: GRID * GRID }, (_value, at) => {
    const x = (left + (at % GRID) + 0.5) / samplesRound;
    const y = (top + Math.floor(at / GRID) + 0.5) / samplesRound;
    return -skyglow.sqmAt(fromWorld({ x, y }));
  });
  const outline = contours().size([GRID, GRID]);
  const pathOf = (ring: number[][]) =>
    `M${ring.map(([x = 0, y = 0]) => `${(left + x).toFixed(2)} ${(top + y).toFixed(2)}`).join(' ')}z`;
  return GLOW_EDGES.map(edge =>
    outline.contour(brightness, -edge).coordinates.flat().map(pathOf).join('')
  );
}

/** Lays paths that were traced at `zoom` over a view. */
export function glowTransform(view: Viewport, zoom: number): string {
  const size = worldSize(view.zoom);
  const [left, top] = [view.width / 2 - view.x * size, view.height / 2 - view.y * size];
  return `translate(${left} ${top}) scale(${size / (SAMPLES_ACROSS * 2 ** zoom)})`;
}
