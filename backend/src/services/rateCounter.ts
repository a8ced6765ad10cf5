import { LRUCache } from 'lru-cache';

/** Counts events by key in fixed windows, on elapsed time, which no change of the clock moves. */
export function createRateCounter(windowMs: number) {
  const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: 50_000 });

  return function countOne(key: string) {
    const now = performance.now();
    let window = windows.get(key);
    if (!window || window.endsAt <= now) {
      window = { count: 0, endsAt: now + windowMs };
      windows.set(key, window);
    }
    window.count += 1;
    return { count: window.count, leftMs: window.endsAt - now };
  };
}
