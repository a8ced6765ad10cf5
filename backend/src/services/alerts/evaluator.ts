import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { evaluateRule } from '@stargazing/core/alerts';
import type { ForecastSource } from '@stargazing/core/forecast';
import { DAY_MS, toIso } from '@stargazing/core/time';
import { listOpenEvents, saveEvents, type StoredEvent } from '../../db/alerts/alertEvents';
import { listDueSites, lockDueRules, recordChecks } from '../../db/alerts/alertRules';
import type { DueRule, RuleCheck, RuleScope, WatchedSite } from '../../db/alerts/alertRules';
import type { Db } from '../../db/database';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import { batchesByPerson, groupedBy } from './batches';
import type { Dispatch, Outgoing } from './dispatch';
import { toSiteAlert } from './notices';
import { toRecord, toStoredEvent } from './records';
import { ruleContext } from './ruleContext';

// Keeps each transaction short, and a batch's profile ids within one bus event.
const BATCH_SIZE = 100;

// A run is named by its first stored hour, and stored hours reach back under three days.
const OPEN_NIGHTS_MS = 5 * DAY_MS;

interface Outcome {
  rule: DueRule;
  check: RuleCheck;
  changed: StoredEvent[];
  outgoing: Outgoing[];
}

function outcomeOf(
  rule: DueRule,
  source: ForecastSource | null,
  known: StoredEvent[],
  now: number
): Outcome {
  const context = ruleContext(
    rule,
    source,
    { site: rule.timezone, person: rule.personTimezone },
    now
  );
  const { records, nightsToSend, nextCheckAt } = evaluateRule(context, known.map(toRecord));
  const changed = records.flatMap(record => {
    const before = known.find(event => event.night === record.night);
    const identity = before ?? { id: randomUUID(), ruleId: rule.id, timezone: rule.timezone };
    const event = toStoredEvent(record, identity);
    return isDeepStrictEqual(event, before) ? [] : [event];
  });

  const checkedForecastAt = source?.fetchedAt ?? null;
  const outgoing = changed.flatMap(({ id, night, latestWindow }) =>
    latestWindow && checkedForecastAt && nightsToSend.includes(night)
      ? [
          {
            profileId: rule.profileId,
            alert: toSiteAlert({ ...rule, id, latestWindow, heldUntil: null, checkedForecastAt }),
          },
        ]
      : []
  );
  const isSettled = !rule.enabled && records.every(record => record.retryAt === null);
  const checkAt = isSettled ? null : toIso(nextCheckAt);
  return { rule, check: { id: rule.id, checkAt, checkedForecastAt }, changed, outgoing };
}

/**
 * Decides under each rule's row lock and records the decision before sending. A send that is never
 * confirmed falls due again, and the sender queues an event for a device only once.
 */
export function createEvaluator(
  { db, clock }: Foundation,
  weather: WeatherServices,
  dispatch: Dispatch
) {
  async function decide(
    tx: Db,
    sites: WatchedSite[],
    sources: (ForecastSource | null)[],
    skipBusy: boolean
  ) {
    const locationIds = sites.map(site => site.locationId);
    const rules = await lockDueRules(tx, locationIds, toIso(clock.now()), skipBusy);
    // Read after the wait for locks, so that quiet hours cannot have begun in between.
    const now = clock.now();
    if (rules.length === 0) {
      return { now, outcomes: [] };
    }
    const sinceNight = toIso(now - OPEN_NIGHTS_MS).slice(0, 10);
    const open = await listOpenEvents(
      tx,
      rules.map(rule => rule.id),
      sinceNight
    );
    const knownByRule = groupedBy(open, event => event.ruleId);
    const outcomes = rules.flatMap(rule => {
      const index = locationIds.indexOf(rule.locationId);
      // A site that moved after its forecast was read stays due.
      return sites[index]?.placeKey === rule.placeKey
        ? [outcomeOf(rule, sources[index] ?? null, knownByRule.get(rule.id) ?? [], now)]
        : [];
    });
    const changed = outcomes.flatMap(outcome => outcome.changed);
    if (changed.length > 0) {
      await saveEvents(tx, changed);
    }
    await recordChecks(
      tx,
      outcomes.map(outcome => outcome.check)
    );
    return { now, outcomes };
  }

  async function evaluate(sites: WatchedSite[], skipBusy: boolean) {
    const sources = await weather.forecasts.sourcesOf(sites);
    const { now, outcomes } = await db
      .transaction()
      .execute(tx => decide(tx, sites, sources, skipBusy));
    await dispatch.send(
      outcomes.flatMap(outcome => outcome.outgoing),
      now
    );
    const silent = outcomes.filter(({ changed, outgoing }) => changed.length > outgoing.length);
    await dispatch.announceChange(silent.map(({ rule }) => rule.profileId));
  }

  /** Evaluates the rules in a scope that are due, except at places that are being refreshed. */
  return async function evaluateDue(
    scope: RuleScope,
    {
      signal,
      isRefreshing,
    }: { signal?: AbortSignal; isRefreshing?: (placeKey: number) => boolean } = {}
  ): Promise<void> {
    const due = await listDueSites(db, scope, toIso(clock.now()));
    const ready = due.filter(site => !isRefreshing?.(site.placeKey));
    for (const batch of batchesByPerson(ready, BATCH_SIZE)) {
      if (!signal?.aborted) {
        await evaluate(batch, scope === 'all');
      }
    }
  };
}
