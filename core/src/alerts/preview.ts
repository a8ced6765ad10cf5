import type { Coordinates, ScoredHour } from '../schemas';
import { darknessOf, scoreOf } from '../scoring';
import { DARKNESS_SEARCH_MS, skyAt } from '../sky';
import { HOUR_MS, nightDateAt, spanHolds, toIso, toMs, type Span } from '../time';
import { candidatesOf, decide, type RuleContext } from './decision';
import { isFresh, lookahead } from './runs';
import type { Obstacle, RuleCatch, RuleCriteria, RulePreview } from './schemas';

/** What an hour would score under a cloudless, calm and dry sky. */
function ceilingAt(site: Coordinates, time: number, withMoon = true): number {
  const { sunAlt, moonAlt, moonIllum } = skyAt(site, time);
  const air = { cloudTotal: 0, windSpeed: 0, temp: null, dewPoint: null };
  const sky = { darkness: darknessOf(sunAlt), moonAlt, moonIllum: withMoon ? moonIllum : 0 };
  return scoreOf({ ...air, ...sky }) ?? 0;
}

function firstRunStart(
  { minScore, minRunHours }: RuleCriteria,
  span: Span,
  scoreAt: (time: number) => number
): number | null {
  let start = span.start;
  for (let end = start + HOUR_MS; end <= span.end; end += HOUR_MS) {
    if (scoreAt(end - HOUR_MS) < minScore) {
      start = end;
    } else if (end - start >= minRunHours * HOUR_MS) {
      return start;
    }
  }
  return null;
}

/** The highest minimum score that some run of this length still meets. */
function reachableScore(hours: readonly ScoredHour[], length: number): number {
  const scores = hours.map(hour => hour.score ?? 0);
  const floors = scores
    .slice(length - 1)
    .map((_, at) => Math.min(...scores.slice(at, at + length)));
  return Math.max(0, ...floors);
}

function obstacleOf(context: RuleContext, site: Coordinates): Obstacle {
  const { rule, forecast, siteOffsetAt, now } = context;
  const ahead = lookahead(now);
  const searched = { start: ahead.start, end: ahead.end + DARKNESS_SEARCH_MS };
  const opening = firstRunStart(rule, searched, time => ceilingAt(site, time));

  if (opening === null || opening + rule.minRunHours * HOUR_MS > ahead.end) {
    const isDarkEnough = firstRunStart(rule, ahead, time => ceilingAt(site, time, false)) !== null;
    let ceiling = 0;
    for (let time = ahead.start; time < ahead.end; time += HOUR_MS) {
      ceiling = Math.max(ceiling, ceilingAt(site, time));
    }
    const until = opening === null ? null : nightDateAt(opening, siteOffsetAt);
    return { cause: isDarkEnough ? 'moon' : 'darkness', ceiling, until };
  }
  if (!isFresh(forecast, now)) {
    return { cause: 'no-forecast' };
  }
  const hours = forecast.hours.filter(hour => spanHolds(ahead, toMs(hour.time)));
  return { cause: 'weather', reachable: reachableScore(hours, rule.minRunHours) };
}

/** What a rule would do with the next 48 hours if it were on, or why it would do nothing. */
export function previewRule(
  given: RuleContext,
  site: Coordinates,
  nightsSent: readonly string[]
): RulePreview {
  const context = { ...given, rule: { ...given.rule, enabled: true } };
  const catches = [...candidatesOf(context).values()].map((candidate): RuleCatch => {
    const { window, outlastsQuiet } = candidate;
    const decision = decide(context, candidate);
    if (nightsSent.includes(window.night)) {
      return { ...window, fate: 'already-sent', heldUntil: null };
    }
    return outlastsQuiet && decision.action === 'hold'
      ? { ...window, fate: 'hold', heldUntil: toIso(decision.until) }
      : { ...window, fate: outlastsQuiet ? 'send' : 'quiet', heldUntil: null };
  });
  return { catches, obstacle: catches.length > 0 ? null : obstacleOf(context, site) };
}
