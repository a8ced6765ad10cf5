import { setImmediate as yieldToRequests } from 'node:timers/promises';
import pLimit from 'p-limit';
import {
  blendedHours,
  buildForecast,
  buildVerdicts,
  rebuildAt,
  summariseTonight,
  type ForecastSource,
  type ForecastVerdicts,
} from '@stargazing/core/forecast';
import type { RefreshProblem, Tier, Tonight } from '@stargazing/core/schemas';
import { toMs } from '@stargazing/core/time';
import type { Foundation } from '../foundation';
import type { StationService } from '../stations/stationService';
import { createBuiltCache, type Built } from './builtCache';
import { encodeReply, type EncodedReply, type Encoding } from './encodedReply';
import { forecastUnavailable, type ForecastService, type StoredSource } from './forecastService';
import type { ForecastSite, OwnedSite } from './place';

const MEGABYTE = 1024 * 1024;
const TONIGHT_BYTES = 1000;

export interface ReplyRequest {
  tier: Tier;
  encoding: Encoding;
  isPull: boolean;
}

// By the exact position, since the distance to a station decides the blend.
const keyOf = ({ lat, lon, timezone }: ForecastSite, tier: Tier) =>
  `${lat} ${lon} ${timezone} ${tier}`;

const builtFrom = <Value>(
  source: ForecastSource,
  forecast: ForecastVerdicts,
  now: number,
  value: Value
): Built<Value> => ({
  value,
  fetchedAt: toMs(source.fetchedAt),
  report: source.reports[0],
  valid: { start: now, end: rebuildAt(forecast, source.site, now) },
});

/** What the API shows of stored forecasts, each built once for as long as it holds. */
export function createForecastViews(
  { clock }: Foundation,
  forecasts: ForecastService,
  stations: StationService
) {
  const replies = createBuiltCache<EncodedReply>(64 * MEGABYTE, ({ body }) => body.length);
  const tonights = createBuiltCache<Tonight | null>(48 * MEGABYTE, () => TONIGHT_BYTES);
  // More would only make every other request wait longer between their turns.
  const oneListAtOnce = pLimit(1);
  const building = new Map<string, Promise<EncodedReply>>();

  const findSource = async (site: ForecastSite) => (await forecasts.sourcesToShow([site]))(site);

  async function storedSource(site: ForecastSite): Promise<StoredSource> {
    const source = await findSource(site);
    if (!source) {
      throw forecastUnavailable();
    }
    return source;
  }

  async function buildReply(
    key: string,
    site: ForecastSite,
    { tier, encoding }: ReplyRequest,
    refreshProblem?: RefreshProblem
  ) {
    // Cheap requests go first, and the other replies that are wanted join `building`.
    await yieldToRequests();
    const now = clock.now();
    const latest = stations.chosenFor(site, now);
    const [source, reports] = await Promise.all([
      storedSource(site),
      latest ? stations.withHistory(latest) : [],
    ]);
    source.reports = reports;
    const { modelGround } = source;
    const forecast = { ...buildForecast(source, tier, now), modelGround, refreshProblem };
    const reply = await encodeReply(forecast, encoding, { othersAreWaiting: building.size > 1 });
    replies.set(key, builtFrom(source, forecast, now, reply));
    return reply;
  }

  function buildTonight(site: ForecastSite, source: ForecastSource, tier: Tier) {
    const now = clock.now();
    const forecast = buildVerdicts(source, tier, now);
    const tonight = summariseTonight(forecast, site, now);
    tonights.set(keyOf(site, tier), builtFrom(source, forecast, now, tonight));
    return tonight;
  }

  return {
    async replyFor(site: OwnedSite, request: ReplyRequest): Promise<EncodedReply> {
      const { fetchedAt, problem } = await forecasts.waitForRecentFetch(site, request);
      const now = clock.now();
      const report = stations.chosenFor(site, now);
      const key = `${keyOf(site, request.tier)} ${request.encoding} ${problem}`;
      const built = replies.get(key, { fetchedAt, report }, now);
      if (built) {
        return built.value;
      }
      const work = `${key} ${fetchedAt} ${report?.raw}`;
      const reply =
        building.get(work) ??
        buildReply(key, site, request, problem).finally(() => building.delete(work));
      building.set(work, reply);
      return reply;
    },

    async tonightAt(sites: readonly OwnedSite[], tier: Tier): Promise<(Tonight | null)[]> {
      const fetchTimes = await Promise.all(sites.map(forecasts.fetchTimeWithoutWaiting));
      const now = clock.now();
      const found = new Map<ForecastSite, Tonight | null>();
      const unbuilt: ForecastSite[] = [];
      for (const [index, site] of sites.entries()) {
        const fetchedAt = fetchTimes[index];
        if (fetchedAt === undefined) {
          continue;
        }
        const report = stations.chosenFor(site, now);
        const built = tonights.get(keyOf(site, tier), { fetchedAt, report }, now);
        if (built) {
          found.set(site, built.value);
        } else {
          unbuilt.push(site);
        }
      }

      if (unbuilt.length > 0) {
        await oneListAtOnce(async () => {
          const sourceOf = await forecasts.sourcesToShow(unbuilt);
          for (const site of unbuilt) {
            const source = sourceOf(site);
            found.set(site, source ? buildTonight(site, source, tier) : null);
            await yieldToRequests();
          }
        });
      }
      return sites.map(site => found.get(site) ?? null);
    },

    async hoursAt(site: OwnedSite) {
      let source = await findSource(site);
      if (!source) {
        await forecasts.waitForRecentFetch(site);
        source = await storedSource(site);
      }
      return { fetchedAt: source.fetchedAt, hours: blendedHours(source, clock.now()) };
    },
  };
}

export type ForecastViews = ReturnType<typeof createForecastViews>;
