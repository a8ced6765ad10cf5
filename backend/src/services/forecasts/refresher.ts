import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { MINUTE_MS, spanHolds, toMs } from '@stargazing/core/time';
import { findLeaseEnd } from '../../db/forecasts/forecasts';
import type { Refusal } from '../budget/claims';
import type { Foundation } from '../foundation';
import { createFetchAttempt, type AttemptParts, type RefreshOutcome } from './fetchAttempt';
import { isWaitedFor, type FetchRequest } from './fetchRequest';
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
export function createRefresher(foundation: Foundation, settings: RefreshSettings) {
  const { db, clock, log } = foundation;
  const queue = new PQueue({ concurrency: settings.concurrency });
  const attempt = createFetchAttempt(foundation, settings);
  const pendingFetches = new Map<string, PendingFetch>();
  const underWay = new Set<Promise<unknown>>();
  let refusals = { span: { start: 0, end: 0 }, byAsker: new Map<string, Refusal>() };

  /** This minute's refusals, so that asking again and again costs the database nothing. */
  function recentRefusals() {
    const now = clock.now();
    if (!spanHolds(refusals.span, now)) {
      const start = now - (now % MINUTE_MS);
      refusals = { span: { start, end: start + MINUTE_MS }, byAsker: new Map() };
    }
    return refusals.byAsker;
  }

  async function waitForLeaseToEnd(placeKey: PlaceKey) {
    for (let polls = 0; polls < LEASE_POLLS && !settings.signal.aborted; polls++) {
      const leasedUntil = (await findLeaseEnd(db, placeKey))?.leasedUntil;
      if (!leasedUntil || toMs(leasedUntil) <= clock.now()) {
        return;
      }
      await sleep(LEASE_POLL_MS);
    }
  }

  async function fetchInTurn(request: FetchRequest): Promise<RefreshOutcome> {
    const priority = isWaitedFor(request) ? 1 : 0;
    const outcome = await queue.add(() => attempt(request), { priority, throwOnTimeout: true });
    if (isRefusal(outcome)) {
      recentRefusals().set(askerOf(request), outcome);
    } else if (outcome === 'skipped' && isWaitedFor(request)) {
      await waitForLeaseToEnd(placeKeyOf(request.site));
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
    const refusal = recentRefusals().get(askerOf(request));
    if (refusal) {
      return { outcome: Promise.resolve(refusal), startedAt: performance.now() };
    }
    const name = `${placeKeyOf(request.site)} ${isWaitedFor(request)}`;
    const shared = pendingFetches.get(name);
    if (shared) {
      // The one who started it may be refused where this one would not.
      const outcome = shared.outcome.then(first =>
        isRefusal(first) ? startOrJoin(request).outcome : first
      );
      return { outcome: track(outcome), startedAt: shared.startedAt };
    }
    const outcome = fetchInTurn(request).finally(() => pendingFetches.delete(name));
    const pending = { outcome: track(outcome), startedAt: performance.now() };
    pendingFetches.set(name, pending);
    return pending;
  }

  return {
    startOrJoin,

    async settle(): Promise<void> {
      await Promise.all(underWay);
    },
  };
}
