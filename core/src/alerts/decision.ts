import { STALE_AFTER_MS } from '../forecast';
import { ceilToHour, HOUR_MS, overlapOf, type OffsetAt, type Span } from '../time';
import { quietUntil } from './quietHours';
import {
  bestRun,
  hoursWithin,
  isFresh,
  lookahead,
  runsMeeting,
  windowOf,
  type Run,
  type SiteHours,
} from './runs';
import type { AlertWindow, RuleCriteria, RuleSettings } from './schemas';

export interface RuleContext {
  rule: RuleSettings;
  forecast: SiteHours | null;
  siteOffsetAt: OffsetAt;
  personOffsetAt: OffsetAt;
  now: number;
}

export interface Candidate {
  window: AlertWindow;
  /** False when less than a full minimum run is left once quiet hours have ended. */
  outlastsQuiet: boolean;
}

/** What to do about a night that has had no alert yet. */
export type Decision =
  | { action: 'send'; window: AlertWindow }
  | { action: 'hold'; until: number; candidate: Candidate | null }
  | { action: 'expire'; candidate: Candidate | null };

/** The best qualifying run of each night in the next 48 hours, by night. */
export function candidatesOf(context: RuleContext): Map<string, Candidate> {
  const { rule, forecast, siteOffsetAt, personOffsetAt, now } = context;
  const candidates = new Map<string, Candidate>();
  if (!rule.enabled || !isFresh(forecast, now)) {
    return candidates;
  }
  const ahead = lookahead(now);
  const quietEnd =
    quietUntil(rule, now, personOffsetAt) ?? quietUntil(rule, ahead.start, personOffsetAt);
  const usable = { start: ceilToHour(quietEnd ?? ahead.start), end: ahead.end };
  const fills = (span: Span) => (run: Run) => hoursWithin(run, span) >= rule.minRunHours;

  const runs = runsMeeting(rule, forecast.hours, siteOffsetAt).filter(fills(ahead));
  for (const night of new Set(runs.map(run => run.night))) {
    const ofNight = runs.filter(run => run.night === night);
    const usableRun = bestRun(ofNight.filter(fills(usable)), usable);
    const run = usableRun ?? bestRun(ofNight, ahead);
    if (run) {
      const window = windowOf(run, forecast.elevation);
      candidates.set(night, { window, outlastsQuiet: run === usableRun });
    }
  }
  return candidates;
}

export function decide(context: RuleContext, candidate: Candidate | null): Decision {
  const { rule, now, personOffsetAt } = context;
  const until = rule.enabled ? quietUntil(rule, now, personOffsetAt) : null;
  if (until !== null) {
    return { action: 'hold', until, candidate };
  }
  return candidate?.outlastsQuiet
    ? { action: 'send', window: candidate.window }
    : { action: 'expire', candidate };
}

/**
 * How an announced window has fared, by the criteria that raised it: editing the rule does not
 * change the weather. `latestWindow` is its present shape, or else the night's best other run.
 */
export function followUp(
  announced: Span & RuleCriteria & { night: string },
  forecast: SiteHours,
  { siteOffsetAt, now }: RuleContext
): { holds: boolean; latestWindow: AlertWindow | null } {
  const runs = runsMeeting(announced, forecast.hours, siteOffsetAt);
  const same = runs.filter(run => overlapOf(run, announced));
  const ahead = { start: lookahead(now).start, end: Infinity };
  const open = (run: Run) => run.end > now;
  const others = runs.filter(run => run.night === announced.night && open(run));
  const run = bestRun(same.filter(open), ahead) ?? bestRun(others, ahead);
  return { holds: same.length > 0, latestWindow: run ? windowOf(run, forecast.elevation) : null };
}

/** When to evaluate the rule again if no new forecast comes before then. */
export function nextCheckAt({ rule, forecast, personOffsetAt, now }: RuleContext): number {
  return Math.min(
    lookahead(now).start + HOUR_MS,
    quietUntil(rule, now, personOffsetAt) ?? Infinity,
    isFresh(forecast, now) ? forecast.fetchedAt + STALE_AFTER_MS + 1 : Infinity
  );
}
