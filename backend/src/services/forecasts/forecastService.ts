import DataLoader from 'dataloader';
import pTimeout from 'p-timeout';
import type { ForecastSource } from '@stargazing/core/forecast';
import { REFRESH_PROBLEM_WORDS } from '@stargazing/core/refresh';
import type { RefreshProblem } from '@stargazing/core/schemas';
import { isSummit } from '@stargazing/core/summits';
import { DAY_MS, remembered, toMs } from '@stargazing/core/time';
import {
  deleteForecasts,
  listFetchTimes,
  listStoredForecasts,
  type StoredForecast,
} from '../../db/forecasts/forecasts';
import { ApiError } from '../../errors';
import type { Foundation } from '../foundation';
import { createMemoryCache } from '../memoryCache';
import { utcOffsetsIn } from '../sites/zones';
import type { StationService } from '../stations/stationService';
import { isYoungerThan } from './fetchAge';
import { placeRefreshed } from './fetchAttempt';
import { maxAgeOf, type FetchRequest } from './fetchRequest';
import { unpackHours } from './packedHours';
import { placeKeyOf, type ForecastSite, type OwnedSite, type PlaceKey } from './place';
import { createRecentRows } from './recentRows';
import { createRefresher, isRefusal, type RefreshSettings } from './refresher';

/** How long a reply waits for the provider. The app gives up at 8 seconds. */
const PATIENCE_MS = { withStoredHours: 3000, withNothing: 5000 };

/** The stored hours reach this far past their fetch. */
const HORIZON_DAYS = 9;

export interface StoredSource extends ForecastSource {
  /** Only on a summit. */
  modelGround?: number;
}

export interface FetchState {
  fetchedAt: number;
  /** Present when a newer forecast was wanted and could not be had. */
  problem?: RefreshProblem;
}

const placeKeysOf = (sites: readonly ForecastSite[]) => [...new Set(sites.map(placeKeyOf))];

export const forecastUnavailable = (problem: RefreshProblem = 'provider-failing') =>
  new ApiError(
    503,
    'forecast_unavailable',
    `${REFRESH_PROBLEM_WORDS[problem]} Nothing is stored for this site yet.`,
    { retryAfterSeconds: problem === 'provider-failing' ? 5 : 600 }
  );

