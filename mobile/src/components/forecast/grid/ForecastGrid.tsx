import type { Night } from '@stargazing/core/schemas';
import { Fragment } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { makeStyles, spacing } from '@theme';
import { CELL_GAP, TIME_WIDTH } from './geometry';
import { LockedHeading, NightHeading, StripHeading } from './NightHeading';
import { LockedColumn, ScoreColumn } from './ScoreColumn';
import { TimeLabels } from './TimeLabels';
import { useGridLayout } from './useGridLayout';
import { useGridScrolling } from './useGridScrolling';
import { WeatherStrip } from './WeatherStrip';

interface ForecastGridProps {
  view: SiteView;
  chosen: Night;
  lockedDates: string[];
  sunset: number | null;
  width: number;
  onChoose: (date: string) => void;
  onOpenHour: (start: string) => void;
  onLocked: () => void;
}

/** Nights as columns. The headings stay above the rows, and the time labels follow them. */
export function ForecastGrid(props: ForecastGridProps) {
  const styles = useStyles();
  const { view, lockedDates, onChoose, onOpenHour, onLocked, chosen } = props;
  const { forecast, format, offsetAt, outlookFrom } = view;
  const grid = useGridLayout({ ...props, lockedCount: lockedDates.length });
  const { currentHour, rowTimes, stripWidth, viewportHeight } = grid;

  const scrolling = useGridScrolling(grid, chosen.date);

  const shared = { tier: forecast.tier, currentHour, format, offsetAt };
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.labels, { height: viewportHeight }]}>
        <Animated.View style={scrolling.labelsFollow}>
          <TimeLabels times={rowTimes} currentRow={grid.currentRow} />
        </Animated.View>
      </View>
      <ScrollView ref={scrolling.across} testID="grid-nights" horizontal indicatorStyle="white">
        <View>
          <View style={styles.headings}>
            {forecast.nights.map((night, index) => (
              <Fragment key={night.date}>
                <NightHeading
                  night={night}
                  isChosen={night.date === chosen.date}
                  format={format}
                  onChoose={onChoose}
                />
                {grid.isOpen(index) && (
                  <StripHeading
                    night={night}
                    isOutlook={night.date >= outlookFrom}
                    width={stripWidth}
                    format={format}
                  />
                )}
              </Fragment>
            ))}
            {lockedDates.map(date => (
              <LockedHeading key={date} date={date} format={format} onPress={onLocked} />
            ))}
          </View>
          <Animated.ScrollView
            ref={scrolling.down}
            testID="grid-rows"
            nestedScrollEnabled
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={scrolling.onScroll}
            onContentSizeChange={scrolling.openAtDusk}
            style={[styles.rows, { height: viewportHeight }]}
            contentContainerStyle={styles.columns}>
            {forecast.nights.map(({ date, cells }, index) => (
              <Fragment key={date}>
                <ScoreColumn
                  {...shared}
                  date={date}
                  cells={cells}
                  elevation={forecast.elevation}
                  rowTimes={rowTimes}
                  onOpen={onOpenHour}
                />
                {grid.isOpen(index) && (
                  <WeatherStrip
                    {...shared}
                    cells={cells}
                    width={stripWidth}
                    isRowInView={scrolling.isRowInView}
                  />
                )}
              </Fragment>
            ))}
            {lockedDates.map(date => (
              <LockedColumn
                key={date}
                weekday={format.weekdayInFull(date)}
                rows={rowTimes.length}
                onPress={onLocked}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row' },
  labels: { width: TIME_WIDTH, alignSelf: 'flex-end', overflow: 'hidden' },
  headings: {
    flexDirection: 'row',
    paddingBottom: CELL_GAP,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  rows: { flexGrow: 0, flexShrink: 0 },
  columns: { flexDirection: 'row', paddingRight: spacing.xs },
}));
