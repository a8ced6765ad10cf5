import { cellCautions, cellSpan } from '@stargazing/core/forecast';
import type { Caution, Cell } from '@stargazing/core/schemas';
import { isDark, scoreBand } from '@stargazing/core/scoring';
import { spanHolds } from '@stargazing/core/time';
import type { SiteView } from './siteView';

/** `doubtful` is a good score with a caution. Only `good` is drawn at full strength. */
export type CellLook =
  'good' | 'doubtful' | 'fair' | 'poor' | 'past' | 'twilight' | 'day' | 'missing';

export interface CellState {
  look: CellLook;
  isPast: boolean;
  isCurrent: boolean;
  isMoonlit: boolean;
  cautions: readonly Caution[];
}

// A thinner Moon costs an hour under 3 points.
const MOONLIT_FROM_PERCENT = 5;

function lookOf({ score, hour }: Cell, isPast: boolean, hasCaution: boolean): CellLook {
  if (!isDark(hour)) {
    return hour.darkness === 'day' ? 'day' : 'twilight';
  }
  if (score === null) {
    return 'missing';
  }
  if (isPast) {
    return 'past';
  }
  const band = scoreBand(score);
  return band === 'good' && hasCaution ? 'doubtful' : band;
}

/** How the grid shows a cell. */
export function cellStateOf(cell: Cell, { forecast, now }: SiteView): CellState {
  const { hour, score } = cell;
  const span = cellSpan(cell, forecast.tier);
  const isPast = span.end <= now;
  // An hour's poor score is warning enough. A block's may hide one good hour.
  const needsCautions = isDark(hour) && !isPast && (cell.block || scoreBand(score ?? 0) !== 'poor');
  const cautions = needsCautions ? cellCautions(cell, forecast.elevation) : [];
  return {
    look: lookOf(cell, isPast, cautions.length > 0),
    isPast,
    isCurrent: spanHolds(span, now),
    isMoonlit: isDark(hour) && hour.moonAlt > 0 && hour.moonIllum >= MOONLIT_FROM_PERCENT,
    cautions,
  };
}
