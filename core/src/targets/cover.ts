import { cellSpan, weatherOf } from '../forecast';
import type { Cell, Hour, Night, Tier } from '../schemas';
import { FAIR_SCORE } from '../scoring';
import { HOUR_MS, overlapOf, spanHolds, toMs, toSpan, type Span } from '../time';
import { isClearHour, isWeatherInTheWay, judgeHour, RAIN_CAUTION_PERCENT } from '../verdict';

/** What the weather leaves of the sky. Only the Moon and planets show through a veil. */
export type Cover = 'clear' | 'broken' | 'veiled' | 'closed' | 'unknown';

/** The weather through a span of time, as far as looking at things goes. */
export interface SkyWeather {
  coverAt(time: number): Cover;
  /** The forecast hour that best stands for a moment: on the free tier, its block's best. */
  hourAt(time: number): Hour | null;
  /** Moments at which the cover may change, besides whole hours. */
  changes: number[];
  /** Whether a night has a window, or an hour a fair score. */
  isPromising: boolean;
}

export const UNKNOWN_WEATHER: SkyWeather = {
  coverAt: () => 'unknown',
  hourAt: () => null,
  changes: [],
  isPromising: false,
};

const MOST_CLOUD_WITH_GAPS = 50;
const MOST_CLOUD_UNDER_A_VEIL = 20;
const MOST_HIGH_CLOUD_IN_A_VEIL = 90;

type Clouds = Pick<Hour, 'cloudTotal' | 'cloudLow' | 'cloudMid' | 'cloudHigh' | 'precipProb'>;

/** For a time that is not clear. */
function coverOf({ cloudTotal, cloudLow, cloudMid, cloudHigh, precipProb }: Clouds): Cover {
  if (cloudTotal === null) {
    return 'unknown';
  }
  if ((precipProb ?? 0) >= RAIN_CAUTION_PERCENT) {
    return 'closed';
  }
  const thickCloud = (cloudLow ?? cloudTotal) + (cloudMid ?? cloudTotal);
  const isVeil =
    thickCloud <= MOST_CLOUD_UNDER_A_VEIL && (cloudHigh ?? 100) <= MOST_HIGH_CLOUD_IN_A_VEIL;
  return cloudTotal <= MOST_CLOUD_WITH_GAPS ? 'broken' : isVeil ? 'veiled' : 'closed';
}

export function hourWeather(hour: Hour, elevation: number | null): SkyWeather {
  const judged = judgeHour(hour, elevation);
  const otherwise = isWeatherInTheWay(judged) ? 'closed' : coverOf(judged.trusted);
  const cover = isClearHour(judged) ? 'clear' : otherwise;
  return {
    coverAt: () => cover,
    hourAt: () => hour,
    changes: [],
    isPromising: (judged.score ?? 0) >= FAIR_SCORE,
  };
}

/** A copy saved by the first release has no clear spans: only the hours that it holds count. */
const clearHoursOf = (cells: Cell[], elevation: number | null): Span[] =>
  cells
    .filter(({ hour }) => isClearHour(judgeHour(hour, elevation)))
    .map(({ hour }) => ({ start: toMs(hour.time), end: toMs(hour.time) + HOUR_MS }));

/** Clear time is the verdict's own, so it is exact on both tiers. The rest goes by the cells. */
export function nightWeather(night: Night, tier: Tier, elevation: number | null): SkyWeather {
  const clear = night.clear?.map(toSpan) ?? clearHoursOf(night.cells, elevation);
  const window = night.window && toSpan(night.window);

  const cells = night.cells.map(cell => ({ cell, span: cellSpan(cell, tier) }));
  const cellAt = (time: number) => cells.find(({ span }) => spanHolds(span, time));

  function coverOfCell(cell: Cell, span: Span): Cover {
    const judged = judgeHour(cell.hour, elevation);
    if (isWeatherInTheWay(judged)) {
      return 'closed';
    }
    if (!cell.block) {
      return coverOf(judged.trusted);
    }
    // Clear hours pull a block's average down, so its other hours are cloudier than it says.
    const means = weatherOf(cell);
    const hasClearPart = clear.some(part => overlapOf(part, span));
    const cover = coverOf(means);
    // An average says nothing of the hours that were missing from it.
    if (night.hasGaps && cover !== 'closed') {
      return 'unknown';
    }
    return hasClearPart && (means.cloudTotal ?? 0) > MOST_CLOUD_WITH_GAPS / 3 ? 'closed' : cover;
  }

  return {
    coverAt(time) {
      if (clear.some(span => spanHolds(span, time))) {
        return 'clear';
      }
      if (window && spanHolds(window, time)) {
        return 'broken';
      }
      const found = cellAt(time);
      return found ? coverOfCell(found.cell, found.span) : 'unknown';
    },
    isPromising: window !== null,
    hourAt: time => cellAt(time)?.cell.hour ?? null,
    changes: [...clear, ...(window ? [window] : [])].flatMap(({ start, end }) => [start, end]),
  };
}
