import type { Cell, Forecast, Hour, Judgement, Night, Tier } from '../schemas';
import { tonightDate } from '../sky';
import {
  ceilToHour,
  floorToHour,
  HOUR_MS,
  nightSpan,
  offsetLookup,
  shiftDate,
  toMs,
} from '../time';
import { CELL_HOURS, cellOf, dayWeatherOf } from './cells';
import { judgementAt, judgementWithRevisions, ratingAt } from './revisions';
import { hourLookup, stationOf, type ForecastSource } from './source';
import { changesSummary, type ForecastVerdicts } from './tonight';

export const WINDOW_NIGHTS: Record<Tier, number> = { free: 3, premium: 7 };
/** Cloud forecasts for later nights are only an outlook. */
export const TRUSTED_NIGHTS = 5;

function hoursFrom<T>(start: number, count: number, hourAt: (time: number) => T): T[] {
  const hours: T[] = [];
  for (let index = 0; index < count; index++) {
    hours.push(hourAt(start + index * HOUR_MS));
  }
  return hours;
}

/** One night's judgement, as the forecast gives it. */
export function judgeNightOf(source: ForecastSource, date: string, now: number): Judgement {
  const { start, end } = nightSpan(date, offsetLookup(source.utcOffsets));
  const count = (ceilToHour(end) - ceilToHour(start)) / HOUR_MS;
  const hours = hoursFrom(ceilToHour(start), count, hourLookup(source, now));
  return judgementAt({ site: source.site, elevation: source.elevation, hours }, now);
}

/** A tier's window as nights: each with its hours, and their place among the window's. */
function windowOf(source: ForecastSource, tier: Tier, now: number) {
  const { site, elevation } = source;
  const offsetAt = offsetLookup(source.utcOffsets);
  const hourAt = hourLookup(source, now);
  const station = stationOf(source, now);
  const blendEndsAt = station?.blendEndsAt ? toMs(station.blendEndsAt) : null;

  const tonight = tonightDate(site, now, offsetAt);
  const dates = Array.from({ length: WINDOW_NIGHTS[tier] }, (_, index) =>
    shiftDate(tonight, index)
  );
  const starts = dates.map(date => ceilToHour(nightSpan(date, offsetAt).start));
  const windowStart = starts[0]!;
  const edges = starts.map(start => (start - windowStart) / HOUR_MS);

  const nights = dates.map((date, index) => {
    // The last night absorbs the hour that a clock change adds or takes.
    const [from, to] = [edges[index]!, edges[index + 1] ?? dates.length * 24];
    return { date, from, to, site, elevation, hours: hoursFrom(starts[index]!, to - from, hourAt) };
  });
  return { hourAt, station, blendEndsAt, windowStart, nights };
}

/** Enough for a Locations row: no cells, and revisions only until the row would change. */
export function buildVerdicts(source: ForecastSource, tier: Tier, now: number): ForecastVerdicts {
  const { hourAt, station, blendEndsAt, nights } = windowOf(source, tier, now);
  const tonight = nights[0]!;
  return {
    fetchedAt: source.fetchedAt,
    utcOffsets: source.utcOffsets,
    now: hourAt(floorToHour(now)),
    station,
    nights: [
      { date: tonight.date, ...judgementWithRevisions(tonight, now, blendEndsAt, changesSummary) },
      ...nights.slice(1).map(night => ({ date: night.date, ...ratingAt(night, now) })),
    ],
  };
}

export function buildForecast(source: ForecastSource, tier: Tier, now: number): Forecast {
  const { elevation, fetchedAt, utcOffsets } = source;
  const offsetAt = offsetLookup(utcOffsets);
  const window = windowOf(source, tier, now);
  const { station, blendEndsAt, windowStart } = window;
  const hourAt = (time: number): Hour => ({
    ...window.hourAt(time),
    utcOffsetMinutes: offsetAt(time),
  });
  const hours = hoursFrom(windowStart, WINDOW_NIGHTS[tier] * 24, hourAt);

  const size = CELL_HOURS[tier];
  function cellsOf(all: readonly Hour[], from: number, to: number, bestHour: string | null) {
    const cells: Cell[] = [];
    for (let index = Math.ceil(from / size) * size; index < to; index += size) {
      const own = all.slice(index, index + size) as [Hour, ...Hour[]];
      const cell = cellOf(own, elevation, floorToHour(now));
      // The night's best is a later hour when dawn or moonrise has cut the current one short.
      const best = own.find((hour, position) => position > 0 && hour.time === bestHour);
      cells.push(best ? { ...cell, hour: best } : cell);
    }
    return cells;
  }

  const nights = window.nights.map((night, index): Night => {
    // A phone that has the hours judges later nights again by itself.
    const judgement =
      tier === 'free' || index === 0
        ? judgementWithRevisions(night, now, blendEndsAt)
        : judgementAt(night, now);
    return {
      date: night.date,
      revisions: [],
      ...judgement,
      weather: dayWeatherOf(hours.slice(night.from, night.to)),
      cells: cellsOf(hours, night.from, night.to, judgement.bestHour),
    };
  });

  const hoursToNoon = Math.max(0, (windowStart - floorToHour(now)) / HOUR_MS - 1);
  const morningLength = Math.ceil(hoursToNoon / size) * size;
  const morning = hoursFrom(windowStart - morningLength * HOUR_MS, morningLength, hourAt);

  return {
    fetchedAt,
    tier,
    elevation,
    utcOffsets,
    now: hourAt(floorToHour(now)),
    station,
    morningCells: cellsOf(morning, 0, morningLength, null),
    nights,
  };
}
