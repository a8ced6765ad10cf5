import {
  Canvas,
  DashPathEffect,
  LinearGradient,
  Path,
  Rect,
  vec,
} from '@shopify/react-native-skia';
import { chartColors, colors, tint } from '@theme';
import { CHART_HEIGHT, LINES, type ChartShapes } from './chartShapes';

function Stroke({ path, look }: { path: string; look: (typeof LINES)[keyof typeof LINES] }) {
  return path ? (
    <Path path={path} style="stroke" strokeCap="round" strokeWidth={look.width} color={look.colour}>
      {look.dash && <DashPathEffect intervals={look.dash} />}
    </Path>
  ) : null;
}

/** The only module that imports Skia, so that it loads when a chart is first shown. */
export default function NightCanvas({ shapes }: { shapes: ChartShapes }) {
  return (
    <Canvas style={{ width: shapes.width, height: CHART_HEIGHT }}>
      {shapes.bands.map(({ x, width, colour }) => (
        <Rect key={colour} x={x} y={0} width={width} height={CHART_HEIGHT} color={colour} />
      ))}
      <Path path={shapes.grid} style="stroke" strokeWidth={1} color={colors.edge}>
        <DashPathEffect intervals={[3, 3]} />
      </Path>
      {shapes.scoreFill ? (
        <Path path={shapes.scoreFill}>
          <LinearGradient
            start={vec(0, 0)}
            end={vec(0, CHART_HEIGHT)}
            colors={[tint(chartColors.score, 0.3), tint(chartColors.score, 0)]}
          />
        </Path>
      ) : null}
      <Stroke path={shapes.moon} look={LINES.moon} />
      <Stroke path={shapes.clouds.high} look={LINES.high} />
      <Stroke path={shapes.clouds.mid} look={LINES.mid} />
      <Stroke path={shapes.clouds.low} look={LINES.low} />
      <Stroke path={shapes.score} look={LINES.score} />
    </Canvas>
  );
}
