import { memo, type ReactNode } from 'react';
import { G, Path } from '@components/primitives/Svg';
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

const GROUND: Pass[] = [{ layer: 'land', fill: 'land' }];

const WATER_AND_LINES: Pass[] = [
  { layer: 'rivers', stroke: 'river', width: 1, zooms: [3, 8.5] },
  { layer: 'lakes', fill: 'sea' },
  { layer: 'lakes', stroke: 'coast', width: 1 },
  { layer: 'land', stroke: 'coast', width: 1 },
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

interface TerrainProps {
  levels: OutlineLevel[];
  view: Viewport;
  /** Drawn over the land and sea, and under the shores and borders. */
  shading: ReactNode;
}

export function Terrain({ levels, view, shading }: TerrainProps) {
  const { tiles, scale } = tilesInView(levels, view);
  const draw = (pass: Pass, order: number) => {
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
  };
  return (
    <>
      {GROUND.flatMap(draw)}
      {shading}
      {WATER_AND_LINES.flatMap(draw)}
    </>
  );
}
