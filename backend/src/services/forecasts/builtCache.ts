import { LRUCache } from 'lru-cache';
import type { StationReport } from '@stargazing/core/schemas';
import { spanHolds, type Span } from '@stargazing/core/time';
import { isSameReport } from '../stations/stationIndex';

/** What a forecast is built from, as far as it can change. */
export interface Inputs {
  fetchedAt: number;
  report: StationReport | undefined;
}

export interface Built<Value> extends Inputs {
  value: Value;
  /** While the value is right for these inputs. It ends with the hour at the latest. */
  valid: Span;
}

const ENTRY_BYTES = 1500;

/**
 * Keeps built values, bounded by bytes. Each is checked against its inputs when it is read, so
 * nothing has to be told to forget.
 */
export function createBuiltCache<Value>(maxBytes: number, bytesOf: (value: Value) => number) {
  const entries = new LRUCache<string, Built<Value>>({
    maxSize: maxBytes,
    sizeCalculation: ({ value }) => ENTRY_BYTES + bytesOf(value),
  });
  return {
    get(key: string, { fetchedAt, report }: Inputs, now: number): Built<Value> | undefined {
      const built = entries.get(key);
      const holds =
        built &&
        built.fetchedAt === fetchedAt &&
        spanHolds(built.valid, now) &&
        isSameReport(built.report, report) &&
        built.report?.name === report?.name;
      return holds ? built : undefined;
    },
    set: (key: string, built: Built<Value>) => void entries.set(key, built),
  };
}
