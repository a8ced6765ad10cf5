import { cellSpan, weatherOf } from '@stargazing/core/forecast';
import type { Cell, CloudLevel, Tier } from '@stargazing/core/schemas';
import { HOUR_MS, overlapOf, type Span } from '@stargazing/core/time';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { DeviceSky } from '@utils/forecast/siteView';
import type { ColorName, Theme } from '@theme';

export const CHART_HEIGHT = 156;
export const CHART_TICKS = [0, 50, 100];

const INSET = 4;
const MOON_SAMPLES = 48;

type SkyStage = keyof Theme['chartColors']['twilight'];

/** Everything that the canvas draws, as plain rectangles and SVG path strings. */
export interface ChartShapes {
  width: number;
  bands: { x: number; width: number; stage: SkyStage }[];
  grid: string;
  clouds: Record<CloudLevel, string>;
  moon: string;
  score: string;
  scoreFill: string;
}

export const yOf = (percent: number): number =>
  CHART_HEIGHT - INSET - (percent / 100) * (CHART_HEIGHT - 2 * INSET);

/** The cells from just before sunset to just after sunrise; all of them when the sun stays up. */
export function chartCells(cells: Cell[], tier: Tier, { stages }: DeviceSky): Cell[] {
  const shown = stages.civil && {
    start: stages.civil.start - HOUR_MS,
    end: stages.civil.end + HOUR_MS,
  };
  return shown ? cells.filter(cell => overlapOf(cellSpan(cell, tier), shown)) : cells;
}

export function chartShapes(
  cells: Cell[],
  tier: Tier,
  span: Span,
  sky: DeviceSky,
  width: number
): ChartShapes {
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

  // A block's score speaks only for its dark part.
  const scores = cells.map((cell): Point => {
    const whole = cellSpan(cell, tier);
    const dark = cell.score && sky.stages.nautical && overlapOf(whole, sky.stages.nautical);
    return [middleX(dark || whole), cell.score];
  });

  const moon = Array.from({ length: MOON_SAMPLES + 1 }, (_, step): Point => {
    const time = span.start + ((span.end - span.start) * step) / MOON_SAMPLES;
    const { altitude } = sky.targets.moon.positionAt(time);
    return [xOf(time), altitude > 0 ? altitude : null];
  });

  const stages = [['day', span], ...Object.entries(sky.stages)] as [SkyStage, Span | null][];
  const bands = stages.flatMap(([stage, stageSpan]) => {
    const shown = stageSpan && overlapOf(stageSpan, span);
    return shown ? [{ x: xOf(shown.start), width: xOf(shown.end) - xOf(shown.start), stage }] : [];
  });

  return {
    width,
    bands,
    grid: CHART_TICKS.map(tick => `M0 ${yOf(tick)}H${width}`).join(''),
    clouds: {
      low: cloudLine('cloudLow'),
      mid: cloudLine('cloudMid'),
      high: cloudLine('cloudHigh'),
    },
    moon: curve(moon) ?? '',
    score: curve(scores) ?? '',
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
export const LINES: Record<'score' | CloudLevel | 'moon', LineLook> = {
  score: { label: 'Score', colour: 'good', width: 2.5, dash: null },
  low: { label: 'Low cloud', colour: 'lowCloud', width: 1.25, dash: null },
  mid: { label: 'Mid cloud', colour: 'midCloud', width: 1.5, dash: [7, 3] },
  high: { label: 'High cloud', colour: 'highCloud', width: 1.5, dash: [3, 3] },
  moon: { label: 'Moon altitude, °', colour: 'moon', width: 2.5, dash: [0.1, 5] },
};
