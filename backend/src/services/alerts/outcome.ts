import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  evaluateRule,
  isFresh,
  leftBehind,
  sharesSky,
  type SiteAlert,
} from '@stargazing/core/alerts';
import type { AlertRecord } from '@stargazing/core/alerts';
import type { ForecastSource } from '@stargazing/core/forecast';
import { MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import type { OpenEvent } from '../../db/alerts/alertEvents';
import type { DueRule, RuleCheck } from '../../db/alerts/alertRules';
import type { StoredEvent } from '../../db/alerts/alertTables';
import { toSiteAlert } from './notices';
import { toKnownNight, toStoredEvent } from './records';
import { ruleContext } from './ruleContext';

// A new site's first forecast can take this long, and its owner is still looking at the app.
const JUST_SAVED_MS = 5 * MINUTE_MS;

/** What one evaluation of one rule has to store and to send. */
export interface Outcome {
  rule: DueRule;
  check: RuleCheck;
  changed: StoredEvent[];
  outgoing: SiteAlert[];
}

type Known = ReturnType<typeof toKnownNight>;

/** Each night's event at the site's present place. Where two are in reach, a sent one counts. */
function eventsHere(known: Known[], rule: DueRule): Map<string, Known> {
  const byNight = new Map<string, Known>();
  for (const each of known.filter(({ identity }) => sharesSky(identity, rule))) {
    if (byNight.get(each.record.night)?.record.state !== 'sent') {
      byNight.set(each.record.night, each);
    }
  }
  return byNight;
}

export function outcomeOf(
  rule: DueRule,
  source: ForecastSource | null,
  events: OpenEvent[],
  now: number
): Outcome {
  const known = events.map(toKnownNight);
  const here = eventsHere(known, rule);
  const isJustSaved = rule.savedAt !== null && Math.abs(now - toMs(rule.savedAt)) <= JUST_SAVED_MS;
  const context = ruleContext(rule, source, now, isJustSaved);
  const { records, toSend, nextCheckAt } = evaluateRule(context, [...here.values()]);

  const changed: StoredEvent[] = [];
  function store(record: AlertRecord, before: Known | undefined): StoredEvent {
    const { id: ruleId, timezone, lat, lon } = rule;
    const identity = before?.identity ?? { id: randomUUID(), ruleId, timezone, lat, lon };
    const event = toStoredEvent(record, identity);
    if (!isDeepStrictEqual(record, before?.record)) {
      changed.push(event);
    }
    return event;
  }

  const checkedForecastAt = source?.fetchedAt ?? null;
  const outgoing = records.flatMap(record => {
    const event = { ...rule, ...store(record, here.get(record.night)), checkedForecastAt };
    const kind = toSend.find(({ night }) => night === record.night)?.kind;
    return (kind && toSiteAlert(event, kind, { heldUntil: null, sentAt: toIso(now) })) ?? [];
  });
  for (const each of known.filter(other => here.get(other.record.night) !== other)) {
    store(leftBehind(each.record), each);
  }

  const isSettled = !rule.enabled && records.every(record => record.retryAt === null);
  const check = {
    id: rule.id,
    checkAt: isSettled ? null : toIso(nextCheckAt),
    checkedForecastAt,
    savedAt: isJustSaved && !isFresh(context.forecast, now) ? rule.savedAt : null,
  };
  return { rule, check, changed, outgoing };
}
