import { LRUCache } from 'lru-cache';
import { toMs } from '@stargazing/core/time';
import { listStoredForecasts, type StoredForecast } from '../../db/forecasts/forecasts';
import type { Db } from '../../db/database';
import type { PlaceKey } from './place';

// About a thousand places.
const MAX_BYTES = 32 * 1024 * 1024;

/**
 * The rows that this backend last wrote or read. One row is built into many replies: for each
 * site, tier and encoding, and again after each station report and turn of the hour.
 */
export function createRecentRows(
  db: Db,
  fetchTimeOf: (key: PlaceKey) => Promise<number | undefined>
) {
  const rows = new LRUCache<PlaceKey, StoredForecast>({
    maxSize: MAX_BYTES,
    sizeCalculation: row => row.hours.length,
  });
  const keep = (row: StoredForecast) => void rows.set(row.placeKey, row);

  async function keptRow(key: PlaceKey) {
    const row = rows.get(key);
    return row && toMs(row.fetchedAt) === (await fetchTimeOf(key)) ? row : undefined;
  }

  return {
    keep,

    /** Goes to the database for the places that are not kept, or have been fetched again since. */
    async list(keys: readonly PlaceKey[]): Promise<StoredForecast[]> {
      const kept = await Promise.all(keys.map(keptRow));
      const missing = keys.filter((_, index) => !kept[index]);
      const read = missing.length > 0 ? await listStoredForecasts(db, missing) : [];
      read.forEach(keep);
      return [...kept.filter(row => row !== undefined), ...read];
    },
  };
}
