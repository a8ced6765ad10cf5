import type { Cell, Forecast, Hour, Judgement, Night, Tier } from '../schemas';
import { tonightDate } from '../sky';
import type { BlendedHour } from '../stations';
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
import { judgementAt, judgementWithRevisions, type Revision } from './revisions';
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

/** A tier's window as nights: each with its judgement, and its place among the window's hours. */
function judgeWindow(
  source: ForecastSource,
  tier: Tier,
  now: number,
  hourAt: (time: number) => BlendedHour,
  revisions: { nights: number; until?: (revision: Revision) => boolean }
) {
  const { site, elevation } = source;
  const offsetAt = offsetLookup(source.utcOffsets);
  const station = stationOf(source, now);
  const blendEndsAt = station?.blendEndsAt ? toMs(station.blendEndsAt) : null;

  const tonight = tonightDate(site, now, offsetAt);
  const dates = Array.from({ length: WINDOW_NIGHTS[tier] }, (_, index) =>
    shiftDate(tonight, index)
  );
  const starts = dates.map(date => ceilToHour(nightSpan(date, offsetAt).start));
  const windowStart = starts[0]!;
  const hours = hoursFrom(windowStart, dates.length * 24, hourAt);
  const edges = starts.map(start => (start - windowStart) / HOUR_MS);

  const nights = dates.map((date, index) => {
    // The last night absorbs the hour that a clock change adds or takes.
    const [from, to] = [edges[index]!, edges[index + 1] ?? hours.length];
    const night = { site, elevation, hours: hours.slice(from, to) };
    const judgement =
      index < revisions.nights
        ? judgementWithRevisions(night, now, blendEndsAt, revisions.until)
        : { ...judgementAt(night, now), revisions: [] };
    return { from, to, judged: { date, ...judgement } };
  });
  return { station, windowStart, nights };
}

/** Enough for a Locations row: no cells, and revisions only until the row would change. */
export function buildVerdicts(source: ForecastSource, tier: Tier, now: number): ForecastVerdicts {
  const hourAt = hourLookup(source, now);
  const { station, nights } = judgeWindow(source, tier, now, hourAt, {
    nights: 1,
    until: changesSummary,
  });
  return {
    fetchedAt: source.fetchedAt,
    utcOffsets: source.utcOffsets,
    now: hourAt(floorToHour(now)),
    station,
    nights: nights.map(night => night.judged),
  };
}

export function buildForecast(source: ForecastSource, tier: Tier, now: number): Forecast {
  const { elevation, fetchedAt, utcOffsets } = source;
  const offsetAt = offsetLookup(utcOffsets);
  const siteHourAt = hourLookup(source, now);
  const hourAt = (time: number): Hour => ({ ...siteHourAt(time), utcOffsetMinutes: offsetAt(time) });
  // A phone that has the hours judges later nights again by itself.
  const revisedNights = tier === 'free' ? WINDOW_NIGHTS.free : 1;
  const window = judgeWindow(source, tier, now, siteHourAt, { nights: revisedNights });
  const { station, windowStart } = window;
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

  const nights = window.nights.map(({ from, to, judged }): Night => ({
    ...judged,
    weather: dayWeatherOf(hours.slice(from, to)),
    cells: cellsOf(hours, from, to, judged.bestHour),
  }));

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
