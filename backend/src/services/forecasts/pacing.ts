import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import type { ProviderError } from '../../providers/providerError';

/** `waiting`: someone is looking at a spinner. */
export type Priority = 'waiting' | 'background';

export interface Pacing {
  /** Places fetched at once. Each is two requests. */
  concurrency: number;
  /** Weighted calls allowed in each UTC minute, hour or day. */
  quotas: { periodMs: number; calls: number }[];
}

/** The free host refuses a sixth request at once, and counts calls per address. */
export const FREE_HOST_PACING: Pacing = {
  concurrency: 2,
  quotas: [
    { periodMs: MINUTE_MS, calls: 600 },
    { periodMs: HOUR_MS, calls: 5000 },
    { periodMs: DAY_MS, calls: 10_000 },
  ],
};

export const OWN_HOST_PACING: Pacing = { concurrency: 8, quotas: [] };

/** The rest of each quota is kept for people who are waiting. */
const BACKGROUND_SHARE = 0.8;
const FAILURES_THAT_MEAN_AN_OUTAGE = 5;
const OUTAGE_PAUSE_MS = MINUTE_MS;

/** Keeps this backend's calls inside the provider's quotas, and rests background work in an outage. */
export function createPacer({ quotas }: Pacing) {
  const counters = quotas.map(quota => ({ ...quota, endsAt: 0, spent: 0 }));
  let failuresInARow = 0;
  let pausedUntil = 0;

  return {
    /** Counts the calls and gives null, or gives the time at which to ask again. */
    spend(weight: number, priority: Priority, now: number): number | null {
      const share = priority === 'waiting' ? 1 : BACKGROUND_SHARE;
      let opensAt = priority === 'waiting' ? now : pausedUntil;
      for (const counter of counters) {
        if (now >= counter.endsAt) {
          counter.endsAt = (Math.floor(now / counter.periodMs) + 1) * counter.periodMs;
          counter.spent = 0;
        }
        if (counter.spent + weight > counter.calls * share) {
          opensAt = Math.max(opensAt, counter.endsAt);
        }
      }
      if (opensAt > now) {
        return opensAt;
      }
      counters.forEach(counter => (counter.spent += weight));
      return null;
    },

    succeeded() {
      failuresInARow = 0;
      pausedUntil = 0;
    },

    failed({ fault, retryAt }: ProviderError, now: number) {
      failuresInARow += fault === 'refused' ? 0 : 1;
      const isOutage = failuresInARow >= FAILURES_THAT_MEAN_AN_OUTAGE;
      pausedUntil = Math.max(pausedUntil, retryAt ?? (isOutage ? now + OUTAGE_PAUSE_MS : 0));
    },
  };
}
