import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { mapColors } from './mapColors';
import { tilesInView, type OutlineLayer, type OutlineLevel } from './outlines';
import type { Viewport } from './viewport';

interface Pass {
  layer: OutlineLayer;
  fill?: string;
  stroke?: string;
  width?: number;
  /** Lines that are only good to a few kilometres would mislead closer in. */
  zooms?: [number, number];
}

// Shores are stroked first and filled over, which hides the edges where tiles were cut.
const PASSES: Pass[] = [
  { layer: 'land', stroke: mapColors.coast, width: 1.6 },
  { layer: 'land', fill: mapColors.land },
  { layer: 'rivers', stroke: mapColors.river, width: 1, zooms: [3, 8.5] },
  { layer: 'lakes', stroke: mapColors.coast, width: 1.6 },
  { layer: 'lakes', fill: mapColors.sea },
  { layer: 'states', stroke: mapColors.state, width: 0.75, zooms: [2.5, 8.5] },
  { layer: 'borders', stroke: mapColors.border, width: 0.8 },
];

const Outline = memo(({ path, pass, scale }: { path: string; pass: Pass; scale: number }) => (
  <Path
    d={path}
    fill={pass.fill ?? 'none'}
    stroke={pass.stroke}
    strokeWidth={(pass.width ?? 0) / scale}
    strokeLinejoin="round"
  />
));

export function Terrain({ levels, view }: { levels: OutlineLevel[]; view: Viewport }) {
  const { tiles, scale } = tilesInView(levels, view);
  return PASSES.flatMap((pass, order) => {
    const [from, until] = pass.zooms ?? [-Infinity, Infinity];
    return (view.zoom >= from && view.zoom < until ? tiles : []).map(
      ({ key, paths, left, top }) => {
        const path = paths[pass.layer];
        return path ? (
          <G key={`${order}/${key}`} transform={`translate(${left} ${top}) scale(${scale})`}>
            <Outline path={path} pass={pass} scale={scale} />
          </G>
        ) : null;
      }
    );
  });
}
