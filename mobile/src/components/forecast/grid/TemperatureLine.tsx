import { dewRiskOf } from '@stargazing/core/estimates';
import { weatherOf } from '@stargazing/core/forecast';
import type { Cell } from '@stargazing/core/schemas';
import { highestOf, lowestOf } from '@stargazing/core/scoring';
import { curveMonotoneY, line } from 'd3-shape';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '@theme';
import { ROW_HEIGHT } from './geometry';

const INSET = 6;

// Keeps a night of steady temperature from looking like a swing.
const MIN_RANGE_DEGREES = 6;

interface TemperatureLineProps {
  cells: Cell[];
  width: number;
  style: StyleProp<ViewStyle>;
}

/** Runs down the strip, warmer to the right. A dashed line is freezing; a ring is near dew. */
export const TemperatureLine = memo(function TemperatureLineView(props: TemperatureLineProps) {
  const { colors, chartColors } = useTheme();
  const { cells, width, style } = props;
  const rows = cells.map(weatherOf);
  const temps = rows.map(row => row.temp);
  const [low, high] = [lowestOf(temps), highestOf(temps)];
  if (low === null || high === null) {
    return null;
  }
  const range = Math.max(MIN_RANGE_DEGREES, high - low);
  const xOf = (temp: number) =>
    width / 2 + ((temp - (low + high) / 2) / range) * (width - 2 * INSET);
  const yOf = (row: number) => (row + 0.5) * ROW_HEIGHT;
  const height = rows.length * ROW_HEIGHT;
  const path = line<number | null>(
    temp => xOf(temp ?? 0),
    (_, row) => yOf(row)
  )
    .defined(temp => temp !== null)
    .curve(curveMonotoneY)(temps);

  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={height}>
        {xOf(0) > 0 && xOf(0) < width && (
          <Line
            x1={xOf(0)}
            x2={xOf(0)}
            y2={height}
            stroke={chartColors.frost}
            strokeDasharray="3 3"
            opacity={0.7}
          />
        )}
        <Path d={path ?? ''} fill="none" stroke={chartColors.sun} strokeWidth={2} opacity={0.8} />
        {rows.map((weather, row) => {
          if (weather.temp === null) {
            return null;
          }
          const nearsDew = dewRiskOf(weather)?.level === 'high';
          const colour = weather.temp <= 0 ? chartColors.frost : chartColors.sun;
          return (
            <Circle
              key={row}
              cx={xOf(weather.temp)}
              cy={yOf(row)}
              r={nearsDew ? 4 : 2.5}
              fill={nearsDew ? colors.surface : colour}
              stroke={nearsDew ? chartColors.rain : 'none'}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
    </View>
  );
});
