import { HOUR_MS, MINUTE_MS, overlapOf, spanHolds, toIso, toMs, type Span } from '../time';
import { addresseeOf, type RuleContext } from './candidates';
import type { AlertRecord, Deliveries } from './record';
import { bestFirst, isFresh, lookahead, runsMeeting, windowOf } from './runs';
import type { Run, SiteHours } from './runs';
import type { AlertWindow, RuleCriteria } from './schemas';
import { deliveryTimeOf, isWorthTelling, shownSpanOf } from './timing';

/** A night stands while a run of the rule's length comes within this many points of its minimum. */
export const CALL_OFF_MARGIN = 15;
export const REMINDER_LEAD_MS = 2 * HOUR_MS;

// A reminder any sooner after its alert would only repeat it.
const MIN_REMINDER_GAP_MS = 30 * MINUTE_MS;

/** When to remind someone of a window that they heard of at `toldAt`, if there is room for it. */
export function reminderTimeOf(
  window: AlertWindow,
  toldAt: number,
  context: RuleContext
): number | null {
  const { start } = shownSpanOf(window);
  const wanted = start - REMINDER_LEAD_MS;
  if (!context.rule.remind || wanted - toldAt < MIN_REMINDER_GAP_MS) {
    return null;
  }
  const time = deliveryTimeOf(window.night, Math.max(wanted, context.now), addresseeOf(context));
  return time <= start ? time : null;
}

const withMargin = (criteria: RuleCriteria): RuleCriteria => ({
  ...criteria,
  minScore: criteria.minScore - CALL_OFF_MARGIN,
});

/** The announced run as it now stands, or else the night's best other one. */
function latestWindowOf(
  announced: AlertRecord,
  criteria: RuleCriteria,
  forecast: SiteHours,
  { siteOffsetAt, now }: RuleContext
): AlertWindow | null {
  const open = runsMeeting(criteria, forecast, siteOffsetAt).filter(run => run.end > now);
  const ahead = { start: lookahead(now).start, end: Infinity };
  const best = (test: (run: Run) => unknown) => bestFirst(open.filter(test), ahead)[0];
  const run =
    best(each => overlapOf(each, announced)) ?? best(each => each.night === announced.night);
  return run ? windowOf(run, criteria, forecast, now) : null;
}

function dippedWindowOf(record: AlertRecord, forecast: SiteHours, context: RuleContext) {
  const window = latestWindowOf(record, withMargin(record), forecast, context);
  return window && { ...window, isBelowRule: true };
}

/** Whether a run still lies where it was announced. Editing the rule does not change the weather. */
export const isAsAnnounced = (
  announced: Span,
  criteria: RuleCriteria,
  forecast: SiteHours,
  { siteOffsetAt }: RuleContext
): boolean => runsMeeting(criteria, forecast, siteOffsetAt).some(run => overlapOf(run, announced));

function windowOfRecord({ start, end, night, peakScore, exact }: AlertRecord): AlertWindow {
  const details = {
    cautions: [],
    dew: null,
    ignoresMoon: false,
    isRainLikely: false,
    isBelowRule: false,
  };
  return {
    ...details,
    start: toIso(start),
    end: toIso(end),
    night,
    peakScore,
    exact,
  };
}

/**
 * The window that someone would set out for, on a night with no run left. Null when it simply came
 * and went, or when the forecast has gaps: missing data is not cloud.
 */
function spoiledWindowOf(
  record: AlertRecord,
  forecast: SiteHours,
  context: RuleContext
): AlertWindow | null {
  const { now } = context;
  const expected =
    record.end > now ? windowOfRecord(record) : (record.latestWindow ?? record.spoiledWindow);
  if (!expected || toMs(expected.end) <= now) {
    return null;
  }
  const remaining = { start: lookahead(now).start, end: toMs(expected.end) };
  const hasGaps = forecast.hours.some(
    hour => hour.score === null && spanHolds(remaining, toMs(hour.time))
  );
  const hasCome = isAsAnnounced(record, withMargin(record), forecast, context);
  const isCutShort = record.end - now > record.minRunHours * HOUR_MS;
  return hasGaps || (hasCome && !isCutShort) ? null : expected;
}

function callOffTimeOf(spoiled: AlertWindow, context: RuleContext): number | null {
  const time = deliveryTimeOf(spoiled.night, context.now, addresseeOf(context));
  return isWorthTelling(spoiled, time) ? time : null;
}

/** Brings a sent alert up to date, and plans the notices that may follow it. */
export function reviewSent(
  record: AlertRecord,
  { wasTold, wasReminded, wasCalledOff }: Deliveries,
  context: RuleContext
): AlertRecord {
  const { rule, forecast, now } = context;
  const silent = { ...record, latestWindow: null, reminderDueAt: null, callOffDueAt: null };
  if (!isFresh(forecast, now)) {
    return silent;
  }
  const stillExpected =
    record.end > now ? isAsAnnounced(record, record, forecast, context) : record.stillExpected;
  if (!rule.enabled) {
    return { ...silent, stillExpected, spoiledWindow: null };
  }
  const latestWindow =
    latestWindowOf(record, record, forecast, context) ?? dippedWindowOf(record, forecast, context);
  if (latestWindow) {
    const toldAt = record.sentAt ?? now;
    // Once called off, a night must meet the rule in full to be worth a reminder.
    const isOwed = !wasReminded && !(wasCalledOff && latestWindow.isBelowRule);
    const reminderDueAt = isOwed ? reminderTimeOf(latestWindow, toldAt, context) : null;
    return { ...silent, stillExpected, latestWindow, spoiledWindow: null, reminderDueAt };
  }
  const spoiledWindow = spoiledWindowOf(record, forecast, context);
  const isOwed = spoiledWindow && wasTold && !wasCalledOff;
  const callOffDueAt = isOwed ? callOffTimeOf(spoiledWindow, context) : null;
  return { ...silent, stillExpected, spoiledWindow, callOffDueAt };
}
