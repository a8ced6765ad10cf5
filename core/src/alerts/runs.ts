import { dewOnset } from '../estimates';
import { blendedHours, STALE_AFTER_MS, type ForecastSource } from '../forecast';
import type { ScoredHour } from '../schemas';
import { scoreOf } from '../scoring';
import {
  floorToHour,
  HOUR_MS,
  hoursOfSpan,
  nightDateAt,
  overlapOf,
  runsOf,
  spanOfRun,
  toMs,
  toSpan,
  type OffsetAt,
  type Span,
} from '../time';
import { CAUTIONS, exactSpanOf, judgeHour } from '../verdict';
import type { AlertWindow, RuleCriteria } from './schemas';

export const LOOKAHEAD_HOURS = 48;

/** A site's consecutive hours, with the station blended into the current one. */
export interface SiteHours {
  source: ForecastSource;
  hours: ScoredHour[];
  fetchedAt: number;
}

export interface Run extends Span {
  night: string;
  hours: [ScoredHour, ...ScoredHour[]];
}

export const siteHoursOf = (source: ForecastSource, now: number): SiteHours => ({
  source,
  hours: blendedHours(source, now),
  fetchedAt: toMs(source.fetchedAt),
});

export const isFresh = (forecast: SiteHours | null, now: number): forecast is SiteHours =>
  forecast !== null && now - forecast.fetchedAt <= STALE_AFTER_MS;

/** The hour in progress and the 47 after it. */
export const lookahead = (now: number): Span => ({
  start: floorToHour(now),
  end: floorToHour(now) + LOOKAHEAD_HOURS * HOUR_MS,
});

export const hoursWithin = (run: Span, span: Span): number => hoursOfSpan(overlapOf(run, span));

/** The hours as a rule scores them. */
export function hoursScoredBy({ ignoreMoon }: RuleCriteria, { hours }: SiteHours): ScoredHour[] {
  if (!ignoreMoon) {
    return hours;
  }
  return hours.map(hour => {
    const moonless = { ...hour, moonIllum: 0 };
    return hour.moonAlt > 0 ? { ...moonless, score: scoreOf(moonless) } : hour;
  });
}

/** Every whole run that meets the criteria. An hour with no score breaks a run. */
export function runsMeeting(
  criteria: RuleCriteria,
  forecast: SiteHours,
  siteOffsetAt: OffsetAt
): Run[] {
  const { minScore, minRunHours } = criteria;
  const hours = hoursScoredBy(criteria, forecast);
  return runsOf(hours, ({ score }) => score !== null && score >= minScore)
    .filter(run => run.length >= minRunHours)
    .map(run => {
      const span = toSpan(spanOfRun(run));
      return { ...span, night: nightDateAt(span.start, siteOffsetAt), hours: run };
    });
}

const peakOf = (run: Run) => Math.max(...run.hours.map(hour => hour.score ?? 0));

/** Most hours in the span first; ties go to the higher peak, then the earlier. */
export function bestFirst(runs: readonly Run[], span: Span): Run[] {
  return [...runs].sort(
    (a, b) => hoursWithin(b, span) - hoursWithin(a, span) || peakOf(b) - peakOf(a)
  );
}

/** A run as people are told of it, in the terms that the Forecast screen uses for the same night. */
export function windowOf(
  run: Run,
  criteria: RuleCriteria,
  forecast: SiteHours,
  now: number
): AlertWindow {
  const { source } = forecast;
  const ahead = run.hours
    .map(hour => judgeHour(hour, source.elevation))
    .filter(hour => hour.end > now);
  const hours = hoursScoredBy(criteria, forecast);
  return {
    ...spanOfRun(run.hours),
    night: run.night,
    peakScore: peakOf(run),
    cautions: CAUTIONS.filter(caution => ahead.some(hour => hour.cautions.includes(caution))),
    dew: dewOnset(run.hours),
    exact: exactSpanOf(source.site, hours, run.hours, criteria.minScore),
    ignoresMoon: criteria.ignoreMoon && run.hours.some(hour => hour.moonAlt > 0),
    isRainLikely: ahead.some(hour => hour.ruledOutBy === 'rain'),
    isBelowRule: false,
  };
}
