import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme, type Theme } from '@theme';
import { tilesInView, withoutCutEdges, type OutlineLayer, type OutlineLevel } from './outlines';
import type { Viewport } from './viewport';

type MapColor = keyof Theme['mapColors'];

interface Pass {
  layer: OutlineLayer;
  fill?: MapColor;
  stroke?: MapColor;
  width?: number;
  /** Lines that are only good to a few kilometres would mislead closer in. */
  zooms?: [number, number];
}

const PASSES: Pass[] = [
  { layer: 'land', stroke: 'coast', width: 1.6 },
  { layer: 'land', fill: 'land' },
  { layer: 'rivers', stroke: 'river', width: 1, zooms: [3, 8.5] },
  { layer: 'lakes', stroke: 'coast', width: 1.6 },
  { layer: 'lakes', fill: 'sea' },
  { layer: 'states', stroke: 'state', width: 0.75, zooms: [2.5, 8.5] },
  { layer: 'borders', stroke: 'border', width: 0.8 },
];

const Outline = memo(({ path, pass, scale }: { path: string; pass: Pass; scale: number }) => {
  const { mapColors } = useTheme();
  return (
    <Path
      d={pass.stroke ? withoutCutEdges(path) : path}
      fill={pass.fill ? mapColors[pass.fill] : 'none'}
      stroke={pass.stroke && mapColors[pass.stroke]}
      strokeWidth={(pass.width ?? 0) / scale}
      strokeLinejoin="round"
    />
  );
});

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
