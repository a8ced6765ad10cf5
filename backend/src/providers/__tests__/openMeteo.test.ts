import { CLOUD_MODELS } from '@stargazing/core/schemas';
import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startScriptedProviders, type Fault } from '../../../tests/support/scriptedProviders';
import { errorReply } from '../../demo/standIn';
import { createOpenMeteo } from '../openMeteo/client';
import { readHourlyTable } from '../openMeteo/hourlyTable';
import { mergeHours } from '../openMeteo/mergeHours';
import { CALLS } from '../openMeteo/costs';

const now = Date.parse('2026-03-10T21:20:30Z');
const clock = { now: () => now };
const place = { lat: 52.52, lon: 13.41 };
const providers = await startScriptedProviders(clock);
const options = { url: providers.url, airUrl: providers.url, clock };
const openMeteo = createOpenMeteo(options);

beforeEach(() => providers.reset());
afterAll(() => providers.close());

it('gives ten days of hours for 2.5 weighted calls', async () => {
  const { hours, elevation } = await openMeteo.forecast(place);
  expect([hours.length, hours[0]?.time, elevation]).toEqual([240, '2026-03-09T00:00:00.000Z', 100]);
  expect(providers.requests.reduce((sum, { weight }) => sum + weight, 0)).toBe(2.5);
  expect(CALLS.forecast).toBe(2.5);
});

it.each([
  [[80, null, 60], 70, [80, null, 60]],
  [[6400, -9999, 20], 20, [null, null, 20]],
  [[null, null, null], null, [null, null, null]],
])("takes the models' cloud %j as %s", async (models, mean, kept) => {
  providers.setWeather(({ model }) => ({
    cloudTotal: model && models[CLOUD_MODELS.indexOf(model)],
  }));
  const [hour] = (await openMeteo.forecast(place)).hours;
  expect(hour?.cloudTotal).toBe(mean);
  expect(hour?.modelCloud.map(([total]) => total)).toEqual(kept);
});

it('rounds at the source, and takes impossible values as missing', async () => {
  providers.setWeather({
    temp: -0.04,
    windSpeed: 3.456,
    jetWind: 41.6,
    humidity: 140,
    visibility: -1,
    aerosolDepth: 0.126,
  });
  const [hour] = (await openMeteo.forecast(place)).hours;
  expect(hour).toMatchObject({ temp: 0, windSpeed: 3.5, jetWind: 42 });
  expect(hour).toMatchObject({ humidity: null, visibility: null });
  expect((await openMeteo.aerosolDepth(place)).get(Date.parse('2026-03-11T00:00Z'))).toBe(0.13);
});

it.each([
  [550, 0],
  [2400, 600],
  [4200, 1500],
  [8849, 5500],
])(
  'gives the cloud round %i m, over ground at %i m, for one call',
  async (elevation, modelGround) => {
    const levels = await openMeteo.cloudLevels(place, { elevation, modelGround });
    const heights = levels.get(Date.parse('2026-03-11T00:00Z')).map(level => level.height);
    expect(heights).toEqual([...heights].sort((a, b) => a - b));
    expect(heights[0]).toBeGreaterThan(modelGround);
    expect(heights[0]).toBeLessThan(elevation - 150);
    expect(Math.min(...heights.map(height => Math.abs(height - elevation)))).toBeLessThan(350);
    expect(heights.at(-1)).toBeGreaterThan(10_000);
    expect(providers.requests.map(({ weight }) => weight)).toEqual([CALLS.cloudLevels]);
  }
);

it('sends the key to both hosts', async () => {
  const paid = createOpenMeteo({ ...options, apiKey: 'a key&more' });
  await Promise.all([paid.forecast(place), paid.aerosolDepth(place)]);
  expect(providers.requests.map(({ query }) => query.get('apikey'))).toEqual(
    Array(3).fill('a key&more')
  );
});

