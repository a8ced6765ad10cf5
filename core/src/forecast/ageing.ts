import type { Cell, Coordinates, Forecast, Hour, Station } from '../schemas';
import { nightOverAt, tonightDate } from '../sky';
import { BLEND_MAX_AGE_MS, blendStatusOf, withoutBlend } from '../stations';
import { floorToHour, HOUR_MS, offsetLookup, toMs } from '../time';
import { revisedNight } from './revisions';

export const REFETCH_AFTER_MS = HOUR_MS;
export const STALE_AFTER_MS = 6 * HOUR_MS;

export const isStale = (fetchedAt: string, now: number): boolean =>
  now - toMs(fetchedAt) > STALE_AFTER_MS;

/** A forecast as it stands later. `now` is null when the copy does not hold the current hour. */
export type AgedForecast = Omit<Forecast, 'now'> & { now: Hour | null };

const unblendedCell = (cell: Cell): Cell => {
  const { withoutStation, ...rest } = cell;
  return withoutStation ? { ...rest, ...withoutStation } : cell;
};

function unblendedStation(station: Station, now: number): Station {
  const status = blendStatusOf(station, station.distanceKm, now);
  const blendStatus = status === 'blended' ? 'hour-passed' : status;
  return { ...station, blended: false, blendStatus, blendEndsAt: null };
}

/** Brings a saved copy up to `now`: past nights go, verdicts move on and the blend ends. */
export function forecastAt(forecast: Forecast, site: Coordinates, now: number): AgedForecast {
  const { station } = forecast;
  const blendIsOver = !!station?.blendEndsAt && now >= toMs(station.blendEndsAt);
  const tonight = tonightDate(site, now, offsetLookup(forecast.utcOffsets));
  const nights = forecast.nights.map(night => {
    const revised = revisedNight(night, now);
    return blendIsOver && night.cells.some(cell => cell.withoutStation)
      ? { ...revised, cells: night.cells.map(unblendedCell) }
      : revised;
  });

  // A phone whose clock runs a little slow still gets the server's current hour.
  const current =
    floorToHour(now) <= toMs(forecast.now.time)
      ? forecast.now
      : nights.flatMap(night => night.cells).find(cell => toMs(cell.hour.time) === floorToHour(now))
          ?.hour;

  return {
    ...forecast,
    now: current ? (blendIsOver ? withoutBlend(current) : current) : null,
    station: station && blendIsOver ? unblendedStation(station, now) : station,
    nights: nights.filter(night => night.date >= tonight),
  };
}

/** When to build the forecast again: the hour turns, the night ends or the report gets too old. */
export function rebuildAt(forecast: AgedForecast, site: Coordinates, now: number): number {
  const { station, nights, utcOffsets } = forecast;
  const moments = [
    floorToHour(now) + HOUR_MS,
    nights[0] ? nightOverAt(site, nights[0].date, offsetLookup(utcOffsets)) : now,
    station ? toMs(station.observedAt) + BLEND_MAX_AGE_MS + 1 : now,
  ];
  return Math.min(...moments.filter(moment => moment > now));
}
