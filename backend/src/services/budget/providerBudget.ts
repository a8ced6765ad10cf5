import { STALE_AFTER_MS } from '@stargazing/core/forecast';
import type { WatchProblem } from '@stargazing/core/schemas';
import { isSummit } from '@stargazing/core/summits';
import { HOUR_MS, MINUTE_MS, toMs } from '@stargazing/core/time';
import { listWatchedSites, type WatchedSite } from '../../db/forecasts/forecasts';
import {
  addCalls,
  deleteOldCalls,
  readDayCalls,
  readKeyRefused,
  writeKeyRefused,
} from '../../db/forecasts/providerCalls';
import { isDatedAhead } from '../forecasts/fetchAge';
import type { Foundation } from '../foundation';
import { groupedBy } from '../groupedBy';
import { refusalOf, type Claim, type Refusal } from './claims';
import type { HostLimits } from './hostLimits';
import { planWatch, type WatchedPlace } from './watchPlan';

const OPERATOR_WARNINGS: Record<WatchProblem, string> = {
  'over-budget':
    "Open-Meteo's daily budget cannot keep every watched place fresh, so alerts may be missed. Set OPEN_METEO_KEY, or raise OPEN_METEO_DAILY_CALLS to what your plan allows",
  'key-refused':
    'Open-Meteo refuses the API key, so no forecast is updating and alerts will stop. Check OPEN_METEO_KEY',
};

function placeOf(site: WatchedSite, now: number): WatchedPlace {
  const fetchedAt = site.fetchedAt === null ? null : toMs(site.fetchedAt);
  return {
    lat: site.lat,
    lon: site.lon,
    // The true age of such a fetch is unknown, so it goes first.
    fetchedAt: fetchedAt !== null && isDatedAhead(fetchedAt, now) ? 0 : fetchedAt,
    isSummit: isSummit(site.elevation, site.modelGround),
    isDue: site.isDue,
  };
}

/** One budget of provider calls for every backend on the database. */
export function createProviderBudget({ db, clock, log }: Foundation, limits: HostLimits) {
  let latest: { minute: number; survey: ReturnType<typeof readSurvey> } | undefined;
  let lastWarning = '';

  function warnHourly(problem: WatchProblem, watchedPlaces: number, now: number) {
    const warning = `${problem} ${Math.floor(now / HOUR_MS)}`;
    if (warning !== lastWarning) {
      lastWarning = warning;
      log.warn({ watchedPlaces, dailyCalls: limits.dailyCalls }, OPERATOR_WARNINGS[problem]);
    }
  }

  async function readSurvey(now: number) {
    const [sites, spent, isKeyRefused] = await Promise.all([
      listWatchedSites(db, now),
      readDayCalls(db, now),
      readKeyRefused(db),
    ]);
    const sitesByKey = groupedBy(sites, site => site.placeKey);
    const sitesAt = new Map([...sitesByKey.values()].map(all => [placeOf(all[0], now), all]));
    const places = [...sitesAt.keys()];
    const { toRefresh, ...plan } = planWatch(places, spent, limits.dailyCalls, now);

    const budgetProblem = plan.isOverBudget ? 'over-budget' : null;
    const problem: WatchProblem | null = isKeyRefused ? 'key-refused' : budgetProblem;
    if (problem) {
      warnHourly(problem, places.length, now);
    }
    const isStale = ({ fetchedAt }: WatchedPlace) => now - (fetchedAt ?? now) > STALE_AFTER_MS;
    return {
      plan,
      problem,
      watchedPlaces: places.length,
      staleWatchedPlaces: places.filter(isStale).length,
      sitesToRefresh: toRefresh.flatMap(place => sitesAt.get(place) ?? []),
    };
  }

  /** The watched places and the plan for them, read at most once a minute unless forgotten. */
  function currentSurvey() {
    const now = clock.now();
    const minute = Math.floor(now / MINUTE_MS);
    if (latest?.minute !== minute) {
      latest = { minute, survey: readSurvey(now) };
      latest.survey.catch(forgetSurvey);
    }
    return latest.survey;
  }

  function forgetSurvey() {
    latest = undefined;
  }

  async function charge({ need, profileId }: Claim, calls: number, at: number) {
    const isForWatch = need === 'watch' || need === 'first-watch';
    return addCalls(db, { calls, at, isForWatch, profileId });
  }

  return {
    /**
     * Counts the calls, or gives the reason not to make them. They are counted first and taken back
     * if refused, so backends that race can never overspend.
     */
    async spend(claim: Claim, calls: number, now: number): Promise<Refusal | null> {
      const { plan } = await currentSurvey();
      const refusal = refusalOf(claim, calls, await charge(claim, calls, now), { limits, plan });
      if (refusal) {
        await charge(claim, -calls, now);
      }
      return refusal;
    },

    /** For calls that the provider did not count. */
    refund: (claim: Claim, calls: number, spentAt: number) => charge(claim, -calls, spentAt),

    async recordKeyRefused(isRefused: boolean): Promise<void> {
      if (isRefused !== ((await currentSurvey()).problem === 'key-refused')) {
        await writeKeyRefused(db, isRefused);
        forgetSurvey();
        await currentSurvey();
      }
    },

    /** The sites with an enabled rule whose place's turn has come. */
    async watchedSitesToRefresh(): Promise<WatchedSite[]> {
      forgetSurvey();
      return (await currentSurvey()).sitesToRefresh;
    },

    watchProblem: async () => (await currentSurvey()).problem,

    async health() {
      const [{ problem, watchedPlaces, staleWatchedPlaces }, calls] = await Promise.all([
        currentSurvey(),
        readDayCalls(db, clock.now()),
      ]);
      return {
        warning: problem && OPERATOR_WARNINGS[problem],
        callsToday: calls.day,
        dailyCalls: limits.dailyCalls === Infinity ? null : limits.dailyCalls,
        watchedPlaces,
        staleWatchedPlaces,
      };
    },

    prune: () => deleteOldCalls(db, clock.now()),
  };
}

export type ProviderBudget = ReturnType<typeof createProviderBudget>;
