import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import { endLease, findFetchState, leasePlace, type Lease } from '../../db/forecasts/forecasts';
import { defineTopic } from '../../events/bus';
import type { Foundation } from '../foundation';
import { AEROSOL_WEIGHT, FORECAST_WEIGHT } from '../../providers/openMeteo/variables';
import { ProviderError } from '../../providers/providerError';
import type { WeatherProvider } from '../../providers/types';
import { fetchPlace, isAerosolDue } from './fetchPlace';
import { createPacer, type Pacing, type Priority } from './pacing';
import type { PlaceKey } from './place';

export const placeRefreshed = defineTopic<{ placeKey: PlaceKey }>('place-refreshed');

/** `skipped`: fresh, in backoff, over a quota, or in another's hands. */
export type RefreshOutcome = 'refreshed' | 'skipped' | 'failed';

export interface PendingFetch {
  /** Rejects only when the database does. */
  outcome: Promise<RefreshOutcome>;
  /** By `performance.now()`: people wait in real time, whatever the clock says. */
  startedAt: number;
}

export interface RefreshSettings {
  provider: WeatherProvider;
  pacing: Pacing;
  /** Marks shutdown. */
  signal: AbortSignal;
}

/** Longer than the provider's timeout, and short enough to outlast a killed backend quickly. */
const LEASE_MS = 20_000;
const LEASE_POLL_MS = 100;
const LEASE_POLLS = 50;

const BACKOFF: Record<Priority, { firstMs: number; longestMs: number }> = {
  waiting: { firstMs: 2000, longestMs: MINUTE_MS },
  background: { firstMs: 15_000, longestMs: 15 * MINUTE_MS },
};

const backoffMs = (priority: Priority, earlierFailures: number) =>
  Math.min(BACKOFF[priority].firstMs * 2 ** earlierFailures, BACKOFF[priority].longestMs);

const later = (iso: string, time: number) => toIso(Math.max(toMs(iso), time));

/** Fetches places: once however many ask, on however many backends, and people first. */
export function createRefresher(foundation: Foundation, settings: RefreshSettings) {
  const { db, bus, clock, log } = foundation;
  const { provider, pacing, signal } = settings;
  const queue = new PQueue({ concurrency: pacing.concurrency });
  const pacer = createPacer(pacing);
  const pendingFetches = new Map<string, PendingFetch>();
  let nextWarningAt = 0;

  async function recordFailure(lease: Lease, error: ProviderError) {
    const now = clock.now();
    pacer.failed(error, now);
    if (now >= nextWarningAt) {
      nextWarningAt = now + MINUTE_MS;
      log.warn({ fault: error.fault, reason: error.message }, 'Forecasts are failing to refresh');
    }
    await endLease(db, lease, {
      failures: lease.failures + 1,
      retryAt: toIso(now + backoffMs('waiting', lease.failures)),
      dueAt: later(lease.dueAt, now + backoffMs('background', lease.failures)),
    });
  }

  async function attempt(placeKey: PlaceKey, maxAgeMs?: number): Promise<RefreshOutcome> {
    const now = clock.now();
    const unlessFetchedAfter = maxAgeMs === undefined ? undefined : now - maxAgeMs;
    const lease =
      !signal.aborted &&
      (await leasePlace(db, placeKey, { now, until: now + LEASE_MS, unlessFetchedAfter }));
    if (!lease) {
      return 'skipped';
    }
    const weight = FORECAST_WEIGHT + (isAerosolDue(lease, now) ? AEROSOL_WEIGHT : 0);
    const opensAt = pacer.spend(weight, maxAgeMs === undefined ? 'background' : 'waiting', now);
    if (opensAt !== null) {
      await endLease(db, lease, { dueAt: later(lease.dueAt, opensAt) });
      return 'skipped';
    }
    try {
      const row = await fetchPlace(foundation, provider, lease);
      pacer.succeeded();
      if (!(await endLease(db, lease, row))) {
        return 'skipped';
      }
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      if (signal.aborted) {
        await endLease(db, lease, {});
      } else {
        await recordFailure(lease, error);
      }
      return 'failed';
    }
    await bus.publish(placeRefreshed, { placeKey });
    return 'refreshed';
  }

  async function waitForLeaseToEnd(placeKey: PlaceKey) {
    for (let polls = 0; polls < LEASE_POLLS && !signal.aborted; polls++) {
      const leasedUntil = (await findFetchState(db, placeKey))?.leasedUntil;
      if (!leasedUntil || toMs(leasedUntil) <= clock.now()) {
        return;
      }
      await sleep(LEASE_POLL_MS);
    }
  }

  function startOrJoin(name: string, start: () => Promise<RefreshOutcome>): PendingFetch {
    let pending = pendingFetches.get(name);
    if (!pending) {
      const outcome = start().finally(() => pendingFetches.delete(name));
      outcome.catch(err => log.error({ err }, 'A forecast could not be stored'));
      pending = { outcome, startedAt: performance.now() };
      pendingFetches.set(name, pending);
    }
    return pending;
  }

  return {
    /** Fetches the place if it is due, behind everyone who is waiting. */
    inBackground: (placeKey: PlaceKey): PendingFetch =>
      startOrJoin(`background ${placeKey}`, () =>
        queue.add(() => attempt(placeKey), { priority: 0, throwOnTimeout: true })
      ),

    /** Fetches the place unless it is younger than `maxAgeMs`, or waits for whoever is doing so. */
    forPerson: (placeKey: PlaceKey, maxAgeMs: number): PendingFetch =>
      startOrJoin(`waiting ${placeKey}`, async () => {
        const options = { priority: 1, throwOnTimeout: true } as const;
        const outcome = await queue.add(() => attempt(placeKey, maxAgeMs), options);
        if (outcome === 'skipped') {
          await waitForLeaseToEnd(placeKey);
        }
        return outcome;
      }),

    async settle(): Promise<void> {
      await Promise.allSettled(Array.from(pendingFetches.values(), pending => pending.outcome));
    },
  };
}
