import pTimeout from 'p-timeout';
import { REFETCH_AFTER_MS } from '@stargazing/core/forecast';
import { scoreHours } from '@stargazing/core/scoring';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import type { Lease } from '../../db/forecasts/forecasts';
import type { Foundation } from '../foundation';
import type { WeatherProvider } from '../../providers/types';
import { packHours, unpackHours } from './packedHours';
import { centreOf } from './place';

const AEROSOL_EVERY_MS = 6 * HOUR_MS;
/** One more call every second refresh keeps the average at 3. */
const AEROSOL_RETRY_MS = 2 * HOUR_MS;
const AEROSOL_PATIENCE_MS = 1500;

export const isAerosolDue = (lease: Lease, now: number) => toMs(lease.aerosolDueAt) <= now;

function storedAerosol({ hours }: Lease) {
  return new Map(hours ? unpackHours(hours).map(hour => [toMs(hour.time), hour.aerosolDepth]) : []);
}

/** Fetches and scores a leased place, and gives its new row. */
export async function fetchPlace({ clock }: Foundation, provider: WeatherProvider, lease: Lease) {
  const place = centreOf(lease.placeKey);
  const wantsAerosol = isAerosolDue(lease, clock.now());
  const { hours, elevation } = await provider.forecast(place);
  const now = clock.now();

  // Asked for afterwards, so that retries during an outage spend no calls on it.
  const aerosol = wantsAerosol
    ? await pTimeout(provider.aerosolDepth(place), { milliseconds: AEROSOL_PATIENCE_MS }).catch(
        () => undefined
      )
    : undefined;
  const depths = aerosol ?? storedAerosol(lease);
  const scored = scoreHours(hours, place);
  scored.forEach(hour => (hour.aerosolDepth = depths.get(toMs(hour.time)) ?? null));

  return {
    hours: packHours(scored),
    elevation,
    fetchedAt: toIso(now),
    dueAt: toIso(now + REFETCH_AFTER_MS),
    failures: 0,
    aerosolDueAt: wantsAerosol
      ? toIso(now + (aerosol ? AEROSOL_EVERY_MS : AEROSOL_RETRY_MS))
      : lease.aerosolDueAt,
  };
}
