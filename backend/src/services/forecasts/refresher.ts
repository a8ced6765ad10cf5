import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { MINUTE_MS, toMs } from '@stargazing/core/time';
import { findLeaseEnd, type StoredForecast } from '../../db/forecasts/forecasts';
import type { Refusal } from '../budget/claims';
import type { Foundation } from '../foundation';
import { createFetchAttempt, type AttemptParts, type RefreshOutcome } from './fetchAttempt';
import { isWaitedFor, maxAgeOf, type FetchRequest } from './fetchRequest';
import { placeKeyOf, type PlaceKey } from './place';

export interface PendingFetch {
  /** Rejects only when the database does. */
  outcome: Promise<RefreshOutcome>;
  /** By `performance.now()`: people wait in real time, whatever the clock says. */
  startedAt: number;
}

export interface RefreshSettings extends AttemptParts {
  /** Places fetched at once. */
  concurrency: number;
}

const LEASE_POLL_MS = 100;
const LEASE_POLLS = 50;

export const isRefusal = (outcome: RefreshOutcome | undefined): outcome is Refusal =>
  outcome === 'server-budget' || outcome === 'personal-share';

const askerOf = ({ site, cause }: FetchRequest) => `${site.profileId} ${placeKeyOf(site)} ${cause}`;

/** Fetches places: once however many ask, on however many backends, and people first. */
export function createRefresher(
  foundation: Foundation,
  settings: RefreshSettings,
  onStored: (row: StoredForecast) => void
) {
  const { db, clock, log } = foundation;
  const queue = new PQueue({ concurrency: settings.concurrency });
  const attempt = createFetchAttempt(foundation, settings, onStored);
  const pendingFetches = new Map<string, PendingFetch & { maxAgeMs: number }>();
  const underWay = new Set<Promise<unknown>>();
  const refusals = new LRUCache<string, { refusal: Refusal; minute: number }>({ max: 20_000 });
  const thisMinute = () => Math.floor(clock.now() / MINUTE_MS);

  async function waitForLeaseToEnd(placeKey: PlaceKey) {
    for (let polls = 0; polls < LEASE_POLLS && !settings.signal.aborted; polls++) {
      const leasedUntil = (await findLeaseEnd(db, placeKey))?.leasedUntil;
      if (!leasedUntil || toMs(leasedUntil) <= clock.now()) {
        return;
      }
      await sleep(LEASE_POLL_MS);
    }
  }

  async function attemptInTurn(request: FetchRequest): Promise<RefreshOutcome> {
    const priority = isWaitedFor(request) ? 1 : 0;
    const outcome = await queue.add(() => attempt(request), { priority, throwOnTimeout: true });
    if (outcome === 'skipped' && isWaitedFor(request)) {
      await waitForLeaseToEnd(placeKeyOf(request.site));
    }
    return outcome;
  }

  async function fetchInTurn(request: FetchRequest): Promise<RefreshOutcome> {
    let outcome = await attemptInTurn(request);
    if (outcome === 'skipped' && isWaitedFor(request)) {
      // Whoever held the place may have been refused by the budget, and fetched nothing.
      outcome = await attemptInTurn(request);
    }
    if (isRefusal(outcome)) {
      refusals.set(askerOf(request), { refusal: outcome, minute: thisMinute() });
    } else {
      refusals.delete(askerOf(request));
    }
    return outcome;
  }

  function track(outcome: Promise<RefreshOutcome>) {
    const settled = outcome
      .catch(err => log.error({ err }, 'A forecast could not be stored'))
      .finally(() => underWay.delete(settled));
    underWay.add(settled);
    return outcome;
  }

  function startOrJoin(request: FetchRequest): PendingFetch {
    // A refusal stands for its minute, so that asking again and again costs the database nothing.
    const latest = refusals.get(askerOf(request));
    if (latest?.minute === thisMinute()) {
      return { outcome: Promise.resolve(latest.refusal), startedAt: performance.now() };
    }
    const name = `${placeKeyOf(request.site)} ${isWaitedFor(request)}`;
    const shared = pendingFetches.get(name);
    if (shared) {
      // The one who started it may be refused where this one would not, or be content with an
      // older forecast than a pull is.
      const wantsNewer = maxAgeOf(request) < shared.maxAgeMs;
      const outcome = shared.outcome.then(first =>
        isRefusal(first) || (first === 'skipped' && wantsNewer)
          ? startOrJoin(request).outcome
          : first
      );
      return { outcome: track(outcome), startedAt: shared.startedAt };
    }
    const outcome = fetchInTurn(request).finally(() => pendingFetches.delete(name));
    const pending = { outcome: track(outcome), startedAt: performance.now() };
    pendingFetches.set(name, { ...pending, maxAgeMs: maxAgeOf(request) });
    return pending;
  }

  return {
    startOrJoin,
    latestRefusalOf: (request: FetchRequest) => refusals.get(askerOf(request))?.refusal,

    async settle(): Promise<void> {
      await Promise.all(underWay);
    },
  };
}
