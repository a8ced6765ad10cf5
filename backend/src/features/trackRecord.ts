import { MINUTE_MS } from '@stargazing/core/time';
import { overallTrackRecordRoutes, siteTrackRecordRoutes } from '../api/trackRecord';
import type { WeatherServices } from '../services/forecasts/weatherServices';
import { createRecorder } from '../services/trackRecord/recorder';
import { createTrackRecords } from '../services/trackRecord/trackRecords';
import type { Feature, Platform } from './feature';

export function createTrackRecord(platform: Platform, weather: WeatherServices): Feature {
  const trackRecords = createTrackRecords(platform);
  return {
    routes: api => siteTrackRecordRoutes(api, trackRecords),
    publicRoutes: api => overallTrackRecordRoutes(api, trackRecords),
    jobs: [
      { name: 'record-forecasts', everyMs: 5 * MINUTE_MS, run: createRecorder(platform, weather) },
    ],
  };
}
