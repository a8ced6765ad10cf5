import { STALE_AFTER_MS } from '../forecast';
import { HOUR_MS, MINUTE_MS, toMs, toSpan } from '../time';
import { candidatesOf, type Candidate, type RuleContext } from './candidates';
import { isAsAnnounced, reminderTimeOf, reviewSent } from './followUps';
import type { AlertRecord, Deliveries } from './record';
import { isFresh, lookahead } from './runs';
import type { NoticeKind, UnsentReason } from './schemas';
import { isWorthTelling, MIN_TIME_LEFT_MS } from './timing';

export const SEND_RETRY_MS = MINUTE_MS;

export interface KnownNight {
  record: AlertRecord;
  deliveries: Deliveries;
}

export interface Evaluation {
  /** Every record given, brought up to date, and any new ones. */
  records: AlertRecord[];
  toSend: { night: string; kind: NoticeKind }[];
  /** When to evaluate the rule again if no new forecast comes before then. */
  nextCheckAt: number;
}

const NOTHING_PLANNED = {
  sentAt: null,
  heldUntil: null,
  retryAt: null,
  unsentReason: null,
  latestWindow: null,
  spoiledWindow: null,
  reminderDueAt: null,
  callOffDueAt: null,
};

function recordFor({ window, deliverAt }: Candidate, context: RuleContext): AlertRecord {
  const { rule, now } = context;
  const { minScore, minRunHours, ignoreMoon } = rule;
  const { night, peakScore, exact } = window;
  const found = {
    ...NOTHING_PLANNED,
    ...toSpan(window),
    night,
    peakScore,
    exact,
    minScore,
    minRunHours,
    ignoreMoon,
    stillExpected: true,
  };
  if (!isWorthTelling(window, deliverAt)) {
    return { ...found, state: 'held', heldUntil: deliverAt, unsentReason: 'quiet-hours' };
  }
  const reminderDueAt = reminderTimeOf(window, deliverAt, context);
  const planned = { ...found, latestWindow: window, reminderDueAt };
  return deliverAt > now
    ? { ...planned, state: 'held', heldUntil: deliverAt }
    : { ...planned, state: 'sent', sentAt: now, retryAt: now + SEND_RETRY_MS };
}

function whyUnsent(
  record: AlertRecord,
  stillExpected: boolean,
  context: RuleContext
): UnsentReason {
  const { rule, forecast, now } = context;
  if (!rule.enabled) {
    return 'rule-off';
  }
  if (
    stillExpected &&
    (record.exact ? toMs(record.exact.end) : record.end) - now < MIN_TIME_LEFT_MS
  ) {
    return record.unsentReason ?? 'too-late';
  }
  if (!isFresh(forecast, now)) {
    return 'forecast-stale';
  }
  return stillExpected ? 'rule-changed' : 'forecast-changed';
}

/** An unsent alert whose night no longer qualifies. It stays held until its release, in case. */
function withdrawn(record: AlertRecord, context: RuleContext): AlertRecord {
  const { rule, forecast, now } = context;
  const stillExpected =
    isFresh(forecast, now) && record.end > now
      ? isAsAnnounced(record, record, forecast, context)
      : record.stillExpected;
  const unsent = { ...record, ...NOTHING_PLANNED, stillExpected };
  if (record.state === 'expired') {
    return { ...unsent, unsentReason: record.unsentReason };
  }
  const unsentReason = whyUnsent(record, stillExpected, context);
  return rule.enabled && record.heldUntil !== null && record.heldUntil > now
    ? { ...unsent, unsentReason, state: 'held', heldUntil: record.heldUntil }
    : { ...unsent, unsentReason, state: 'expired' };
}

/** A retry further ahead than one could have been set means that the clock was put back. */
const isWithSender = ({ retryAt }: AlertRecord, now: number) =>
  retryAt !== null && retryAt > now && retryAt <= now + 2 * SEND_RETRY_MS;

const isConfirmed = (record: AlertRecord) => record.state === 'sent' && record.retryAt === null;

function followUpDue({ reminderDueAt, callOffDueAt }: AlertRecord, now: number): NoticeKind | null {
  if (callOffDueAt === now) {
    return 'called-off';
  }
  return reminderDueAt === now ? 'reminder' : null;
}

function nextCheckOf(records: readonly AlertRecord[], { forecast, now }: RuleContext): number {
  const planned = records.flatMap(record => [
    record.retryAt,
    record.heldUntil,
    record.reminderDueAt,
    record.callOffDueAt,
  ]);
  // What is due now is looked at again shortly, in case its send is never confirmed.
  const moments = planned
    .filter(time => time !== null)
    .map(time => (time > now ? time : now + SEND_RETRY_MS));
  const staleAt = isFresh(forecast, now) ? forecast.fetchedAt + STALE_AFTER_MS + 1 : Infinity;
  return Math.min(lookahead(now).start + HOUR_MS, staleAt, ...moments);
}

/**
 * Brings a rule's nights up to date. Only a confirmed send uses up a night: a held, failed or
 * expired alert was never seen, so it is decided afresh each time.
 */
export function evaluateRule(context: RuleContext, known: readonly KnownNight[]): Evaluation {
  const { now } = context;
  const records: AlertRecord[] = [];
  const toSend: Evaluation['toSend'] = [];
  const unsent = new Map<string, AlertRecord>();

  for (const { record, deliveries } of known) {
    if (isWithSender(record, now)) {
      records.push(record);
    } else if (isConfirmed(record)) {
      const reviewed = reviewSent(record, deliveries, context);
      const kind = followUpDue(reviewed, now);
      records.push(reviewed);
      if (kind) {
        toSend.push({ night: record.night, kind });
      }
    } else {
      unsent.set(record.night, record);
    }
  }

  const waiting = [...unsent.values()].filter(record => record.state !== 'expired');
  const nightsUsed = records.map(record => record.night);
  for (const [night, candidate] of candidatesOf(context, { waiting, nightsUsed })) {
    const record = recordFor(candidate, context);
    unsent.delete(night);
    records.push(record);
    if (record.state === 'sent') {
      toSend.push({ night, kind: 'alert' });
    }
  }
  records.push(...[...unsent.values()].map(record => withdrawn(record, context)));
  return { records, toSend, nextCheckAt: nextCheckOf(records, context) };
}
