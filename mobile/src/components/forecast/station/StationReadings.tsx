import type { Formatter } from '@stargazing/core/format';
import type { Station } from '@stargazing/core/schemas';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { MetricBlock } from '@components/content/MetricBlock';
import { Box } from '@components/primitives/Box';

export function StationReadings({ station, format }: { station: Station; format: Formatter }) {
  const { windSpeed, windGust, windDirection, visibility } = station;
  const windNotes = [
    windSpeed && windDirection !== null && `From ${format.compass(windDirection)}`,
    windGust !== null && `Gusts ${format.wind(windGust)}`,
  ];
  const readings = [
    { label: 'Cloud', value: format.percent(station.cloudCover) },
    { label: 'Temperature', value: format.temp(station.temp) },
    { label: 'Dew point', value: format.temp(station.dewPoint) },
    { label: 'Humidity', value: format.percent(station.humidity) },
    {
      label: 'Wind',
      value: windSpeed === 0 ? 'Calm' : format.wind(windSpeed),
      note: windNotes.filter(Boolean).join('\n'),
    },
    {
      label: 'Visibility',
      value: format.visibility(visibility),
      note: visibility !== null && station.visibilityIsMinimum ? 'or more' : undefined,
    },
  ];
  return (
    <Box style={styles.readings}>
      {readings.map(reading => (
        <MetricBlock key={reading.label} {...reading} style={styles.reading} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  reading: { flexBasis: '30%', flexGrow: 1, flexShrink: 0, minWidth: 80 },
});
