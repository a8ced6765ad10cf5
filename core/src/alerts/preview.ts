import type { Coordinates, ScoredHour } from '../schemas';
import { darknessOf, scoreOf } from '../scoring';
import { DARKNESS_SEARCH_MS, skyAt } from '../sky';
import { HOUR_MS, nightDateAt, spanHolds, toIso, toMs, type Span } from '../time';
import { candidatesOf, type RuleContext } from './candidates';
import { hoursScoredBy, isFresh, lookahead } from './runs';
import type { Obstacle, RuleCatch, RuleCriteria, RulePreview } from './schemas';
import { isWorthTelling } from './timing';

/** What an hour would score under a cloudless, calm and dry sky. */
function ceilingAt(site: Coordinates, time: number, withMoon: boolean): number {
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

function obstacleOf(context: RuleContext): Obstacle {
  const { rule, forecast, site, siteOffsetAt, now } = context;
  const ahead = lookahead(now);
  const searched = { start: ahead.start, end: ahead.end + DARKNESS_SEARCH_MS };
  const bestScoreAt = (time: number) => ceilingAt(site, time, !rule.ignoreMoon);
  const opening = firstRunStart(rule, searched, bestScoreAt);

  if (opening === null || opening + rule.minRunHours * HOUR_MS > ahead.end) {
    const isDarkEnough = firstRunStart(rule, ahead, time => ceilingAt(site, time, false)) !== null;
    let ceiling = 0;
    for (let time = ahead.start; time < ahead.end; time += HOUR_MS) {
      ceiling = Math.max(ceiling, bestScoreAt(time));
    }
    const until = opening === null ? null : nightDateAt(opening, siteOffsetAt);
    return { cause: isDarkEnough ? 'moon' : 'darkness', ceiling, until };
  }
  if (!isFresh(forecast, now)) {
    return { cause: 'no-forecast' };
  }
  const hours = hoursScoredBy(rule, forecast).filter(hour => spanHolds(ahead, toMs(hour.time)));
  return { cause: 'weather', reachable: reachableScore(hours, rule.minRunHours) };
}

/** What a rule would do with the next 48 hours if it were saved now, or why it would do nothing. */
export function previewRule(given: RuleContext, nightsSent: readonly string[]): RulePreview {
  const context = { ...given, rule: { ...given.rule, enabled: true } };
  const catches = [...candidatesOf(context).values()].map((candidate): RuleCatch => {
    const { window, deliverAt } = candidate;
    if (nightsSent.includes(window.night)) {
      return { ...window, fate: 'already-sent', heldUntil: null };
    }
    if (!isWorthTelling(window, deliverAt)) {
      return { ...window, fate: 'quiet', heldUntil: null };
    }
    return deliverAt > context.now
      ? { ...window, fate: 'hold', heldUntil: toIso(deliverAt) }
      : { ...window, fate: 'send', heldUntil: null };
  });
  return { catches, obstacle: catches.length > 0 ? null : obstacleOf(context) };
}
