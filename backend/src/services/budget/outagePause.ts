import { MINUTE_MS, spanHolds, type Span } from '@stargazing/core/time';
import type { ProviderError } from '../../providers/providerError';

const FAILURES_THAT_MEAN_AN_OUTAGE = 5;
const LONGEST_OUTAGE_PAUSE_MS = 5 * MINUTE_MS;

/** The provider's counters reset a little late, so its "try again tomorrow" may mean in a minute. */
const LONGEST_PAUSE_MS = 15 * MINUTE_MS;

const NO_PAUSE: Span = { start: 0, end: 0 };

/** Rests this backend's background fetches while the provider is down or over a limit. */
export function createOutagePause() {
  let failuresInARow = 0;
  // A span, so that a clock that is set back is outside it.
  let pause = NO_PAUSE;

  function outagePauseMs() {
    const beyond = failuresInARow - FAILURES_THAT_MEAN_AN_OUTAGE;
    return beyond < 0 ? 0 : Math.min((beyond + 1) * MINUTE_MS, LONGEST_OUTAGE_PAUSE_MS);
  }

  return {
    holds: (now: number) => spanHolds(pause, now),

    succeeded() {
      failuresInARow = 0;
      pause = NO_PAUSE;
    },

    failed({ retryAt }: ProviderError, now: number) {
      failuresInARow += 1;
      const pauseMs = retryAt === undefined ? outagePauseMs() : retryAt - now;
      if (pauseMs > 0) {
        pause = { start: now, end: now + Math.min(pauseMs, LONGEST_PAUSE_MS) };
      }
    },
  };
}
