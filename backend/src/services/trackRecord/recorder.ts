import { distanceKm } from '@stargazing/core/geo';
import { BLEND_RADIUS_KM } from '@stargazing/core/stations';
import { DAY_MS } from '@stargazing/core/time';
import {
  entriesAt,
  hourToRecordAt,
  TRACK_RECORD_DAYS,
  type RecordedHours,
} from '@stargazing/core/trackRecord';
import { listWatchedSites } from '../../db/forecasts/forecasts';
import { addRecordedHours, deleteOldDays } from '../../db/trackRecord/trackDays';
import { placeKeyOf, type ForecastSite } from '../forecasts/place';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';

const PLACES_PER_BATCH = 25;

/** Gives the job that adds an hour to each watched place's record. It never calls a provider. */
export function createRecorder(
  { db, clock }: Foundation,
  { forecasts, stations }: WeatherServices
) {
  let recordedHour: number | undefined;

  /** One site for each place, in the order of their keys, so that two backends cannot deadlock. */
  async function listSitesToRecord(now: number): Promise<ForecastSite[]> {
    const inRange = (await listWatchedSites(db, now)).filter(site => {
      const report = stations.chosenFor(site, now);
      return report && distanceKm(site, report) <= BLEND_RADIUS_KM;
    });
    inRange.sort((a, b) => a.placeKey - b.placeKey);
    return [...new Map(inRange.map(site => [site.placeKey, site])).values()];
  }

  async function recordBatch(sites: ForecastSite[], now: number) {
    const byPlace = new Map<number, RecordedHours>();
    for (const source of await forecasts.sourcesOf(sites)) {
      const latest = source?.reports[0];
      if (latest) {
        const reports = await stations.withHistory(latest);
        byPlace.set(placeKeyOf(source.site), entriesAt({ ...source, reports }, now));
      }
    }
    await addRecordedHours(db, byPlace);
  }

  return async function recordIfDue(signal: AbortSignal): Promise<void> {
    const now = clock.now();
    if (hourToRecordAt(now) === recordedHour) {
      return;
    }
    const sites = await listSitesToRecord(now);
    for (let start = 0; start < sites.length; start += PLACES_PER_BATCH) {
      signal.throwIfAborted();
      await recordBatch(sites.slice(start, start + PLACES_PER_BATCH), now);
    }
    await deleteOldDays(db, now - TRACK_RECORD_DAYS * DAY_MS);
    recordedHour = hourToRecordAt(now);
  };
}