describe('a made-up reply', () => {
  const time = [0, 3600, 7200];
  const tableOf = (columns: Record<string, [string, unknown[]]>) => {
    const pick = (index: 0 | 1) =>
      Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, column[index]]));
    return readHourlyTable({ hourly_units: pick(0), hourly: { time, ...pick(1) } });
  };
  const cloud = tableOf({ cloud_cover: ['%', [10, 'x', 30]] });

  it('gives an hour the rain and gusts that are stamped with its end', () => {
    const weather = tableOf({
      precipitation_probability: ['%', [1, 2, 3]],
      precipitation: ['mm', [4, 5, 6]],
      wind_gusts_10m: ['m/s', [7, 8, 9]],
      wind_speed_10m: ['m/s', [1, 2, 3]],
    });
    expect(mergeHours(cloud, weather)).toMatchObject([
      { precipProb: 2, precipitation: 5, windGust: 8, windSpeed: 1 },
      { precipProb: 3, precipitation: 6, windGust: 9, windSpeed: 2 },
      { precipProb: null, precipitation: null, windGust: null, windSpeed: 3 },
    ]);
  });

  it('gives an hour the wet code that is stamped with its end, and the dry one of its start', () => {
    const codesOf = (codes: number[]) =>
      mergeHours(cloud, tableOf({ weather_code: ['wmo code', codes] })).map(
        hour => hour.weatherCode
      );
    expect(codesOf([3, 95, 2])).toEqual([95, 2, 2]);
    expect(codesOf([45, 1, 0])).toEqual([45, 1, 0]);
  });

  it('is read by its own units, and the strongest jet level counts', () => {
    const weather = tableOf({
      temperature_2m: ['°F', [50, 50, 50]],
      wind_speed_10m: ['km/h', [36, 36, 36]],
      wind_speed_300hPa: ['m/s', [20, 20, 20]],
      wind_speed_250hPa: ['undefined', [null, null, null]],
      wind_speed_200hPa: ['kn', [60, 60, 60]],
    });
    expect(mergeHours(cloud, weather)[0]).toMatchObject({ temp: 10, windSpeed: 10, jetWind: 31 });
  });

  it('with one model left still gives cloud', () => {
    expect(mergeHours(cloud, cloud).map(hour => hour.cloudTotal)).toEqual([10, null, 30]);
  });

  it('is refused with an unknown unit, a short column, no cloud or a gap in its hours', () => {
    expect(() => mergeHours(cloud, tableOf({ wind_speed_10m: ['bft', [1, 2, 3]] }))).toThrow(
      'unit'
    );
    expect(() => mergeHours(cloud, tableOf({ visibility: ['m', [1]] }))).toThrow('length');
    expect(() => mergeHours(tableOf({}), cloud)).toThrow('no cloud');
    expect(() => readHourlyTable({ hourly_units: {}, hourly: { time: [0, 7200] } })).toThrow(
      'hours'
    );
    expect(() => readHourlyTable({ hourly_units: {}, hourly: { time: [] } })).toThrow('hours');
  });
});

it.each<[string, Fault, string]>([
  ['an outage', 'down', 'unreachable'],
  ['a bad request', errorReply(400, 'Latitude 52.52 is wrong'), 'refused'],
  ['no key', errorReply(401, 'API key required'), 'key-refused'],
  ['a bad key', errorReply(400, 'The supplied API key is invalid.'), 'key-refused'],
  ['plain text', 'rubbish', 'malformed'],
  ['cut-off JSON', 'truncated', 'malformed'],
  ['a bare nan', { status: 200, body: '{"latitude":nan}' }, 'malformed'],
  ['other JSON', { status: 200, body: '{"hourly":[]}' }, 'malformed'],
  ['an oversized reply', { status: 200, body: ' '.repeat(2_000_000) }, 'malformed'],
])('reports %s without the coordinates', async (_name, fault, kind) => {
  providers.fail(fault);
  const error = await openMeteo.forecast(place).catch(thrown => thrown);
  expect(error.fault).toBe(kind);
  expect(error.message).not.toContain('52.52');
});

it.each([
  ['Minutely API request limit exceeded.', '2026-03-10T21:21:00.000Z'],
  ['Hourly API request limit exceeded.', '2026-03-10T22:00:00.000Z'],
  ['Daily API request limit exceeded.', '2026-03-11T00:00:00.000Z'],
])('knows when "%s" ends', async (reason, end) => {
  providers.fail(errorReply(429, reason));
  const error = await openMeteo.forecast(place).catch(thrown => thrown);
  expect([error.fault, toIso(error.retryAt)]).toEqual(['limited', end]);
});

it('refuses hours that are all over', async () => {
  const later = createOpenMeteo({ ...options, clock: { now: () => now + 9 * DAY_MS + HOUR_MS } });
  await expect(later.forecast(place)).rejects.toThrow('current hour');
});

it('gives up on a provider that hangs, and at shutdown', async () => {
  providers.fail('hang');
  await expect(createOpenMeteo({ ...options, timeoutMs: 50 }).forecast(place)).rejects.toThrow(
    'within 50 ms'
  );
  const shutdown = new AbortController();
  const pending = createOpenMeteo({ ...options, signal: shutdown.signal }).forecast(place);
  shutdown.abort();
  await expect(pending).rejects.toMatchObject({ fault: 'unreachable' });
});
