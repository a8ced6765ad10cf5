import { floorToHour } from '@stargazing/core/time';
import {
  addToTallies,
  emptyLeadRecords,
  type OverallTrackRecord,
  type TrackRecord,
} from '@stargazing/core/trackRecord';
import { LRUCache } from 'lru-cache';
import type { Site } from '../../db/sites/locations';
import { findRecordedHours, isWatched, listRecordedPlaces } from '../../db/trackRecord/trackDays';
import { placeKeyOf } from '../forecasts/place';
import type { Foundation } from '../foundation';

export function createTrackRecords({ db, clock }: Foundation) {
  async function tallyOf(placeKeys: number[]) {
    const leads = emptyLeadRecords();
    for (const placeKey of placeKeys) {
      addToTallies(leads, await findRecordedHours(db, placeKey), clock.now());
    }
    return leads;
  }

  // It reads every place's record, so it is worked out at most once an hour.
  const overallByHour = new LRUCache<number, OverallTrackRecord>({
    max: 1,
    ignoreFetchAbort: true,
    async fetchMethod() {
      const placeKeys = await listRecordedPlaces(db);
      return { places: placeKeys.length, leads: await tallyOf(placeKeys) };
    },
  });

  return {
    ofSite: async (site: Site): Promise<TrackRecord> => ({
      isWatched: await isWatched(db, site.id),
      leads: await tallyOf([placeKeyOf(site)]),
    }),
    overall: () => overallByHour.forceFetch(floorToHour(clock.now())),
  };
}

export type TrackRecords = ReturnType<typeof createTrackRecords>;
