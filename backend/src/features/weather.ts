import { setMaxListeners } from 'node:events';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { forecastRoutes } from '../api/forecast';
import type { Feature, Platform } from './feature';
import { createStationFeed } from '../providers/metar/client';
import { createOpenMeteo } from '../providers/openMeteo/client';
import { hostFor } from '../providers/openMeteo/hosts';
import type { WeatherProvider } from '../providers/types';
import { hostLimitsFor, type HostLimits } from '../services/budget/hostLimits';
import { createProviderBudget } from '../services/budget/providerBudget';
import { createForecastService } from '../services/forecasts/forecastService';
import { createForecastViews } from '../services/forecasts/forecastViews';
import type { WeatherServices } from '../services/forecasts/weatherServices';
import type { SiteForecasts } from '../services/sites/siteForecasts';
import { createStationService } from '../services/stations/stationService';

export interface Weather extends Feature, WeatherServices {
  siteForecasts: SiteForecasts;
}

export async function createWeather(
  platform: Platform,
  parts: { provider?: WeatherProvider; limits?: HostLimits } = {}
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
    limits = hostLimitsFor(url, apiKey, config.openMeteoDailyCalls),
  } = parts;

  const feed = createStationFeed({ url: config.stationsUrl, signal });
  const stations = await createStationService(platform, feed);
  const budget = createProviderBudget(platform, limits);
  const { concurrency } = limits;
  const forecasts = createForecastService(platform, stations, {
    provider,
    budget,
    concurrency,
    signal,
  });
  const views = createForecastViews(platform, forecasts, stations);

  return {
    forecasts,
    stations,
    siteForecasts: {
      tonightAt: views.tonightAt,
      hoursAt: views.hoursAt,
      startFetchIfOld: forecasts.startFetchIfOld,
      refusalAt: forecasts.refusalAt,
    },
    routes: api => forecastRoutes(api, views),
    jobs: [
      { name: 'import-stations', everyMs: MINUTE_MS, run: stations.importIfDue },
      { name: 'prune-forecasts', everyMs: HOUR_MS, run: forecasts.prune },
    ],
    async health() {
      // The budget's figures read many tables, and the server still serves while one is locked.
      const [ofStations, ofForecasts] = await Promise.all([
        stations.health(),
        budget.health().catch(() => null),
      ]);
      return { ...ofStations, forecasts: ofForecasts };
    },
    async stop() {
      shutdown.abort();
      await Promise.all([forecasts.settle(), stations.settle()]);
    },
  };
}
