import { Path, Rect, Svg } from '@components/primitives/Svg';
import { tint, useTheme } from '@theme';
import { CHART_HEIGHT, type ChartShapes } from './chartShapes';

/** The same chart without Skia, which a browser must download before its first use. */
export function PlainCanvas({ shapes }: { shapes: ChartShapes }) {
  const { colors, chartColors } = useTheme();
  return (
    <Svg testID="plain-chart" width={shapes.width} height={CHART_HEIGHT}>
      {shapes.bands.map(({ x, width, stage }) => (
        <Rect
          key={stage}
          x={x}
          width={width}
          height={CHART_HEIGHT}
          fill={chartColors.twilight[stage]}
        />
      ))}
      <Path d={shapes.grid} stroke={colors.edge} strokeDasharray={[3, 3]} />
      <Path d={shapes.scoreFill} fill={tint(chartColors.score, 0.15)} />
      {shapes.lines.map(({ label, path, colour, width, dash }) => (
        <Path
          key={label}
          d={path}
          fill="none"
          stroke={colors[colour]}
          strokeWidth={width}
          strokeLinecap="round"
          strokeDasharray={dash ?? undefined}
        />
      ))}
    </Svg>
  );
}
