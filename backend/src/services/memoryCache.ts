import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@stargazing/core/time';
import type { Foundation } from './foundation';

/**
 * Keeps what every request needs in memory. Bus events make it forget at once; the minute's limit
 * covers a backend that died between a commit and its event.
 */
export function createMemoryCache<Value>(
  { clock, bus }: Foundation,
  load: (key: string) => Promise<Value | undefined>
) {
  const cache = new LRUCache<string, { value?: Value; loadedAt: number }>({
    max: 20_000,
    fetchMethod: async key => ({ loadedAt: clock.now(), value: await load(key) }),
    // A read that is forgotten while under way still answers its callers, and is not kept.
    ignoreFetchAbort: true,
  });
  bus.onGap(() => cache.clear());

  return {
    async get(key: string): Promise<Value | undefined> {
      const loadedAt = cache.peek(key)?.loadedAt ?? clock.now();
      // Either way, as the clock may have been put back.
      const forceRefresh = Math.abs(clock.now() - loadedAt) >= MINUTE_MS;
      const { value } = await cache.forceFetch(key, { forceRefresh });
      if (value === undefined) {
        cache.delete(key);
      }
      return value;
    },
    forget: (key: string) => void cache.delete(key),
    forgetAll: () => cache.clear(),
  };
}
