import pTimeout from 'p-timeout';
import { REFETCH_AFTER_MS } from '@stargazing/core/forecast';
import type { WeatherHour } from '@stargazing/core/schemas';
import { scoreHours } from '@stargazing/core/scoring';
import { isSummit, SUMMIT_RISE_M, summitCloudOf } from '@stargazing/core/summits';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import type { Clock } from '../../clock';
import type { Lease } from '../../db/forecasts/forecasts';
import { AEROSOL_EVERY_MS, CALLS } from '../../providers/openMeteo/costs';
import { ProviderError } from '../../providers/providerError';
import type { WeatherProvider } from '../../providers/types';
import { isTooSparse, keepStoredHours } from './keepStoredHours';
import { packHours, unpackHours } from './packedHours';
import { centreOf } from './place';

const AEROSOL_RETRY_MS = 2 * HOUR_MS;
const EXTRA_PATIENCE_MS = 1500;

interface FetchParts {
  clock: Clock;
  provider: WeatherProvider;
  /** Takes more calls from the budget, if it has them. */
  canSpend(calls: number): Promise<boolean>;
}

/** Fetches and scores a leased place, and gives its new row. The forecast itself is paid for. */
export async function fetchPlace({ clock, provider, canSpend }: FetchParts, lease: Lease) {
  const place = centreOf(lease.placeKey);
  const stored = lease.hours ? unpackHours(lease.hours) : [];
  const fetched = await provider.forecast(place);
  const now = clock.now();
  if (isTooSparse(fetched.hours, stored, now)) {
    throw new ProviderError('malformed', 'The reply has no cloud for much of the next two days');
  }
  const elevation = fetched.elevation ?? lease.elevation;

  /** What a forecast can do without. Asked for after it, so that an outage spends no calls here. */
  async function extra<Value>(calls: number, ask: () => Promise<Value>) {
    return (await canSpend(calls))
      ? pTimeout(ask(), { milliseconds: EXTRA_PATIENCE_MS }).catch(() => undefined)
      : undefined;
  }

  async function fetchSummit() {
    // The ground is asked for once; after a failure, again with each aerosol fetch.
    const mayBeSummit = elevation !== null && elevation >= SUMMIT_RISE_M && lease.isAerosolDue;
    const modelGround =
      lease.modelGround === null && mayBeSummit
        ? ((await extra(CALLS.modelGround, () => provider.modelGround(place))) ?? null)
        : lease.modelGround;
    const levels =
      elevation !== null && modelGround !== null && isSummit(elevation, modelGround)
        ? await extra(CALLS.cloudLevels, () =>
            provider.cloudLevels(place, { elevation, modelGround })
          )
        : undefined;
    return { modelGround, levels };
  }

  const [aerosol, { modelGround, levels }] = await Promise.all([
    lease.isAerosolDue ? extra(CALLS.aerosol, () => provider.aerosolDepth(place)) : undefined,
    fetchSummit(),
  ]);

  function withExtras(hour: WeatherHour): WeatherHour {
    const time = toMs(hour.time);
    const hazy = { ...hour, aerosolDepth: aerosol?.get(time) ?? null };
    return levels && elevation !== null
      ? { ...hazy, ...summitCloudOf(levels.get(time) ?? [], hour, elevation) }
      : hazy;
  }

  const hours = keepStoredHours(fetched.hours.map(withExtras), stored, now);
  const aerosolWaitMs = aerosol ? AEROSOL_EVERY_MS : AEROSOL_RETRY_MS;
  return {
    hours: packHours(scoreHours(hours, place)),
    elevation,
    modelGround,
    fetchedAt: toIso(now),
    dueAt: toIso(now + REFETCH_AFTER_MS),
    failures: 0,
    ...(lease.isAerosolDue && { aerosolDueAt: toIso(now + aerosolWaitMs) }),
  };
}
