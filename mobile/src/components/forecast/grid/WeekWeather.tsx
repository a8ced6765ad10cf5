import { conditionOf } from '@stargazing/core/estimates';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.week}>
      <View aria-hidden style={[styles.day, { width: columns.time - CELL_GAP }]}>
        <GridText tone="faint" style={styles.lines}>
          {'High\nLow\nRain%'}
        </GridText>
      </View>
      {forecast.nights.map(night => {
        const { high, low, precipProb } = night.weather;
        return (
          <View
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
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: CELL_GAP },
  day: { alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: spacing.xs },
  lines: { lineHeight: 16 },
});
