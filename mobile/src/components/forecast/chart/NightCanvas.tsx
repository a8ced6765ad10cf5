import {
  Canvas,
  DashPathEffect,
  LinearGradient,
  Path,
  Rect,
  vec,
} from '@shopify/react-native-skia';
import { tint, useTheme, type Theme } from '@theme';
import { CHART_HEIGHT, LINES, type ChartShapes, type LineLook } from './chartShapes';

interface StrokeProps {
  path: string;
  look: LineLook;
  theme: Theme;
}

// The theme comes as a prop: Skia draws its children apart from the app's contexts.
function Stroke({ path, look, theme }: StrokeProps) {
  return path ? (
    <Path
      path={path}
      style="stroke"
      strokeCap="round"
      strokeWidth={look.width}
      color={theme.colors[look.colour]}>
      {look.dash && <DashPathEffect intervals={look.dash} />}
    </Path>
  ) : null;
}

/** The only module that imports Skia, so that it loads when a chart is first shown. */
export default function NightCanvas({ shapes }: { shapes: ChartShapes }) {
  const theme = useTheme();
  const { colors, chartColors } = theme;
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
      <Stroke path={shapes.moon} look={LINES.moon} theme={theme} />
      <Stroke path={shapes.clouds.high} look={LINES.high} theme={theme} />
      <Stroke path={shapes.clouds.mid} look={LINES.mid} theme={theme} />
      <Stroke path={shapes.clouds.low} look={LINES.low} theme={theme} />
      <Stroke path={shapes.score} look={LINES.score} theme={theme} />
    </Canvas>
  );
}
