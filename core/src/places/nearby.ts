import { distanceKm, KM_PER_DEGREE, RADIANS, wrapLongitude } from '../geo';
import type { Coordinates } from '../schemas';
import type { Gazetteer, Place } from './gazetteer';
import {
  cellBand,
  cellColumn,
  CELLS_AROUND,
  latOfRow,
  lonOfRow,
  ROW_NUMBER_WIDTH,
} from './gazetteerFile';
import { unpack } from './packedDigits';

/** `east` is never less than `west`: across the date line one of them runs past ±180. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const SEARCH_RADII_KM = [10, 50, 250];

function cellsIn({ file }: Gazetteer, { south, north, west, east }: Bounds): string[] {
  const firstColumn = cellColumn(wrapLongitude(west));
  const columns = Math.min(CELLS_AROUND, cellColumn(east) - cellColumn(west) + 1);
  const cells: string[] = [];
  for (let band = cellBand(south); band <= cellBand(north); band++) {
    for (let column = firstColumn; column < firstColumn + columns; column++) {
      const cell = file.cells[band * CELLS_AROUND + (column % CELLS_AROUND)];
      if (cell) {
        cells.push(cell);
      }
    }
  }
  return cells;
}

function rowsIn(gazetteer: Gazetteer, bounds: Bounds, limit: number): number[] {
  const { rows } = gazetteer.file;
  const cells = cellsIn(gazetteer, bounds);
  // An equal share for each cell keeps empty country labelled beside crowded country.
  const share = Math.ceil(limit / cells.length);
  const middle = (bounds.west + bounds.east) / 2;
  const found: number[] = [];
  for (const cell of cells) {
    const full = found.length + share;
    for (let at = 0; at < cell.length && found.length < full; at += ROW_NUMBER_WIDTH) {
      const row = unpack(cell, at, ROW_NUMBER_WIDTH);
      const lat = latOfRow(rows, row);
      if (
        lat >= bounds.south &&
        lat <= bounds.north &&
        Math.abs(wrapLongitude(lonOfRow(rows, row) - middle)) <= bounds.east - middle
      ) {
        found.push(row);
      }
    }
  }
  return found;
}

/** The most prominent places within bounds, the largest first. */
export function placesIn(
  gazetteer: Gazetteer,
  bounds: Bounds,
  limit: number,
  smallestSize = 0
): Place[] {
  return rowsIn(gazetteer, bounds, limit)
    .map(row => ({ row, size: gazetteer.size(row) }))
    .filter(({ size }) => size >= smallestSize)
    .sort((a, b) => b.size - a.size || a.row - b.row)
    .slice(0, limit)
    .map(({ row }) => gazetteer.place(row));
}

/** The rows of all places within a distance of a point, and how far each is. */
export function rowsWithin(gazetteer: Gazetteer, point: Coordinates, radiusKm: number) {
  const latReach = radiusKm / KM_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(point.lat) + latReach);
  const lonReach = Math.min(180, latReach / Math.cos(polewardLat * RADIANS));
  const bounds = {
    south: point.lat - latReach,
    north: point.lat + latReach,
    west: point.lon - lonReach,
    east: point.lon + lonReach,
  };
  return rowsIn(gazetteer, bounds, Infinity)
    .map(row => ({ row, km: distanceKm(point, gazetteer.coordinates(row)) }))
    .filter(({ km }) => km <= radiusKm);
}

/** The closest place, or null with none within 250 km. */
export function nearestPlace(gazetteer: Gazetteer, point: Coordinates): Place | null {
  for (const radiusKm of SEARCH_RADII_KM) {
    const [closest] = rowsWithin(gazetteer, point, radiusKm).sort((a, b) => a.km - b.km);
    if (closest) {
      return gazetteer.place(closest.row);
    }
  }
  return null;
}
