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
