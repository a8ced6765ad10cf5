import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@stargazing/core/time';
import type { Foundation } from '../platform';

/**
 * Keeps what every request needs in memory. Bus events make it forget at once; the minute's limit
 * covers a backend that died between a commit and its event.
 */
export function createReadThrough<Value>(
  { clock, bus }: Foundation,
  load: (key: string) => Promise<Value | undefined>
) {
  // It holds the promise, so that forgetting also discards a read that began before the change.
  const reads = new LRUCache<string, Promise<Value | undefined>>({
    max: 20_000,
    ttl: MINUTE_MS,
    ttlResolution: 0,
    perf: clock,
  });
  bus.onGap(() => reads.clear());

  function read(key: string) {
    const reading = load(key);
    const discard = () => reads.peek(key) === reading && reads.delete(key);
    reads.set(key, reading);
    reading.then(value => value ?? discard(), discard);
    return reading;
  }

  return {
    get: (key: string) => reads.get(key) ?? read(key),
    forget: (key: string) => void reads.delete(key),
    forgetAll: () => reads.clear(),
  };
}
