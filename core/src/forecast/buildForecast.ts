import type { Cell, Forecast, Hour, Night, Tier } from '../schemas';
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
import { judgeHour, judgeNight } from '../verdict';
import { CELL_HOURS, cellOf, dayWeatherOf } from './cells';
import { revisionsOf } from './revisions';
import { currentHourOf, modelHourAt, stationOf, type ForecastSource } from './source';

export const WINDOW_NIGHTS: Record<Tier, number> = { free: 3, premium: 7 };

// A saved copy older than this many nights is of no use, so later nights carry no revisions.
const REVISED_NIGHTS = 3;

export function buildForecast(source: ForecastSource, tier: Tier, now: number): Forecast {
  const { elevation, fetchedAt, utcOffsets } = source;
  const offsetAt = offsetLookup(utcOffsets);
  const current = currentHourOf(source, now);
  const station = stationOf(source, now);
  const blendEndsAt = station?.blendEndsAt ? toMs(station.blendEndsAt) : null;

  const hourAt = (time: number): Hour => ({
    utcOffsetMinutes: offsetAt(time),
    ...(time === floorToHour(now) ? current : modelHourAt(source, time)),
  });

  const tonight = tonightDate(source.site, now, offsetAt);
  const firstHourOf = (index: number) =>
    ceilToHour(nightSpan(shiftDate(tonight, index), offsetAt).start);
  const windowStart = firstHourOf(0);
  const nightCount = WINDOW_NIGHTS[tier];
  const hours = Array.from({ length: nightCount * 24 }, (_, index) =>
    hourAt(windowStart + index * HOUR_MS)
  );

  // The last night absorbs the hour that a clock change adds or takes.
  const edgeOf = (index: number) =>
    index === nightCount ? hours.length : (firstHourOf(index) - windowStart) / HOUR_MS;

  function cellsStartingIn(from: number, to: number): Cell[] {
    const size = CELL_HOURS[tier];
    return hours.flatMap((first, index) =>
      index >= from && index < to && index % size === 0
        ? [cellOf([first, ...hours.slice(index + 1, index + size)])]
        : []
    );
  }

  const nights = Array.from({ length: nightCount }, (_, index): Night => {
    const [from, to] = [edgeOf(index), edgeOf(index + 1)];
    const own = hours.slice(from, to);
    const judged = own.map(hour => judgeHour(hour, elevation));
    return {
      date: shiftDate(tonight, index),
      ...judgeNight(judged, now),
      weather: dayWeatherOf(own),
      revisions: index < REVISED_NIGHTS ? revisionsOf(judged, elevation, now, blendEndsAt) : [],
      cells: cellsStartingIn(from, to),
    };
  });

  return { fetchedAt, tier, elevation, utcOffsets, now: hourAt(floorToHour(now)), station, nights };
}
