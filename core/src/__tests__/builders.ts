import moment from 'moment-timezone';
import { darknessOf, missingWeather, scoreHours, scoreOf } from '../scoring';
import { DAY_MS, HOUR_MS, offsetLookup, toIso } from '../time';

export const PROPERTY_RUNS = { seed: 20270106, numRuns: 300 };

export function offsetsOf(zoneName) {
  const { untils, offsets } = moment.tz.zone(zoneName);
  return offsets
    .map((west, index) => ({ from: untils[index - 1] ?? 0, minutes: -west || 0 }))
    .filter((_, index) => untils[index] > Date.parse('2020-01-01'))
    .filter(({ from }) => from < Date.parse('2030-01-01'))
    .map(({ from, minutes }) => ({ from: toIso(from), minutes }));
}

export const zoneOf = zoneName => offsetLookup(offsetsOf(zoneName));
export const localTime = (text, zoneName) => moment.tz(text, zoneName).valueOf();

export const fineWeather = (time, changes = {}) => ({
  ...missingWeather(toIso(time)),
  cloudTotal: 0,
  cloudLow: 0,
  cloudMid: 0,
  cloudHigh: 0,
  modelCloud: [],
  temp: 10,
  dewPoint: 0,
  humidity: 50,
  windSpeed: 2,
  windGust: 4,
  windDirection: 270,
  jetWind: 15,
  precipProb: 0,
  precipitation: 0,
  weatherCode: 0,
  visibility: 30_000,
  aerosolDepth: 0.1,
  ...changes,
});

export const EVENING = Date.parse('2026-01-18T20:00Z');

/** A clear, calm, moonless hour of full darkness, unless `changes` say otherwise. */
export function darkHour(changes = {}, index = 0) {
  const sky = { sunAlt: -30, moonAlt: -10, moonIllum: 0 };
  const hour = { ...sky, ...fineWeather(EVENING + index * HOUR_MS), ...changes };
  const lit = { ...hour, darkness: darknessOf(hour.sunAlt) };
  return { ...lit, score: scoreOf(lit) };
}

export const BERLIN = { lat: 52.52, lon: 13.41, zone: 'Europe/Berlin' };

export function sourceOf({ lat, lon, zone }, now, weatherAt = () => ({}), reports = []) {
  const first = Math.floor(now / DAY_MS) * DAY_MS - DAY_MS;
  const weather = Array.from({ length: 240 }, (_, index) => {
    const time = first + index * HOUR_MS;
    return fineWeather(time, weatherAt(time));
  });
  const site = { lat, lon };
  const hours = scoreHours(weather, site);
  return {
    site,
    utcOffsets: offsetsOf(zone),
    elevation: 40,
    fetchedAt: toIso(now),
    hours,
    reports,
  };
}

export const reportOf = (observedAt, changes = {}) => ({
  stationId: 'TEST',
  name: 'Test Field',
  lat: BERLIN.lat + 0.045,
  lon: BERLIN.lon,
  elevation: 30,
  observedAt: toIso(observedAt),
  cloudCover: 19,
  clearCode: null,
  layers: [{ cover: 'FEW', base: 900 }],
  temp: 9,
  dewPoint: 1,
  humidity: 57,
  windSpeed: 2,
  windGust: null,
  windDirection: 250,
  visibility: 10_000,
  visibilityIsMinimum: true,
  weather: [],
  raw: 'METAR TEST FEW030',
  ...changes,
});
