import { cellSpan } from '@stargazing/core/forecast';
import type { Night } from '@stargazing/core/schemas';
import { moonCourse, type NightSky } from '@stargazing/core/sky';
import { spanHolds, toMs } from '@stargazing/core/time';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Line, Svg } from '@components/primitives/Svg';
import { useStarredTracks } from '@hooks/targets/useStarredTracks';
import type { SiteView } from '@utils/forecast/siteView';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { CardTitle } from '../Explainer';
import { GridText } from '../grid/GridText';
import { Legend, LegendEntry } from '../Legend';
import {
  CHART_HEIGHT,
  CHART_TICKS,
  chartCells,
  chartShapes,
  LINES,
  MOON_LINE,
  TARGET_LINES,
  yOf,
  type AltitudeLine,
} from './chartShapes';
import { LazyCanvas } from './LazyCanvas';

const AXIS_WIDTH = 30;
const TIME_LABEL_WIDTH = 64;

interface NightChartCardProps {
  view: SiteView;
  night: Night;
  sky: NightSky;
  /** The time of the hour that is open. */
  marked?: string;
  onPick: (start: string) => void;
}

export function NightChartCard({ view, night, sky, marked, onPick }: NightChartCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { format, offsetAt } = view;
  const { tier } = view.forecast;
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);
  const tracks = useStarredTracks(view, night.date);

  const moon = moonCourse(view.site);
  const altitudes: AltitudeLine[] = [
    { ...MOON_LINE, altitudeAt: time => moon.positionAt(time).altitude },
    ...TARGET_LINES.flatMap((look, index) => {
      const track = tracks[index];
      return track ? [{ ...look, label: track.name, altitudeAt: track.altitudeAt }] : [];
    }),
  ];
  const cells = chartCells(night.cells, tier, sky);
  const [first, last] = [cells[0], cells.at(-1)];
  if (!first || !last) {
    return null;
  }
  const span = { start: toMs(first.start), end: cellSpan(last, tier).end };
  const cellWidth = width / cells.length;
  const labelEvery = Math.ceil(TIME_LABEL_WIDTH / cellWidth);
  const highlighted =
    touched ?? cells.findIndex(cell => marked && spanHolds(cellSpan(cell, tier), toMs(marked)));

  const indexUnder = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, Math.min(cells.length - 1, Math.floor(nativeEvent.locationX / cellWidth)));
  const follow = (event: GestureResponderEvent) => setTouched(indexUnder(event));
  function pick(event: GestureResponderEvent) {
    setTouched(null);
    const cell = cells[indexUnder(event)];
    return cell && onPick(cell.start);
  }

  return (
    <Card style={styles.card}>
      <CardTitle title="Through the night" term="darkness" />
      <View style={styles.plot}>
        {CHART_TICKS.map(tick => (
          <GridText
            key={tick}
            aria-hidden
            variant="caption"
            tone="faint"
            style={[styles.tick, { top: yOf(tick) - 8 }]}>
            {tick}
          </GridText>
        ))}
        <View
          accessible
          testID="night-chart"
          role="img"
          aria-label={`Chart of score, cloud and moon altitude, ${format.timeRange(span, offsetAt)}. The grid holds the same figures.`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          onResponderRelease={pick}
          onResponderTerminate={() => setTouched(null)}
          style={styles.canvas}>
          <View style={styles.untouchable}>
            {width > 0 && (
              <LazyCanvas shapes={chartShapes({ cells, tier, span, sky, altitudes, width })} />
            )}
            {highlighted >= 0 && (
              <View style={[styles.marker, { left: highlighted * cellWidth, width: cellWidth }]} />
            )}
          </View>
        </View>
        <View aria-hidden style={styles.times}>
          {cells.map(
            (cell, index) =>
              index % labelEvery === 0 &&
              index * cellWidth + TIME_LABEL_WIDTH / 2 < width + spacing.sm && (
                <GridText
                  key={cell.start}
                  variant="caption"
                  tone="faint"
                  align="center"
                  style={[styles.time, { left: index * cellWidth }]}>
                  {format.time(cell.start, offsetAt)}
                </GridText>
              )
          )}
        </View>
      </View>
      {cells.some(cell => cell.score === null) && (
        <Text tone="faint">Where the lines stop, there is no cloud forecast.</Text>
      )}
      <Legend>
        {[...Object.values(LINES), ...altitudes].map(({ label, colour, width: stroke, dash }) => (
          <LegendEntry
            key={label}
            label={label}
            mark={
              <Svg width={24} height={6}>
                <Line
                  x1={1}
                  x2={23}
                  y1={3}
                  y2={3}
                  stroke={colors[colour]}
                  strokeWidth={stroke}
                  strokeLinecap="round"
                  strokeDasharray={dash ?? undefined}
                />
              </Svg>
            }
          />
        ))}
        <LegendEntry mark={<View style={styles.twilight} />} label="Twilight" />
      </Legend>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, chartColors }) => ({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  plot: { paddingLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0 },
  canvas: { height: CHART_HEIGHT, overflow: 'hidden', borderRadius: radii.bar },
  untouchable: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    height: CHART_HEIGHT,
    borderWidth: 1,
    borderColor: colors.textSoft,
    borderRadius: radii.bar,
    backgroundColor: tint(colors.textStrong, 0.1),
  },
  times: { height: 22 },
  time: {
    position: 'absolute',
    top: spacing.xs,
    width: TIME_LABEL_WIDTH + spacing.lg,
    marginLeft: -(TIME_LABEL_WIDTH + spacing.lg) / 2,
  },
  twilight: { width: 10, height: 10, borderRadius: 2, backgroundColor: chartColors.twilight.civil },
}));
