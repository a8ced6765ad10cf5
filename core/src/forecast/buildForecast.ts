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
import { judgementAt, judgementWithRevisions } from './revisions';
import { hourLookup, stationOf, type ForecastSource } from './source';

export const WINDOW_NIGHTS: Record<Tier, number> = { free: 3, premium: 7 };

const hoursFrom = <T>(start: number, count: number, hourAt: (time: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => hourAt(start + index * HOUR_MS));

/** One night's judgement, as the forecast gives it. */
export function judgeNightOf(source: ForecastSource, date: string, now: number): Judgement {
  const { start, end } = nightSpan(date, offsetLookup(source.utcOffsets));
  const count = (ceilToHour(end) - ceilToHour(start)) / HOUR_MS;
  const hours = hoursFrom(ceilToHour(start), count, hourLookup(source, now));
  return judgementAt({ site: source.site, elevation: source.elevation, hours }, now);
}

export function buildForecast(source: ForecastSource, tier: Tier, now: number): Forecast {
  const { site, elevation, fetchedAt, utcOffsets } = source;
  const offsetAt = offsetLookup(utcOffsets);
  const station = stationOf(source, now);
  const blendEndsAt = station?.blendEndsAt ? toMs(station.blendEndsAt) : null;
  const siteHourAt = hourLookup(source, now);
  const hourAt = (time: number): Hour => ({
    utcOffsetMinutes: offsetAt(time),
    ...siteHourAt(time),
  });

  const tonight = tonightDate(site, now, offsetAt);
  const firstHourOf = (index: number) =>
    ceilToHour(nightSpan(shiftDate(tonight, index), offsetAt).start);
  const windowStart = firstHourOf(0);
  const nightCount = WINDOW_NIGHTS[tier];
  const hours = hoursFrom(windowStart, nightCount * 24, hourAt);

  // The last night absorbs the hour that a clock change adds or takes.
  const edgeOf = (index: number) =>
    index === nightCount ? hours.length : (firstHourOf(index) - windowStart) / HOUR_MS;

  const size = CELL_HOURS[tier];
  function cellsOf(all: readonly Hour[], from: number, to: number, bestHour: string | null) {
    const cells: Cell[] = [];
    for (let index = Math.ceil(from / size) * size; index < to; index += size) {
      const [first, ...rest] = all.slice(index, index + size);
      if (first) {
        const cell = cellOf([first, ...rest], elevation, floorToHour(now));
        // The night's best is a later hour when dawn or moonrise has cut the current one short.
        const best = rest.find(hour => hour.time === bestHour);
        cells.push(best ? { ...cell, hour: best } : cell);
      }
    }
    return cells;
  }

  const nights = Array.from({ length: nightCount }, (_, index): Night => {
    const [from, to] = [edgeOf(index), edgeOf(index + 1)];
    const night = { site, elevation, hours: hours.slice(from, to) };
    // A phone that has the hours judges later nights again by itself.
    const judgement =
      tier === 'free' || index === 0
        ? judgementWithRevisions(night, now, blendEndsAt)
        : { ...judgementAt(night, now), revisions: [] };
    return {
      date: shiftDate(tonight, index),
      ...judgement,
      weather: dayWeatherOf(night.hours),
      cells: cellsOf(hours, from, to, judgement.bestHour),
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
