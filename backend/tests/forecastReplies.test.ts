import { HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TEST_START } from './support';
import { historyOf, putRule, runAlertJobs } from './support/alerts';
import { PERFECT_SKY } from './support/scriptedProviders';
import { cellsOf, forecastOf, startWeatherServer } from './support/weather';

const { server, providers, clock, stop } = await startWeatherServer();
const MIDNIGHT = '2026-11-11T23:00:00.000Z';
const NOTHING = Object.fromEntries(Object.keys(PERFECT_SKY).map(name => [name, null]));
let places = 0;
let ana;

const newSite = () => ana.addSite({ lon: 13 + places++ / 50 });
const hoursOf = forecast => cellsOf(forecast).map(cell => cell.hour);
const midnightOf = forecast => hoursOf(forecast).find(hour => hour.time === MIDNIGHT);

/** A reply that holds only the next hours, all overcast. */
function shortReply(count) {
  const time = Array.from({ length: count }, (_, row) => (clock.now() + row * HOUR_MS) / 1000);
  const hourly = { time, cloud_cover: time.map(() => 100) };
  return { status: 200, body: JSON.stringify({ hourly_units: { cloud_cover: '%' }, hourly }) };
}

beforeEach(async () => {
  await server.backend.weather.forecasts.settle();
  providers.reset();
  clock.set(TEST_START);
  ana = await server.signIn({ premium: true });
});
afterAll(stop);

describe('an hour after a good fetch', () => {
  let site, stored;
  beforeEach(async () => {
    site = await newSite();
    stored = await forecastOf(ana, site);
    clock.advance(HOUR_MS);
  });

  it.each([
    ['all nulls', () => providers.setWeather(NOTHING)],
    ['three hours', () => providers.fail(shortReply(3))],
  ])('a reply of %s is a failed refresh, and a held alert stays held', async (_name, arrange) => {
    arrange();
    await putRule(ana, site, { quietStart: '12:00', quietEnd: '20:00' });
    const kept = await forecastOf(ana, site);
    expect(kept).toMatchObject({ fetchedAt: TEST_START, refreshProblem: 'provider-failing' });
    expect(hoursOf(kept)).toEqual(hoursOf(stored));
    await runAlertJobs(server);
    expect(new Set((await historyOf(ana)).map(event => event.state))).toEqual(new Set(['held']));
  });

  it('nulls in the weather request keep the stored wind, beside the new cloud', async () => {
    providers.setWeather(({ model }) => (model ? { cloudTotal: 30 } : NOTHING));
    const forecast = await forecastOf(ana, site);
    expect(forecast.fetchedAt).toBe(toIso(clock.now()));
    expect(midnightOf(forecast)).toMatchObject({
      cloudTotal: 30,
      windSpeed: 2,
      temp: 10,
      score: 59,
    });
  });

  it('an hour with no cloud keeps all of its stored cloud, and the rest is new', async () => {
    providers.setWeather(({ time }) =>
      toIso(time) === MIDNIGHT ? { cloudTotal: null, cloudLow: 90, temp: 4 } : { cloudTotal: 30 }
    );
    const forecast = await forecastOf(ana, site);
    expect(midnightOf(forecast)).toEqual({ ...midnightOf(stored), temp: 4 });
    expect(forecast.now.cloudTotal).toBe(30);
  });

  it('a reply of two days keeps the stored hours round it, and the elevation', async () => {
    providers.fail(shortReply(48));
    const forecast = await forecastOf(ana, site);
    const cloud = hoursOf(forecast).map(hour => hour.cloudTotal);
    expect(cloud).toEqual([...Array(4).fill(0), ...Array(48).fill(100), ...Array(116).fill(0)]);
    expect(forecast.elevation).toBe(100);
  });
});

it('refetches for a pull that comes while a save finds the forecast recent enough', async () => {
  const site = await newSite();
  await forecastOf(ana, site);
  clock.advance(2 * MINUTE_MS);
  const { forecasts } = server.backend.weather;
  await forecasts.waitForRecentFetch(site);
  forecasts.startFetchIfOld(site);
  expect(await forecasts.waitForRecentFetch(site, { isPull: true })).toEqual({
    fetchedAt: clock.now(),
  });
});

describe('the cloud above a site', () => {
  const SEA_OF_CLOUD = { cloudTotal: 100, cloudLow: 100, cloudHigh: 10 };
  const requestsFor = test => providers.requests.filter(({ query }) => test(query)).length;
  const groundRequests = () => requestsFor(query => query.get('elevation') === 'nan');
  const levelRequests = () => requestsFor(query => query.get('hourly').includes('geopotential'));

  it('is fetched on a summit, and leaves the score alone', async () => {
    providers.setElevation(2400, 600);
    providers.setWeather(SEA_OF_CLOUD);
    const site = await newSite();
    const forecast = await forecastOf(ana, site);
    expect(forecast).toMatchObject({ elevation: 2400, modelGround: 600 });
    const hour = midnightOf(forecast);
    expect(hour).toMatchObject({ score: 0, cloudTotal: 100, cloudAbove: 10, cloudBelow: 100 });
    expect(Math.abs(hour.cloudTop - 1800)).toBeLessThanOrEqual(200);

    clock.advance(13 * HOUR_MS);
    await forecastOf(ana, site);
    expect([groundRequests(), levelRequests()]).toEqual([1, 2]);
  });

  it('outlives a failed fetch only for the hours whose cloud has not changed', async () => {
    providers.setElevation(2400, 600);
    providers.setWeather(SEA_OF_CLOUD);
    const site = await newSite();
    await forecastOf(ana, site);

    clock.advance(HOUR_MS);
    providers.setWeather(({ time }) => ({
      ...SEA_OF_CLOUD,
      ...(toIso(time) === MIDNIGHT && { cloudHigh: 100 }),
    }));
    providers.failWhen(query => query.get('hourly')?.includes('geopotential'));
    const forecast = await forecastOf(ana, site);
    expect(midnightOf(forecast)).toMatchObject({ cloudHigh: 100, cloudAbove: null });
    expect(forecast.now).toMatchObject({ cloudHigh: 10, cloudAbove: 10 });
  });

  it.each([
    ['low ground', 400, 0, 0],
    ['a plateau', 2400, 2000, 1],
  ])('is not fetched on %s', async (_name, elevation, ground, groundsAsked) => {
    providers.setElevation(elevation, ground);
    const forecast = await forecastOf(ana, await newSite());
    expect([forecast.modelGround, midnightOf(forecast).cloudAbove]).toEqual([undefined, null]);
    expect([groundRequests(), levelRequests()]).toEqual([groundsAsked, 0]);
  });
});
