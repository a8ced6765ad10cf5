import { overlapOf, type Span } from '../time';
import { bestFirst, hoursWithin, isFresh, lookahead, runsMeeting, windowOf } from './runs';
import type { Run, SiteHours } from './runs';
import type { AlertWindow, RuleSettings } from './schemas';
import { deliveryTimeOf, isWorthTelling, type Addressee } from './timing';

export interface RuleContext extends Omit<Addressee, 'quiet'> {
  rule: RuleSettings;
  forecast: SiteHours | null;
  /** This is the first look at a forecast since the person saved the rule, moments ago. */
  isJustSaved: boolean;
  now: number;
}

/** A night's best window. One that is over by `deliverAt` is lost to quiet hours. */
export interface Candidate {
  window: AlertWindow;
  deliverAt: number;
}

export const addresseeOf = (context: RuleContext): Addressee => ({
  ...context,
  quiet: context.rule,
});

/** Of the runs that are still worth the trip when `usable` starts, the one with most hours in it. */
function bestWindow(
  runs: readonly Run[],
  usable: Span,
  toWindow: (run: Run) => AlertWindow
): AlertWindow | null {
  for (const run of bestFirst(runs, usable)) {
    const window = toWindow(run);
    if (isWorthTelling(window, usable.start)) {
      return window;
    }
  }
  return null;
}

interface Earlier {
  /** These qualified before their alerts were held, so hours that have passed since do not count. */
  waiting: readonly Span[];
  nightsUsed: readonly string[];
}

/** The best qualifying run of each night in the next 48 hours, by night. */
export function candidatesOf(
  context: RuleContext,
  { waiting, nightsUsed }: Earlier = { waiting: [], nightsUsed: [] }
): Map<string, Candidate> {
  const { rule, forecast, siteOffsetAt, isJustSaved, now } = context;
  const candidates = new Map<string, Candidate>();
  if (!rule.enabled || !isFresh(forecast, now)) {
    return candidates;
  }
  const ahead = lookahead(now);
  const qualifies = (run: Run) =>
    hoursWithin(run, ahead) >= rule.minRunHours || waiting.some(span => overlapOf(run, span));
  const runs = runsMeeting(rule, forecast, siteOffsetAt).filter(
    run => !nightsUsed.includes(run.night) && qualifies(run)
  );
  for (const night of new Set(runs.map(run => run.night))) {
    const deliverAt = deliveryTimeOf(night, now, addresseeOf(context), isJustSaved);
    const bestFrom = (start: number) =>
      bestWindow(
        runs.filter(run => run.night === night),
        { start, end: ahead.end },
        run => windowOf(run, rule, forecast, now)
      );
    const window = bestFrom(deliverAt) ?? bestFrom(now);
    if (window) {
      candidates.set(night, { window, deliverAt });
    }
  }
  return candidates;
}
