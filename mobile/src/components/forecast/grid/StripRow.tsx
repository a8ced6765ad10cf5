import { conditionOf, dewRiskOf, precipitationKindOf } from '@stargazing/core/estimates';
import { weatherOf } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Cell } from '@stargazing/core/schemas';
import { CALM_WIND } from '@stargazing/core/scoring';
import { GUST_CAUTION, gustsMatter } from '@stargazing/core/verdict';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, radii, tint, useTheme } from '@theme';
import { speakWeather } from '@utils/forecast/speech';
import { ConditionIcon } from '../ConditionIcon';
import { ROW_HEIGHT, STRIP_COLUMNS } from './geometry';
import { GridText } from './GridText';

/** The temperature's figure; its line takes the rest of that column. */
export const TEMPERATURE_FIGURE_WIDTH = 39;

const CHANCE_WORTH_A_BAR = 5;
const DEW_TINTS = { low: 0, moderate: 0.16, high: 0.38 };

interface StripRowProps {
  cell: Cell;
  row: number;
  when: string;
  isPast: boolean;
  format: Formatter;
}

/** Points where the wind blows to. */
function WindArrow({ from, color }: { from: number; color: string }) {
  return (
    <View style={{ transform: [{ rotate: `${from + 180}deg` }] }}>
      <Svg width={11} height={11} viewBox="0 0 12 12">
        <Path d="M6 0L10.5 11.5L6 9L1.5 11.5Z" fill={color} />
      </Svg>
    </View>
  );
}

export const StripRow = memo(function StripRowView(props: StripRowProps) {
  const styles = useStyles();
  const { colors, chartColors } = useTheme();
  const { cell, row, when, isPast, format } = props;
  const weather = weatherOf(cell);
  const { temp, windSpeed, windGust, windDirection, humidity, precipProb } = weather;
  const dew = dewRiskOf(weather);
  const isSnow = precipitationKindOf(weather) === 'snow';
  const tone = isPast ? 'faint' : 'normal';
  const isWindy = (windSpeed ?? 0) > CALM_WIND;
  const dewTint = tint(
    dew?.frost ? chartColors.frost : chartColors.rain,
    DEW_TINTS[dew?.level ?? 'low']
  );

  return (
    <View
      accessible
      role="img"
      testID={`strip-${cell.start}`}
      aria-label={speakWeather(cell, when, format)}
      style={[styles.row, { top: row * ROW_HEIGHT }]}>
      <View style={stripColumns.condition}>
        <ConditionIcon
          condition={conditionOf(weather)}
          isDay={weather.darkness === 'day'}
          size={16}
        />
      </View>
      <View style={styles.temperature}>
        <GridText tone={isPast ? 'faint' : 'strong'} align="right" style={styles.degrees}>
          {format.temp(temp)}
        </GridText>
      </View>
      <View style={stripColumns.wind}>
        <View style={styles.wind}>
          {windDirection !== null && windSpeed !== null && (
            <WindArrow from={windDirection} color={isWindy ? colors.fair : colors.textFaint} />
          )}
          <GridText tone={isWindy ? 'fair' : tone}>{format.windFigure(windSpeed)}</GridText>
        </View>
        {gustsMatter(weather) && (
          <GridText variant="caption" tone={(windGust ?? 0) > GUST_CAUTION ? 'fair' : 'faint'}>
            ({format.windFigure(windGust)})
          </GridText>
        )}
      </View>
      <View style={stripColumns.humidity}>
        <View style={[styles.humidity, { backgroundColor: dewTint }]}>
          <GridText tone={dew && dew.level !== 'low' ? 'strong' : tone}>
            {format.whole(humidity)}
          </GridText>
        </View>
      </View>
      <View style={stripColumns.rain}>
        <GridText tone={precipProb ? tone : 'faint'}>{format.whole(precipProb)}</GridText>
        {precipProb !== null && precipProb >= CHANCE_WORTH_A_BAR ? (
          <View style={styles.track}>
            <View
              style={[
                isSnow ? styles.snow : styles.rain,
                { width: `${Math.max(18, precipProb)}%` },
              ]}
            />
          </View>
        ) : null}
      </View>
    </View>
  );
});

export const stripColumns = StyleSheet.create({
  condition: { width: STRIP_COLUMNS.condition, alignItems: 'flex-end' },
  wind: { width: STRIP_COLUMNS.wind, alignItems: 'center' },
  humidity: { width: STRIP_COLUMNS.humidity, alignItems: 'center' },
  rain: { width: STRIP_COLUMNS.rain, alignItems: 'center' },
});

const useStyles = makeStyles(({ colors, chartColors }) => ({
  row: {
    position: 'absolute',
    width: '100%',
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  temperature: { width: TEMPERATURE_FIGURE_WIDTH, marginRight: 'auto', alignItems: 'flex-end' },
  degrees: { flexShrink: 0, letterSpacing: -0.4 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  humidity: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 1,
    paddingVertical: 6,
    borderRadius: radii.bar,
  },
  track: {
    width: 28,
    height: 5,
    marginTop: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  rain: { height: 5, borderRadius: radii.pill, backgroundColor: chartColors.rain },
  // Hollow as well as white, so that snow does not rest on colour alone.
  snow: { height: 5, borderRadius: radii.pill, borderWidth: 1, borderColor: chartColors.snow },
}));
