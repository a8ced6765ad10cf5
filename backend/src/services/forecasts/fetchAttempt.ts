import { REFETCH_AFTER_MS } from '@stargazing/core/forecast';
import { MINUTE_MS, spanHolds, toIso, toMs } from '@stargazing/core/time';
import {
  endLease,
  leasePlace,
  type Lease,
  type StoredForecast,
} from '../../db/forecasts/forecasts';
import { defineTopic } from '../../events/bus';
import { CALLS } from '../../providers/openMeteo/costs';
import { ProviderError } from '../../providers/providerError';
import type { WeatherProvider } from '../../providers/types';
import type { Refusal } from '../budget/claims';
import { createOutagePause } from '../budget/outagePause';
import type { ProviderBudget } from '../budget/providerBudget';
import type { Foundation } from '../foundation';
import { isYoungerThan } from './fetchAge';
import { fetchPlace } from './fetchPlace';
import { claimOf, isWaitedFor, maxAgeOf, type FetchRequest } from './fetchRequest';
import { placeKeyOf, type PlaceKey } from './place';

export const placeRefreshed = defineTopic<{ placeKey: PlaceKey }>('place-refreshed');

/** `skipped`: fresh, waiting out a failure, or in another's hands. */
export type RefreshOutcome = 'refreshed' | 'skipped' | 'failed' | Refusal;

export interface AttemptParts {
  provider: WeatherProvider;
  budget: ProviderBudget;
  /** Marks shutdown. */
  signal: AbortSignal;
}

/** Longer than the provider's timeouts, and short enough to outlast a killed backend quickly. */
const LEASE_MS = 20_000;

const BACKOFF = {
  waiting: { firstMs: 2000, longestMs: MINUTE_MS },
  background: { firstMs: 15_000, longestMs: 15 * MINUTE_MS },
};

const backoffMs = ({ firstMs, longestMs }: typeof BACKOFF.waiting, earlierFailures: number) =>
  Math.min(firstMs * 2 ** earlierFailures, longestMs);

/** One try at a place: takes its lease, pays, fetches, and stores the hours or the failure. */
export function createFetchAttempt(
  { db, bus, clock, log }: Foundation,
  { provider, budget, signal }: AttemptParts,
  onStored: (row: StoredForecast) => void
) {
  const pause = createOutagePause();
  let warned = { start: 0, end: 0 };

  async function recordFailure(lease: Lease, error: ProviderError) {
    const now = clock.now();
    pause.failed(error, now);
    if (!spanHolds(warned, now)) {
      warned = { start: now, end: now + MINUTE_MS };
      log.warn({ fault: error.fault, reason: error.message }, 'Forecasts are failing to refresh');
    }
    // A failed pull does not bring a recent forecast's next refresh forward.
    const isRecent = lease.fetchedAt && isYoungerThan(REFETCH_AFTER_MS, toMs(lease.fetchedAt), now);
    await endLease(db, lease, {
      failures: lease.failures + 1,
      retryAt: toIso(now + backoffMs(BACKOFF.waiting, lease.failures)),
      ...(!isRecent && { dueAt: toIso(now + backoffMs(BACKOFF.background, lease.failures)) }),
    });
    if (error.fault === 'key-refused') {
      await budget.recordKeyRefused(true);
    }
  }

  async function fetchLeased(request: FetchRequest, lease: Lease): Promise<RefreshOutcome> {
    const now = clock.now();
    const claim = claimOf(request, lease.fetchedAt, now);
    const refusal = await budget.spend(claim, CALLS.forecast, now);
    if (refusal) {
      await endLease(db, lease, {});
      return refusal;
    }
    try {
      const canSpend = async (calls: number) => !(await budget.spend(claim, calls, clock.now()));
      const row = await fetchPlace({ clock, provider, canSpend }, lease);
      pause.succeeded();
      if (!(await endLease(db, lease, row))) {
        return 'skipped';
      }
      onStored({ ...row, placeKey: lease.placeKey });
      return 'refreshed';
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      // Only what the provider worked on counts, so an outage uses up no one's share.
      if (error.fault !== 'malformed' && error.fault !== 'refused') {
        await budget.refund(claim, CALLS.forecast, now);
      }
      if (signal.aborted) {
        await endLease(db, lease, {});
      } else {
        await recordFailure(lease, error);
      }
      return 'failed';
    }
  }

  return async (request: FetchRequest): Promise<RefreshOutcome> => {
    const now = clock.now();
    const isWaiting = isWaitedFor(request);
    if (signal.aborted || (!isWaiting && pause.holds(now))) {
      return 'skipped';
    }
    const placeKey = placeKeyOf(request.site);
    const unlessFetchedAfter = isWaiting ? now - maxAgeOf(request) : undefined;
    const lease = await leasePlace(db, placeKey, {
      now,
      until: now + LEASE_MS,
      unlessFetchedAfter,
    });
    const outcome = lease ? await fetchLeased(request, lease) : 'skipped';
    if (outcome === 'refreshed') {
      await bus.publish(placeRefreshed, { placeKey });
      await budget.recordKeyRefused(false);
    }
    return outcome;
  };
}