/** Stored forecasts, and the rules for when they are fetched again. */
export function createForecastService(
  foundation: Foundation,
  stations: Pick<StationService, 'chosenFor'>,
  settings: RefreshSettings
) {
  const { db, bus, clock } = foundation;

  // One query for all the places of a list.
  const storedFetchTimes = new DataLoader(
    async (keys: readonly PlaceKey[]) => {
      const rows = await listFetchTimes(db, keys);
      const times = new Map(rows.map(row => [row.placeKey, row.fetchedAt]));
      return keys.map(key => times.get(key));
    },
    { cache: false }
  );
  const fetchTimes = createMemoryCache<number>(foundation, async key => {
    const fetchedAt = await storedFetchTimes.load(Number(key));
    return fetchedAt ? toMs(fetchedAt) : undefined;
  });
  bus.subscribe(placeRefreshed, ({ placeKey }) => fetchTimes.forget(String(placeKey)));
  const recentRows = createRecentRows(db, key => fetchTimes.get(String(key)));
  const refresher = createRefresher(foundation, settings, recentRows.keep);

  /** Each site's row is unpacked when asked for, which is most of the work. */
  function sourcesIn(rows: readonly StoredForecast[], sites: readonly ForecastSite[]) {
    const stored = new Map(rows.map(row => [row.placeKey, row]));
    // Hours that no other site needs are not kept, as collecting them later costs more.
    const hoursOf = sites.length > rows.length ? remembered(unpackHours) : unpackHours;
    return (site: ForecastSite): StoredSource | null => {
      const row = stored.get(placeKeyOf(site));
      if (!row) {
        return null;
      }
      const now = clock.now();
      const report = stations.chosenFor(site, now);
      const { elevation, modelGround } = row;
      return {
        site: { lat: site.lat, lon: site.lon },
        utcOffsets: utcOffsetsIn(site.timezone, now, HORIZON_DAYS + 1),
        elevation,
        ...(modelGround !== null && isSummit(elevation, modelGround) && { modelGround }),
        fetchedAt: row.fetchedAt,
        hours: hoursOf(row.hours),
        reports: report ? [report] : [],
      };
    };
  }

  /** From the database, since an alert cannot be taken back. */
  const sourcesOf = async (sites: readonly ForecastSite[]) =>
    sites.map(sourcesIn(await listStoredForecasts(db, placeKeysOf(sites)), sites));

  const isRecent = (request: FetchRequest, fetchedAt: number) =>
    isYoungerThan(maxAgeOf(request), fetchedAt, clock.now());

  return {
    /** What is stored, with the chosen station's latest report. Never fetches. */
    sourcesOf,
    sourceOf: async (site: ForecastSite) => (await sourcesOf([site]))[0] ?? null,

    /** The same for showing, as of the fetch times that this backend knows. */
    sourcesToShow: async (sites: readonly ForecastSite[]) =>
      sourcesIn(await recentRows.list(placeKeysOf(sites)), sites),

    watchedSitesToRefresh: settings.budget.watchedSitesToRefresh,

    /** Why watched places cannot be kept fresh, if they cannot. Up to a minute old. */
    watchProblem: settings.budget.watchProblem,

    /** Fetches a watched site's place if it is due, behind everyone who is waiting. */
    refreshIfDue: (site: OwnedSite) => refresher.startOrJoin({ site, cause: 'watch' }).outcome,

    /** Called on the backend that fetched. */
    onRefreshed(listener: (placeKey: PlaceKey) => unknown) {
      bus.subscribe(placeRefreshed, ({ placeKey }, { local }) => local && listener(placeKey));
    },

    /** When the stored forecast was fetched. Starts a fetch if it is old or missing. */
    async fetchTimeWithoutWaiting(site: OwnedSite): Promise<number | undefined> {
      const fetchedAt = await fetchTimes.get(String(placeKeyOf(site)));
      const request: FetchRequest = { site, cause: fetchedAt === undefined ? 'save' : 'list' };
      if (fetchedAt === undefined || !isRecent(request, fetchedAt)) {
        refresher.startOrJoin(request);
      }
      return fetchedAt;
    },

    /** Waits a few seconds for a fetch if the stored one is old. Throws a 503 if there is none. */
    async waitForRecentFetch(site: OwnedSite, { isPull = false } = {}): Promise<FetchState> {
      const key = String(placeKeyOf(site));
      const request: FetchRequest = { site, cause: isPull ? 'pull' : 'open' };
      const stored = await fetchTimes.get(key);
      if (stored !== undefined && isRecent(request, stored)) {
        return { fetchedAt: stored };
      }
      const pending = refresher.startOrJoin(request);
      // Once a fetch has proved slow, those who come later get the stored hours at once.
      const patienceMs =
        stored === undefined
          ? PATIENCE_MS.withNothing
          : PATIENCE_MS.withStoredHours - (performance.now() - pending.startedAt);
      const waiting = { milliseconds: Math.max(1, patienceMs), message: false as const };
      const outcome = await pTimeout(pending.outcome, waiting);
      if (outcome === 'skipped') {
        // Another backend may have stored it, and its event may still be on the way.
        fetchTimes.forget(key);
      }
      const fetchedAt = await fetchTimes.get(key);
      const problem = isRefusal(outcome) ? outcome : 'provider-failing';
      if (fetchedAt === undefined) {
        throw forecastUnavailable(problem);
      }
      return isRecent(request, fetchedAt) ? { fetchedAt } : { fetchedAt, problem };
    },

    startFetchIfOld: (site: OwnedSite) => void refresher.startOrJoin({ site, cause: 'save' }),

    refusalAt: (site: OwnedSite) => refresher.latestRefusalOf({ site, cause: 'save' }),

    async prune(): Promise<void> {
      const now = clock.now();
      await deleteForecasts(db, { unused: now, spent: now - HORIZON_DAYS * DAY_MS });
      fetchTimes.forgetAll();
      await settings.budget.prune();
    },

    /** Resolves when the fetches now under way have ended. */
    settle: refresher.settle,
  };
}

export type ForecastService = ReturnType<typeof createForecastService>;
