import { cellSpan } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Cell, Tier } from '@stargazing/core/schemas';
import type { OffsetAt } from '@stargazing/core/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPainted } from '@hooks/common/useHasPainted';
import { ROW_HEIGHT, STRIP_COLUMNS, temperatureWidth } from './geometry';
import { StripRow, TEMPERATURE_FIGURE_WIDTH } from './StripRow';
import { TemperatureLine } from './TemperatureLine';

interface WeatherStripProps {
  cells: Cell[];
  tier: Tier;
  width: number;
  currentHour: number;
  format: Formatter;
  offsetAt: OffsetAt;
  isRowInView: (row: number) => boolean;
}

export const WeatherStrip = memo(function WeatherStripView(props: WeatherStripProps) {
  const { cells, tier, width, currentHour, format, offsetAt, isRowInView } = props;
  const hasPainted = useHasPainted();
  return (
    <View style={{ width, height: cells.length * ROW_HEIGHT }}>
      <TemperatureLine
        cells={cells}
        width={temperatureWidth(width) - TEMPERATURE_FIGURE_WIDTH}
        style={styles.line}
      />
      {cells.map(
        (cell, row) =>
          (hasPainted || isRowInView(row)) && (
            <StripRow
              key={cell.start}
              row={row}
              cell={cell}
              when={format.time(cell.start, offsetAt)}
              isPast={cellSpan(cell, tier).end <= currentHour}
              format={format}
            />
          )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', left: STRIP_COLUMNS.condition + TEMPERATURE_FIGURE_WIDTH },
});
