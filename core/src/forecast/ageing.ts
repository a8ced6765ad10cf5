import type { Cell, Coordinates, Forecast, Night, Station, Tier } from '../schemas';
import { nightOverAt, tonightDate } from '../sky';
import { BLEND_MAX_AGE_MS, blendStatusOf, withoutBlend, withoutOldObservation } from '../stations';
import { floorToHour, HOUR_MS, offsetLookup, shiftDate, spanHolds, toMs } from '../time';
import { blockAt, hourOfCell, type AgedHour } from './blockHours';
import { WINDOW_NIGHTS } from './buildForecast';
import { cellSpan } from './cells';
import { judgementAt, revisedNight } from './revisions';
import type { ForecastVerdicts } from './tonight';

export const REFETCH_AFTER_MS = HOUR_MS;
export const STALE_AFTER_MS = 6 * HOUR_MS;

export const isStale = (fetchedAt: string, now: number): boolean =>
  now - toMs(fetchedAt) > STALE_AFTER_MS;

/** A forecast as it stands later. `now` is null once the copy has run out of hours. */
export type AgedForecast = Omit<Forecast, 'now'> & { now: AgedHour | null };

/** The same cell, without what the station no longer vouches for. */
function withoutOldReports(cell: Cell, blendIsOver: boolean, now: number): Cell {
  let aged = withoutOldObservation(cell, now);
  if (blendIsOver && aged.withoutStation) {
    const { withoutStation, ...rest } = aged;
    aged = { ...rest, ...withoutStation };
  }
  const hour = withoutOldObservation(aged.hour, now);
  return hour === aged.hour ? aged : { ...aged, hour };
}

function unblendedStation(station: Station, now: number): Station {
  const status = blendStatusOf(station, station.distanceKm, now);
  const blendStatus = status === 'blended' ? 'hour-passed' : status;
  return { ...station, blended: false, blendStatus, blendEndsAt: null };
}

/** Keeps the night's identity when no cell has changed, so that it is not drawn again. */
function withCells(night: Night, change: (cell: Cell) => Cell): Night {
  const cells = night.cells.map(change);
  return cells.every((cell, index) => cell === night.cells[index]) ? night : { ...night, cells };
}

/** Brings a saved copy up to `now`: past nights go, verdicts move on and station reports lapse. */
export function forecastAt(forecast: Forecast, site: Coordinates, now: number): AgedForecast {
  const { station, tier, elevation } = forecast;
  const blendIsOver = !!station?.blendEndsAt && now >= toMs(station.blendEndsAt);
  const tonight = tonightDate(site, now, offsetLookup(forecast.utcOffsets));
  const ageCell = (cell: Cell) => withoutOldReports(cell, blendIsOver, now);

  function ageNight(saved: Night): Night {
    const night = withCells(saved, ageCell);
    if (tier === 'premium' && night.date === tonight && night.revisions.length === 0) {
      const hours = night.cells.map(cell => cell.hour);
      return { ...night, ...judgementAt({ site, elevation, hours }, now) };
    }
    const revised = revisedNight(night, now);
    return withCells(revised, cell => blockAt(cell, revised.bestHour, site, now));
  }

  function currentHour(): AgedHour | null {
    // A phone whose clock runs a little slow still gets the server's current hour.
    if (floorToHour(now) <= toMs(forecast.now.time)) {
      return withoutOldObservation(blendIsOver ? withoutBlend(forecast.now) : forecast.now, now);
    }
    const cells = [...forecast.morningCells, ...forecast.nights.flatMap(night => night.cells)];
    const cell = cells.find(one => spanHolds(cellSpan(one, tier), now));
    return cell ? hourOfCell(ageCell(cell), floorToHour(now), site) : null;
  }

  return {
    ...forecast,
    now: currentHour(),
    station: station && blendIsOver ? unblendedStation(station, now) : station,
    nights: forecast.nights.filter(night => night.date >= tonight).map(ageNight),
  };
}

/**
 * The nights of the week that an aged copy does not hold. `unsaved` ones are the person's, and
 * only need a connection; `locked` ones need Premium.
 */
export function datesBeyond({ nights }: Pick<AgedForecast, 'nights'>, tier: Tier) {
  const tonight = nights[0]?.date;
  const week = tonight
    ? Array.from({ length: WINDOW_NIGHTS.premium }, (_, index) => shiftDate(tonight, index))
    : [];
  return {
    unsaved: week.slice(nights.length, WINDOW_NIGHTS[tier]),
    locked: week.slice(WINDOW_NIGHTS[tier]),
  };
}

/** When to build the forecast again: the hour turns, a span or the night ends, or a report ages. */
export function rebuildAt(forecast: ForecastVerdicts, site: Coordinates, now: number): number {
  const { station, nights, utcOffsets } = forecast;
  const observed = forecast.now?.observed;
  const moments = [
    floorToHour(now) + HOUR_MS,
    nights[0] ? nightOverAt(site, nights[0].date, offsetLookup(utcOffsets)) : now,
    station ? toMs(station.observedAt) + BLEND_MAX_AGE_MS + 1 : now,
    observed ? toMs(observed.endsAt) : now,
    ...(nights[0]?.revisions.map(revision => toMs(revision.from)) ?? []),
  ];
  return Math.min(...moments.filter(moment => moment > now));
}
