import { cellSpan, weatherOf } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Cell, Tier } from '@stargazing/core/schemas';
import type { OffsetAt } from '@stargazing/core/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRIP_COLUMNS, temperatureWidth } from './geometry';
import { StripRow, TEMPERATURE_FIGURE_WIDTH } from './StripRow';
import { TemperatureLine } from './TemperatureLine';

interface WeatherStripProps {
  cells: Cell[];
  tier: Tier;
  width: number;
  currentHour: number;
  format: Formatter;
  offsetAt: OffsetAt;
}

export const WeatherStrip = memo(function WeatherStripView(props: WeatherStripProps) {
  const { cells, tier, width, currentHour, format, offsetAt } = props;
  return (
    <View style={{ width }}>
      <TemperatureLine
        rows={cells.map(weatherOf)}
        width={temperatureWidth(width) - TEMPERATURE_FIGURE_WIDTH}
        style={styles.line}
      />
      {cells.map(cell => (
        <StripRow
          key={cell.start}
          cell={cell}
          when={format.time(cell.start, offsetAt)}
          isPast={cellSpan(cell, tier).end <= currentHour}
          format={format}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', left: STRIP_COLUMNS.condition + TEMPERATURE_FIGURE_WIDTH },
});
