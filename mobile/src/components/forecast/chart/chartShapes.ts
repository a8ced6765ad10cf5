import { cellSpan, weatherOf } from '@stargazing/core/forecast';
import type { Cell, CloudLevel, Tier } from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import type { NightSky } from '@stargazing/core/sky';
import { HOUR_MS, overlapOf, type Span } from '@stargazing/core/time';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { ColorName, Theme } from '@theme';

export const CHART_HEIGHT = 132;
export const CHART_TICKS = [0, 50, 100];

const INSET = 4;
const ALTITUDE_SAMPLES = 48;

type SkyStage = keyof Theme['chartColors']['twilight'];

/** Everything that the canvas draws, as plain rectangles and SVG path strings. */
export interface ChartShapes {
  width: number;
  bands: { x: number; width: number; stage: SkyStage }[];
  grid: string;
  /** In the order in which they are drawn. */
  lines: (LineLook & { path: string })[];
  scoreFill: string;
}

export const yOf = (percent: number): number =>
  CHART_HEIGHT - INSET - (percent / 100) * (CHART_HEIGHT - 2 * INSET);

/** The cells from just before sunset to just after sunrise; all of them when the sun stays up. */
export function chartCells(cells: Cell[], tier: Tier, { stages }: NightSky): Cell[] {
  const shown = stages.civil && {
    start: stages.civil.start - HOUR_MS,
    end: stages.civil.end + HOUR_MS,
  };
  return shown ? cells.filter(cell => overlapOf(cellSpan(cell, tier), shown)) : cells;
}

/** The height of the Moon or of a starred target through the night. */
export type AltitudeLine = LineLook & { altitudeAt: (time: number) => number };

interface ChartInputs {
  cells: Cell[];
  tier: Tier;
  span: Span;
  sky: NightSky;
  altitudes: AltitudeLine[];
  width: number;
}

export function chartShapes({
  cells,
  tier,
  span,
  sky,
  altitudes,
  width,
}: ChartInputs): ChartShapes {
  const xOf = (time: number) => ((time - span.start) / (span.end - span.start)) * width;
  type Point = [x: number, value: number | null];
  const hasValue = ([, value]: Point) => value !== null;
  const pointX = ([x]: Point) => x;
  const pointY = ([, value]: Point) => yOf(value ?? 0);
  const curve = line(pointX, pointY).defined(hasValue).curve(curveMonotoneX);
  const fill = area(pointX, yOf(0), pointY).defined(hasValue).curve(curveMonotoneX);

  const middleX = ({ start, end }: Span) => xOf((start + end) / 2);
  const cloudLine = (field: 'cloudLow' | 'cloudMid' | 'cloudHigh') =>
    curve(cells.map(cell => [middleX(cellSpan(cell, tier)), weatherOf(cell)[field]])) ?? '';

  // A score speaks only for its cell's dark part, and is 0 until dusk and from dawn.
  const dark = sky.stages.nautical && overlapOf(sky.stages.nautical, span);
  const darkScores = cells.flatMap((cell): Point[] => {
    const part = dark && isDark(cell.hour) && overlapOf(cellSpan(cell, tier), dark);
    return part ? [[middleX(part), cell.score]] : [];
  });
  const lightBefore: Point[] =
    dark && dark.start > span.start
      ? [
          [0, 0],
          [xOf(dark.start), 0],
        ]
      : [];
  const lightAfter: Point[] =
    dark && dark.end < span.end
      ? [
          [xOf(dark.end), 0],
          [width, 0],
        ]
      : [];
  const scores: Point[] = dark
    ? [...lightBefore, ...darkScores, ...lightAfter]
    : [
        [0, 0],
        [width, 0],
      ];

  function altitudeLine(altitudeAt: (time: number) => number) {
    const points = Array.from({ length: ALTITUDE_SAMPLES + 1 }, (_, step): Point => {
      const time = span.start + ((span.end - span.start) * step) / ALTITUDE_SAMPLES;
      const altitude = altitudeAt(time);
      return [xOf(time), altitude > 0 ? altitude : null];
    });
    return curve(points) ?? '';
  }

  const stages = [['day', span], ...Object.entries(sky.stages)] as [SkyStage, Span | null][];
  const bands = stages.flatMap(([stage, stageSpan]) => {
    const shown = stageSpan && overlapOf(stageSpan, span);
    return shown ? [{ x: xOf(shown.start), width: xOf(shown.end) - xOf(shown.start), stage }] : [];
  });

  return {
    width,
    bands,
    grid: CHART_TICKS.map(tick => `M0 ${yOf(tick)}H${width}`).join(''),
    lines: [
      ...altitudes.map(({ altitudeAt, ...look }) => ({ ...look, path: altitudeLine(altitudeAt) })),
      { ...LINES.high, path: cloudLine('cloudHigh') },
      { ...LINES.mid, path: cloudLine('cloudMid') },
      { ...LINES.low, path: cloudLine('cloudLow') },
      { ...LINES.score, path: curve(scores) ?? '' },
    ],
    scoreFill: fill(scores) ?? '',
  };
}

export interface LineLook {
  label: string;
  colour: ColorName;
  width: number;
  dash: number[] | null;
}

/** Dashes tell the lines apart without colour. */
export const LINES: Record<'score' | CloudLevel, LineLook> = {
  score: { label: 'Score', colour: 'good', width: 2.5, dash: null },
  low: { label: 'Low cloud', colour: 'lowCloud', width: 1.25, dash: null },
  mid: { label: 'Mid cloud', colour: 'midCloud', width: 1.5, dash: [7, 3] },
  high: { label: 'High cloud', colour: 'highCloud', width: 1.5, dash: [3, 3] },
};

export const MOON_LINE: LineLook = {
  label: 'Moon altitude, °',
  colour: 'moon',
  width: 2.5,
  dash: [0.1, 5],
};

export const TARGET_LINES: Omit<LineLook, 'label'>[] = [
  { colour: 'sun', width: 2, dash: [12, 5] },
  { colour: 'fair', width: 2, dash: [9, 4, 0.1, 4] },
  { colour: 'poor', width: 2, dash: [6, 4, 0.1, 4, 0.1, 4] },
];
