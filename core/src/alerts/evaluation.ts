import { MINUTE_MS, toSpan, type Span } from '../time';
import {
  candidatesOf,
  decide,
  followUp,
  nextCheckAt,
  type Candidate,
  type RuleContext,
} from './decision';
import { isFresh } from './runs';
import type { AlertState, AlertWindow, RuleCriteria } from './schemas';

export const SEND_RETRY_MS = MINUTE_MS;

/** What is known about one rule and one night. */
export interface AlertRecord extends Span, RuleCriteria {
  night: string;
  peakScore: number;
  state: AlertState;
  sentAt: number | null;
  heldUntil: number | null;
  /** Set until the sender confirms. From then on an unconfirmed send counts as failed. */
  retryAt: number | null;
  stillExpected: boolean;
  /** What a device may show now; null withdraws the alert from those that have not shown it. */
  latestWindow: AlertWindow | null;
}

export interface Evaluation {
  /** Every record given, brought up to date, and any new ones. */
  records: AlertRecord[];
  nightsToSend: string[];
  nextCheckAt: number;
}

function recordOf(window: AlertWindow, { minScore, minRunHours }: RuleCriteria) {
  const { night, peakScore } = window;
  return { ...toSpan(window), night, peakScore, minScore, minRunHours };
}

function reviewSent(record: AlertRecord, context: RuleContext): AlertRecord {
  const { rule, forecast, now } = context;
  if (!isFresh(forecast, now)) {
    return { ...record, latestWindow: null };
  }
  const { holds, latestWindow } = followUp(record, forecast, context);
  return {
    ...record,
    stillExpected: record.end > now ? holds : record.stillExpected,
    latestWindow: rule.enabled ? latestWindow : null,
  };
}

function reviewUnsent(
  record: AlertRecord | undefined,
  candidate: Candidate | null,
  context: RuleContext
): AlertRecord | undefined {
  const base = candidate ? recordOf(candidate.window, context.rule) : record;
  if (!base) {
    return undefined;
  }
  const unsent = {
    ...base,
    sentAt: null,
    heldUntil: null,
    retryAt: null,
    stillExpected: candidate !== null || (!!record && reviewSent(record, context).stillExpected),
    latestWindow: candidate?.outlastsQuiet ? candidate.window : null,
  };
  const decision = decide(context, candidate);
  if (decision.action === 'send') {
    return { ...unsent, state: 'sent', sentAt: context.now, retryAt: context.now + SEND_RETRY_MS };
  }
  const staysExpired = record?.state === 'expired' && !candidate;
  return decision.action === 'hold' && !staysExpired
    ? { ...unsent, state: 'held', heldUntil: decision.until }
    : { ...unsent, state: 'expired' };
}

/**
 * Brings a rule's nights up to date. Only a confirmed send uses up a night: a held, failed or
 * expired alert was never seen, so it is decided afresh each time.
 */
export function evaluateRule(context: RuleContext, known: readonly AlertRecord[]): Evaluation {
  const candidates = candidatesOf(context);
  const records: AlertRecord[] = [];
  const nightsToSend: string[] = [];

  for (const night of new Set([...known.map(record => record.night), ...candidates.keys()])) {
    const record = known.find(each => each.night === night);
    if (record?.retryAt && record.retryAt > context.now) {
      records.push(record);
    } else if (record?.state === 'sent' && record.retryAt === null) {
      records.push(reviewSent(record, context));
    } else {
      const reviewed = reviewUnsent(record, candidates.get(night) ?? null, context);
      if (reviewed) {
        records.push(reviewed);
      }
      if (reviewed?.state === 'sent') {
        nightsToSend.push(night);
      }
    }
  }
  const retries = records.map(record => record.retryAt ?? Infinity);
  return { records, nightsToSend, nextCheckAt: Math.min(nextCheckAt(context), ...retries) };
}
