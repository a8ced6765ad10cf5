import { worldSize, type Viewport } from './viewport';

export type OutlineLayer = 'land' | 'lakes' | 'rivers' | 'states' | 'borders';

/** The world at one level of detail, cut into square Web Mercator tiles. */
export interface OutlineLevel {
  fromZoom: number;
  tilesAcross: number;
  /** A tile's side, in the units of its paths. */
  extent: number;
  /** SVG paths by "column,row". Open sea has no tile. */
  tiles: Record<string, Partial<Record<OutlineLayer, string>> | undefined>;
}

export interface PlacedTile {
  key: string;
  paths: Partial<Record<OutlineLayer, string>>;
  left: number;
  top: number;
}

/** Where a tile's side cuts through land or a lake, its path has a capital L: that is no shore. */
export const withoutCutEdges = (path: string): string => path.replace(/L/g, 'M');

/** The tiles that a view shows, repeating round the world, and the points per path unit. */
export function tilesInView(levels: OutlineLevel[], view: Viewport) {
  const { tiles, tilesAcross, extent } = levels.reduce((held, level) =>
    level.fromZoom <= view.zoom ? level : held
  );
  const side = worldSize(view.zoom) / tilesAcross;
  const originX = view.width / 2 - view.x * tilesAcross * side;
  const originY = view.height / 2 - view.y * tilesAcross * side;
  const placed: PlacedTile[] = [];
  for (let row = Math.floor(-originY / side); originY + row * side < view.height; row++) {
    for (let column = Math.floor(-originX / side); originX + column * side < view.width; column++) {
      const paths = tiles[`${((column % tilesAcross) + tilesAcross) % tilesAcross},${row}`];
      if (paths) {
        const key = `${tilesAcross}/${column},${row}`;
        placed.push({ key, paths, left: originX + column * side, top: originY + row * side });
      }
    }
  }
  return { tiles: placed, scale: side / extent };
}
