import type { Skyglow } from '@stargazing/core/skyglow';
import { memo, useEffect, useState } from 'react';
import { G, Path } from '@components/primitives/Svg';
import { useTheme } from '@theme';
import { GLOW_EDGES, glowTilesIn, glowTransform, keyOfTile, traceGlow } from './glowTiles';
import type { Viewport } from './viewport';

const TILES_KEPT = 200;

/** Tints that are laid one over another, so the brightest sky gets them all. */
export const GLOW_LAYER_OPACITY = 0.1;

// One path for all tiles, so that where two overlap the tint is not laid twice.
const Layer = memo(({ path }: { path: string }) => (
  <Path d={path} fill={useTheme().colors.sun} fillOpacity={GLOW_LAYER_OPACITY} />
));

/** Shades the map by how bright its sky is. */
export function Glow({ skyglow, view }: { skyglow: Skyglow; view: Viewport }) {
  const [traced, setTraced] = useState<[key: string, paths: string[]][]>([]);
  const pathsByKey = new Map(traced);
  const tiles = glowTilesIn(view);

  // One tile at a time, between frames, so that a drag is never held up for long.
  const { zoom, column, row } = tiles.find(tile => !pathsByKey.has(keyOfTile(tile))) ?? {};
  useEffect(() => {
    if (zoom === undefined || column === undefined || row === undefined) {
      return undefined;
    }
    const tile = { zoom, column, row };
    const timer = setTimeout(() => {
      const paths = traceGlow(skyglow, tile);
      setTraced(held => [...held.slice(-TILES_KEPT), [keyOfTile(tile), paths]]);
    });
    return () => clearTimeout(timer);
  }, [skyglow, zoom, column, row]);

  return (
    tiles[0] && (
      <G testID="map-glow" transform={glowTransform(view, tiles[0].zoom)}>
        {GLOW_EDGES.map((edge, at) => (
          <Layer
            key={edge}
            path={tiles.map(tile => pathsByKey.get(keyOfTile(tile))?.[at] ?? '').join('')}
          />
        ))}
      </G>
    )
  );
}
