import {
  Canvas,
  DashPathEffect,
  LinearGradient,
  Path,
  Rect,
  vec,
} from '@shopify/react-native-skia';
import { tint, useTheme } from '@theme';
import { CHART_HEIGHT, type ChartShapes } from './chartShapes';

/** The only module that imports Skia, so that it loads when a chart is first shown. */
export default function NightCanvas({ shapes }: { shapes: ChartShapes }) {
  const { colors, chartColors } = useTheme();
  return (
    <Canvas style={{ width: shapes.width, height: CHART_HEIGHT }}>
      {shapes.bands.map(({ x, width, stage }) => (
        <Rect
          key={stage}
          x={x}
          y={0}
          width={width}
          height={CHART_HEIGHT}
          color={chartColors.twilight[stage]}
        />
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
      {shapes.lines
        .filter(line => line.path)
        .map(({ label, path, width, colour, dash }) => (
          <Path
            key={label}
            path={path}
            style="stroke"
            strokeCap="round"
            strokeWidth={width}
            color={colors[colour]}>
            {dash && <DashPathEffect intervals={dash} />}
          </Path>
        ))}
    </Canvas>
  );
}
