import type { Logger } from '../../observability/logger';

/** Work that no request waits for, but that a shutdown does. */
export function createBackground(log: Logger, failure: string) {
  const underWay = new Set<Promise<unknown>>();
  const shutdown = new AbortController();

  /** Resolves when the work now under way has ended. */
  async function settle() {
    while (underWay.size > 0) {
      await Promise.all(underWay);
    }
  }

  return {
    signal: shutdown.signal,
    run(work: () => Promise<unknown>) {
      if (!shutdown.signal.aborted) {
        const done = work()
          .catch(err => log.error({ err }, failure))
          .finally(() => underWay.delete(done));
        underWay.add(done);
      }
    },
    settle,
    stop() {
      shutdown.abort();
      return settle();
    },
  };
}
