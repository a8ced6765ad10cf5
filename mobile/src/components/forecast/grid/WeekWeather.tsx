import { conditionOf } from '@stargazing/core/estimates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@components/primitives/Box';
import { spacing } from '@theme';
import { CELL_GAP, type GridColumns } from '@utils/forecast/gridLayout';
import type { SiteView } from '@utils/forecast/siteView';
import { speakDayWeather } from '@utils/forecast/speech';
import { ConditionIcon } from '../ConditionIcon';
import { GridText } from './GridText';

interface WeekWeatherProps {
  view: SiteView;
  columns: GridColumns;
}

/** Each day's everyday weather, under its night's column. */
export const WeekWeather = memo(function WeekWeatherView({ view, columns }: WeekWeatherProps) {
  const { forecast, format } = view;
  return (
    <Box style={styles.week}>
      <Box aria-hidden style={[styles.day, { width: columns.time - CELL_GAP }]}>
        <GridText tone="faint" style={styles.lines}>
          {'High\nLow\nRain%'}
        </GridText>
      </Box>
      {forecast.nights.map(night => {
        const { high, low, precipProb } = night.weather;
        return (
          <Box
            key={night.date}
            accessible
            role="img"
            testID={`day-${night.date}`}
            aria-label={speakDayWeather(night, format)}
            style={[styles.day, { width: columns.night - CELL_GAP }]}>
            <ConditionIcon condition={conditionOf(night.weather)} isDay size={16} />
            <GridText tone="soft" style={styles.lines}>
              {[format.temp(high), format.temp(low), format.whole(precipProb)].join('\n')}
            </GridText>
          </Box>
        );
      })}
    </Box>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: CELL_GAP },
  day: { alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: spacing.xs },
  lines: { lineHeight: 16 },
});
