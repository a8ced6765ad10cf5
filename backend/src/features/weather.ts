import { setMaxListeners } from 'node:events';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { forecastRoutes } from '../api/forecast';
import type { Feature, Platform } from './feature';
import { createStationFeed } from '../providers/metar/client';
import { createOpenMeteo } from '../providers/openMeteo/client';
import { hostFor, isFreeHost } from '../providers/openMeteo/hosts';
import type { WeatherProvider } from '../providers/types';
import { createForecastService } from '../services/forecasts/forecastService';
import { createForecastViews } from '../services/forecasts/forecastViews';
import { FREE_HOST_PACING, OWN_HOST_PACING, type Pacing } from '../services/forecasts/pacing';
import type { WeatherServices } from '../services/forecasts/weatherServices';
import type { SiteForecasts } from '../services/sites/siteForecasts';
import { createStationService } from '../services/stations/stationService';

export interface Weather extends Feature, WeatherServices {
  siteForecasts: SiteForecasts;
}

export async function createWeather(
  platform: Platform,
  parts: { provider?: WeatherProvider; pacing?: Pacing } = {}
): Promise<Weather> {
  const { config, clock } = platform;
  const shutdown = new AbortController();
  const { signal } = shutdown;
  // Each download in progress listens.
  setMaxListeners(0, signal);

  const apiKey = config.openMeteoKey;
  const url = hostFor(config.openMeteoUrl, apiKey);
  const airUrl = hostFor(config.openMeteoAirUrl, apiKey);
  const {
    provider = createOpenMeteo({ url, airUrl, apiKey, clock, signal }),
    pacing = isFreeHost(url) ? FREE_HOST_PACING : OWN_HOST_PACING,
  } = parts;

  const feed = createStationFeed({ url: config.stationsUrl, signal });
  const stations = await createStationService(platform, feed);
  const forecasts = createForecastService(platform, stations, { provider, pacing, signal });
  const views = createForecastViews(platform, forecasts, stations);

  return {
    forecasts,
    stations,
    siteForecasts: {
      tonightAt: views.tonightAt,
      hoursAt: views.hoursAt,
      startFetchIfOld: forecasts.startFetchIfOld,
    },
    routes: api => forecastRoutes(api, views),
    jobs: [
      { name: 'import-stations', everyMs: MINUTE_MS, run: stations.importIfDue },
      { name: 'prune-forecasts', everyMs: HOUR_MS, run: forecasts.prune },
    ],
    health: stations.health,
    async stop() {
      shutdown.abort();
      await Promise.all([forecasts.settle(), stations.settle()]);
    },
  };
}
