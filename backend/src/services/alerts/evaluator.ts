import type { ForecastSource } from '@stargazing/core/forecast';
import { DAY_MS, toIso } from '@stargazing/core/time';
import { listOpenEvents, saveEvents } from '../../db/alerts/alertEvents';
import { listDueSites, lockDueRules, recordChecks } from '../../db/alerts/alertRules';
import type { DueSite, RuleScope } from '../../db/alerts/alertRules';
import type { Db } from '../../db/database';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import { groupedBy } from '../groupedBy';
import { batchesByPerson } from './batches';
import type { Dispatch } from './dispatch';
import { outcomeOf } from './outcome';

// Keeps each transaction short, and a batch's profile ids within one bus event.
const BATCH_SIZE = 100;

// A run is named by its first stored hour, and stored hours reach back under three days.
const OPEN_NIGHTS_MS = 5 * DAY_MS;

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
    sites: DueSite[],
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

  async function evaluate(sites: DueSite[], skipBusy: boolean) {
    const sources = await weather.forecasts.sourcesOf(sites);
    const { now, outcomes } = await db
      .transaction()
      .execute(tx => decide(tx, sites, sources, skipBusy));
    const outgoing = outcomes.flatMap(({ rule, outgoing: alerts }) =>
      alerts.map(alert => ({ profileId: rule.profileId, alert }))
    );
    await dispatch.send(outgoing, now);
    const changed = outcomes.filter(outcome => outcome.changed.length > 0);
    await dispatch.announceChange(changed.map(({ rule }) => rule.profileId));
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
