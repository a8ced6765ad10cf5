import type { Night } from '@stargazing/core/schemas';
import { StyleSheet } from 'react-native';
import { useStripView } from '@hooks/forecast/useStripView';
import { useWeekGrid } from '@hooks/forecast/useWeekGrid';
import { spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { AfterFirstFrame } from '@components/layout/AfterFirstFrame';
import { Box } from '@components/primitives/Box';
import { StripHead } from '../strip/StripHead';
import { stripColumnsOf } from '../strip/stripColumns';
import { WeatherStrip } from '../strip/WeatherStrip';
import { ClosedNights, type ClosedDate } from './ClosedNights';
import { DaylightSwitch } from './DaylightSwitch';
import { GridLegend } from './GridLegend';
import { GridMarks } from './GridMarks';
import { GridText } from './GridText';
import { NightHeads } from './NightHeads';
import { ScoreColumn } from './ScoreColumn';
import { TimeLabels } from './TimeLabels';
import { WeekWeather } from './WeekWeather';

export interface ForecastGridProps {
  view: SiteView;
  chosen: Night;
  closedDates: ClosedDate[];
  width: number;
  onChoose: (date: string) => void;
  onOpenHour: (start: string) => void;
}

/** The week's nights side by side from dusk to dawn, with the chosen night's strip beside them. */
export function ForecastGrid(props: ForecastGridProps) {
  const { view, chosen, closedDates, width, onChoose, onOpenHour } = props;
  const { nights, tier } = view.forecast;
  const { grid, showsDaylight, toggleDaylight } = useWeekGrid(view, width, closedDates.length);
  const { columns } = grid;
  const strip = useStripView();
  const stripColumns = stripColumnsOf(strip, columns.stripSize);
  const chosenIndex = nights.findIndex(night => night.date === chosen.date);

  return (
    <Box style={[styles.panel, { width }]}>
      <Box testID="grid">
        <Box style={styles.row}>
          <GridText tone="faint" style={[styles.corner, { width: columns.time }]}>
            {tier === 'free' && '3 h\navg'}
          </GridText>
          <NightHeads
            view={view}
            chosenDate={chosen.date}
            closedDates={closedDates}
            columns={columns}
            onChoose={onChoose}
          />
          <StripHead
            strip={strip}
            columns={stripColumns}
            size={columns.stripSize}
            date={chosen.date}
            format={view.format}
          />
        </Box>
        <Box style={[styles.row, { height: grid.height }]}>
          <TimeLabels view={view} grid={grid} />
          {nights.map((night, index) => (
            <ScoreColumn
              key={night.date}
              view={view}
              night={night}
              cells={grid.cellsByNight[index] ?? []}
              width={columns.night}
              onOpen={onOpenHour}
            />
          ))}
          <ClosedNights
            dates={closedDates.filter(closed => !closed.isLocked)}
            width={columns.closedNight}
          />
          <ClosedNights
            dates={closedDates.filter(closed => closed.isLocked)}
            width={columns.closedNight}
          />
          <WeatherStrip
            view={view}
            cells={grid.cellsByNight[chosenIndex] ?? []}
            columns={stripColumns}
            isNarrow={columns.stripSize === 'narrow'}
          />
          <GridMarks grid={grid} nights={nights} tier={tier} />
          {grid.folds.map(band => (
            <DaylightSwitch
              key={band.top}
              isOn={showsDaylight}
              band={band}
              width={columns.strip}
              onPress={toggleDaylight}
            />
          ))}
        </Box>
      </Box>
      <AfterFirstFrame>
        <WeekWeather view={view} columns={columns} />
        <GridLegend tier={tier} stripColumns={stripColumns} />
      </AfterFirstFrame>
    </Box>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  corner: { alignSelf: 'flex-end', paddingBottom: 4 },
  row: { flexDirection: 'row' },
});
