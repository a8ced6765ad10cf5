import pTimeout from 'p-timeout';
import { REFETCH_AFTER_MS, type ForecastSource } from '@stargazing/core/forecast';
import { DAY_MS, MINUTE_MS, toMs } from '@stargazing/core/time';
import { deleteForecasts, findFetchState, listStoredForecasts } from '../../db/forecasts/forecasts';
import { ApiError } from '../../errors';
import type { Foundation } from '../foundation';
import { createMemoryCache } from '../memoryCache';
import type { StationService } from '../stations/stationService';
import { utcOffsetsIn } from '../sites/zones';
import { unpackHours } from './packedHours';
import { placeKeyOf, type ForecastSite, type PlaceKey } from './place';
import { createRefresher, placeRefreshed, type RefreshSettings } from './refresher';

const PULL_AFTER_MS = MINUTE_MS;

/** How long a reply waits for the provider. The app gives up at 8 seconds. */
const PATIENCE_MS = { withStoredHours: 3000, withNothing: 5000 };

/** The stored hours reach this far past their fetch. */
const HORIZON_DAYS = 9;

export const forecastUnavailable = () =>
  new ApiError(
    503,
    'forecast_unavailable',
    'The weather service is not answering, and nothing is stored for this site yet',
    { retryAfterSeconds: 5 }
  );

/** Stored forecasts, and the rules for when they are fetched again. */
export function createForecastService(
  foundation: Foundation,
  stations: Pick<StationService, 'chosenFor'>,
  settings: RefreshSettings
) {
  const { db, bus, clock } = foundation;
  const refresher = createRefresher(foundation, settings);

  const fetchTimes = createMemoryCache<number>(foundation, async key => {
    const fetchedAt = (await findFetchState(db, Number(key)))?.fetchedAt;
    return fetchedAt ? toMs(fetchedAt) : undefined;
  });
  bus.subscribe(placeRefreshed, ({ placeKey }) => fetchTimes.forget(String(placeKey)));

  async function sourcesOf(sites: readonly ForecastSite[]): Promise<(ForecastSource | null)[]> {
    const rows = await listStoredForecasts(db, [...new Set(sites.map(placeKeyOf))]);
    const stored = new Map(
      rows.map(row => [row.placeKey, { ...row, hours: unpackHours(row.hours) }])
    );
    const now = clock.now();
    return sites.map(site => {
      const forecast = stored.get(placeKeyOf(site));
      if (!forecast) {
        return null;
      }
      const report = stations.chosenFor(site, now);
      return {
        site: { lat: site.lat, lon: site.lon },
        utcOffsets: utcOffsetsIn(site.timezone, now, HORIZON_DAYS + 1),
        elevation: forecast.elevation,
        fetchedAt: forecast.fetchedAt,
        hours: forecast.hours,
        reports: report ? [report] : [],
      };
    });
  }

  return {
    /** What is stored, with the chosen station's latest report. Never fetches. */
    sourcesOf,
    sourceOf: async (site: ForecastSite) => (await sourcesOf([site]))[0] ?? null,

    /** Fetches the site's place if it is due, behind everyone who is waiting. */
    refreshIfDue: (site: ForecastSite) => refresher.inBackground(placeKeyOf(site)).outcome,

    /** Called on the backend that fetched. */
    onRefreshed(listener: (placeKey: PlaceKey) => unknown) {
      bus.subscribe(placeRefreshed, ({ placeKey }, { local }) => local && listener(placeKey));
    },

    /** When the stored forecast was fetched. Starts a fetch if it is old or missing. */
    async fetchTimeWithoutWaiting(site: ForecastSite): Promise<number | undefined> {
      const key = placeKeyOf(site);
      const fetchedAt = await fetchTimes.get(String(key));
      if (fetchedAt === undefined) {
        refresher.forPerson(key, REFETCH_AFTER_MS);
      } else if (clock.now() - fetchedAt >= REFETCH_AFTER_MS) {
        refresher.inBackground(key);
      }
      return fetchedAt;
    },

    /** Waits a few seconds for a fetch if the stored one is old. Throws a 503 if there is none. */
    async waitForRecentFetch(site: ForecastSite, { isPull = false } = {}): Promise<number> {
      const key = placeKeyOf(site);
      const maxAgeMs = isPull ? PULL_AFTER_MS : REFETCH_AFTER_MS;
      const stored = await fetchTimes.get(String(key));
      if (stored !== undefined && clock.now() - stored < maxAgeMs) {
        return stored;
      }
      const { outcome, startedAt } = refresher.forPerson(key, maxAgeMs);
      // Once a fetch has proved slow, those who come later get the stored hours at once.
      const patienceMs =
        stored === undefined
          ? PATIENCE_MS.withNothing
          : PATIENCE_MS.withStoredHours - (performance.now() - startedAt);
      const waiting = { milliseconds: Math.max(1, patienceMs), message: false as const };
      if ((await pTimeout(outcome, waiting)) === 'skipped') {
        // Another backend may have stored it, and its event may still be on the way.
        fetchTimes.forget(String(key));
      }
      const fetchedAt = await fetchTimes.get(String(key));
      if (fetchedAt === undefined) {
        throw forecastUnavailable();
      }
      return fetchedAt;
    },

    startFetchIfOld: (site: ForecastSite) =>
      void refresher.forPerson(placeKeyOf(site), REFETCH_AFTER_MS),

    async prune(): Promise<void> {
      const now = clock.now();
      await deleteForecasts(db, { unused: now, spent: now - HORIZON_DAYS * DAY_MS });
      fetchTimes.forgetAll();
    },

    /** Resolves when the fetches now under way have ended. */
    settle: refresher.settle,
  };
}

export type ForecastService = ReturnType<typeof createForecastService>;
