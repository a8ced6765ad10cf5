import type { ScoredHour } from '@stargazing/core/schemas';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';

type Field = Exclude<keyof ScoredHour, 'time'>;

/** Consecutive hours as one list per field, a quarter of the size of a list of hours. */
type PackedHours = { start: string } & { [Name in Field]: ScoredHour[Name][] };

export function packHours(hours: readonly ScoredHour[]): string {
  const fields = Object.keys(hours[0] ?? {}).filter(field => field !== 'time') as Field[];
  const columns = fields.map(field => [field, hours.map(hour => hour[field])]);
  return JSON.stringify({ start: hours[0]?.time, ...Object.fromEntries(columns) });
}

// Every place fetched on the same day has the same times, and writing them out is slow.
let lastTimes: string[] = [];

function timesFrom(start: string, length: number): string[] {
  if (lastTimes[0] !== start || lastTimes.length !== length) {
    lastTimes = Array.from({ length }, (_, row) => toIso(toMs(start) + row * HOUR_MS));
  }
  return lastTimes;
}

export function unpackHours(text: string): ScoredHour[] {
  const packed = JSON.parse(text) as PackedHours;
  const times = timesFrom(packed.start, packed.darkness.length);
  // Spelled out because an object this wide is several times slower to fill and read by key.
  return packed.darkness.map((darkness, row) => ({
    time: times[row]!,
    cloudTotal: packed.cloudTotal[row] ?? null,
    cloudLow: packed.cloudLow[row] ?? null,
    cloudMid: packed.cloudMid[row] ?? null,
    cloudHigh: packed.cloudHigh[row] ?? null,
    modelCloud: packed.modelCloud[row] ?? [],
    temp: packed.temp[row] ?? null,
    dewPoint: packed.dewPoint[row] ?? null,
    humidity: packed.humidity[row] ?? null,
    windSpeed: packed.windSpeed[row] ?? null,
    windGust: packed.windGust[row] ?? null,
    windDirection: packed.windDirection[row] ?? null,
    jetWind: packed.jetWind[row] ?? null,
    precipProb: packed.precipProb[row] ?? null,
    precipitation: packed.precipitation[row] ?? null,
    weatherCode: packed.weatherCode[row] ?? null,
    visibility: packed.visibility[row] ?? null,
    aerosolDepth: packed.aerosolDepth[row] ?? null,
    sunAlt: packed.sunAlt[row]!,
    moonAlt: packed.moonAlt[row]!,
    moonIllum: packed.moonIllum[row]!,
    darkness,
    score: packed.score[row] ?? null,
  }));
}
