import { dewOnset } from '../estimates';
import { blendedHours, STALE_AFTER_MS, type ForecastSource } from '../forecast';
import type { ScoredHour } from '../schemas';
import {
  floorToHour,
  HOUR_MS,
  nightDateAt,
  overlapOf,
  runsOf,
  spanOfRun,
  toMs,
  toSpan,
  type OffsetAt,
  type Span,
} from '../time';
import { CAUTIONS, cautionsOf } from '../verdict';
import type { AlertWindow, RuleCriteria } from './schemas';

export const LOOKAHEAD_HOURS = 48;

/** A site's consecutive hours, with the station blended into the current one. */
export interface SiteHours {
  hours: ScoredHour[];
  elevation: number | null;
  fetchedAt: number;
}

export interface Run extends Span {
  night: string;
  hours: [ScoredHour, ...ScoredHour[]];
}

export const siteHoursOf = (source: ForecastSource, now: number): SiteHours => ({
  hours: blendedHours(source, now),
  elevation: source.elevation,
  fetchedAt: toMs(source.fetchedAt),
});

export const isFresh = (forecast: SiteHours | null, now: number): forecast is SiteHours =>
  forecast !== null && now - forecast.fetchedAt <= STALE_AFTER_MS;

/** The hour in progress and the 47 after it. */
export const lookahead = (now: number): Span => ({
  start: floorToHour(now),
  end: floorToHour(now) + LOOKAHEAD_HOURS * HOUR_MS,
});

export function hoursWithin(run: Span, span: Span): number {
  const overlap = overlapOf(run, span);
  return overlap ? (overlap.end - overlap.start) / HOUR_MS : 0;
}

/** Every whole run that meets the criteria. An hour with no score breaks a run. */
export function runsMeeting(
  { minScore, minRunHours }: RuleCriteria,
  hours: readonly ScoredHour[],
  siteOffsetAt: OffsetAt
): Run[] {
  return runsOf(hours, ({ score }) => score !== null && score >= minScore)
    .filter(run => run.length >= minRunHours)
    .map(run => {
      const span = toSpan(spanOfRun(run));
      return { ...span, night: nightDateAt(span.start, siteOffsetAt), hours: run };
    });
}

const peakOf = (run: Run) => Math.max(...run.hours.map(hour => hour.score ?? 0));

/** The run with the most hours in a span; ties go to the higher peak, then the earlier. */
export function bestRun(runs: readonly Run[], span: Span): Run | undefined {
  return [...runs].sort(
    (a, b) => hoursWithin(b, span) - hoursWithin(a, span) || peakOf(b) - peakOf(a)
  )[0];
}

export function windowOf(run: Run, elevation: number | null): AlertWindow {
  const raised = run.hours.flatMap(hour => cautionsOf(hour, elevation));
  return {
    ...spanOfRun(run.hours),
    night: run.night,
    peakScore: peakOf(run),
    cautions: CAUTIONS.filter(caution => raised.includes(caution)),
    dew: dewOnset(run.hours),
  };
}
