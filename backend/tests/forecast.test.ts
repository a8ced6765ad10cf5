import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { CLOUD_MODELS, forecastSchema } from '@stargazing/core/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { placeKeyOf } from '../src/services/forecasts/place';
import { TEST_START } from './support';
import { cellsOf, forecastOf, startWeatherServer } from './support/weather';

const { server, providers, clock, stop } = await startWeatherServer();
const { forecasts } = server.backend.weather;
const MIDNIGHT = '2026-11-11T23:00:00.000Z';
let places = 0;
let ana;

/** Near Berlin, in a place that no other test has fetched. */
const newSite = () => ana.addSite({ lon: 13 + places++ / 50 });
const midnightCell = forecast => cellsOf(forecast).find(cell => cell.start === MIDNIGHT);

beforeEach(async () => {
  await forecasts.settle();
  providers.reset();
  clock.set(TEST_START);
  ana = await server.signIn({ premium: true });
});
afterAll(stop);

describe('the reply', () => {
  it('has 168 hours for premium, and 24 blocks over 3 nights for free', async () => {
    const premium = await forecastOf(ana, await newSite());
    const ben = await server.signIn();
    const site = await ben.addSite();
    const free = await forecastOf(ben, site);
    expect(forecastSchema.parse(premium)).toEqual(premium);
    expect(forecastSchema.parse(free)).toEqual(free);
    expect([premium.nights.length, cellsOf(premium).length]).toEqual([7, 168]);
    expect([free.nights.length, cellsOf(free).length]).toEqual([3, 24]);
    expect(premium).toMatchObject({ fetchedAt: TEST_START, elevation: 100, station: null });
    expect(midnightCell(premium)).toMatchObject({ score: 100, hour: { aerosolDepth: 0.05 } });

    await ben.buyPremium();
    expect(cellsOf(await forecastOf(ben, site))).toHaveLength(168);
  });

  it("is refused for someone else's site, a bad id and a stranger", async () => {
    const path = `/forecast?locationId=${(await newSite()).id}`;
    expect((await (await server.signIn()).get(path)).status).toBe(404);
    expect((await ana.get('/forecast?locationId=ridge')).status).toBe(400);
    expect((await server.get(path)).status).toBe(401);
  });

  it('is the same when many are built at once as when it is built alone', async () => {
    const lon = (await newSite()).lon;
    const sites = [];
    for (let count = 0; count < 7; count++) {
      sites.push(await ana.addSite({ lon: lon + count / 1e9 }));
    }
    const alone = await forecastOf(ana, sites.pop());
    expect(await Promise.all(sites.map(site => forecastOf(ana, site)))).toEqual(
      sites.map(() => alone)
    );
  });

  it("shows within a minute another backend's fetch whose event was lost", async () => {
    providers.setWeather({ cloudTotal: 100 });
    const cloudy = await newSite();
    await forecastOf(ana, cloudy);
    providers.reset();
    const site = await newSite();
    expect(midnightCell(await forecastOf(ana, site)).score).toBe(100);

    clock.advance(MINUTE_MS);
    const forecastsTable = server.db.selectFrom('forecasts');
    const hours = forecastsTable.select('hours').where('placeKey', '=', placeKeyOf(cloudy));
    await server.db
      .updateTable('forecasts')
      .set({ hours, fetchedAt: toIso(clock.now()) })
      .where('placeKey', '=', placeKeyOf(site))
      .execute();
    expect((await ana.get('/locations')).body[1].tonight.bestScore).toBe(0);
    expect(midnightCell(await forecastOf(ana, site)).score).toBe(0);
  });

  it('comes in the smallest encoding offered, and not again when unchanged', async () => {
    const site = await newSite();
    const expected = await forecastOf(ana, site);
    async function raw(headers) {
      const request = get(`${server.url}/forecast?locationId=${site.id}`, {
        headers: { authorization: `Bearer ${ana.token}`, ...headers },
      });
      const [response] = await once(request, 'response');
      return { status: response.statusCode, ...response.headers, body: await buffer(response) };
    }
    for (const [offer, encoding, decode] of [
      ['gzip, deflate, br', 'br', brotliDecompressSync],
      ['br;q=0, gzip;q=0.5', 'gzip', gunzipSync],
      ['deflate', undefined, body => body],
    ]) {
      const reply = await raw({ 'accept-encoding': offer });
      expect(reply['content-encoding']).toBe(encoding);
      expect(JSON.parse(decode(reply.body).toString())).toEqual(expected);
    }
    const { etag } = await raw({});
    expect((await raw({ 'if-none-match': etag })).status).toBe(304);
    clock.advance(HOUR_MS);
    expect((await raw({ 'if-none-match': etag })).status).toBe(200);
  });

  it('moves on with the hour, with no new fetch', async () => {
    clock.advance(50 * MINUTE_MS);
    const site = await newSite();
    expect((await forecastOf(ana, site)).now.time).toBe(TEST_START);
    clock.advance(10 * MINUTE_MS);
    expect((await forecastOf(ana, site)).now.time).toBe(toIso(clock.now()));
    expect(providers.forecastFetches()).toBe(1);
  });

  it.each([
    [90, 180],
    [-90, -180],
    [-44, -176.58],
    [1.87, -157.43],
    [32.78, 78.96],
  ])('covers the whole window at %d, %d, early and late in the UTC day', async (lat, lon) => {
    clock.set('2026-11-12T00:10:00Z');
    const site = await ana.addSite({ lat, lon });
    for (const wait of [0, 23.5 * HOUR_MS]) {
      clock.advance(wait);
      const cells = cellsOf(await forecastOf(ana, site));
      expect(cells.filter(({ weather }) => weather.precipProb !== null)).toHaveLength(168);
    }
  });
});

describe('missing and awkward values', () => {
  it.each([
    [[80, null, 60], 70, 16],
    [[6400, -9999, 20], 20, 72],
    [[null, null, null], null, null],
  ])('cloud %j is %s, and scores %s', async (models, cloudTotal, score) => {
    providers.setWeather(({ model }) => ({
      cloudTotal: models[CLOUD_MODELS.indexOf(model)] ?? null,
    }));
    const forecast = await forecastOf(ana, await newSite());
    expect(midnightCell(forecast)).toMatchObject({ score, hour: { cloudTotal } });
    expect(forecast.nights[0].verdict === null).toBe(score === null);
  });

  it('leaves visibility and rain chance missing', async () => {
    providers.setWeather({ visibility: null, precipProb: null });
    expect(midnightCell(await forecastOf(ana, await newSite()))).toMatchObject({
      hour: { visibility: null, precipProb: null },
      weather: { precipProb: null },
    });
  });

  it.each([
    [{ cloudTotal: 5, precipProb: 80 }, 93],
    [{ windSpeed: 30 }, 50],
  ])('%j scores %i and is a No', async (weather, score) => {
    providers.setWeather(weather);
    const forecast = await forecastOf(ana, await newSite());
    expect([midnightCell(forecast).score, forecast.nights[0].verdict]).toEqual([score, 'no']);
  });
});

describe('refreshing', () => {
  it('happens after an hour, and on a pull after a minute', async () => {
    const site = await newSite();
    await forecastOf(ana, site);
    const cloudAfter = async (ms, options) => {
      clock.advance(ms);
      return (await forecastOf(ana, site, options)).now.cloudTotal;
    };
    providers.setWeather({ cloudTotal: 10 });
    expect(await cloudAfter(MINUTE_MS - 1, { pull: true })).toBe(0);
    expect(await cloudAfter(1, { pull: true })).toBe(10);
    providers.setWeather({ cloudTotal: 20 });
    expect(await cloudAfter(HOUR_MS - 1)).toBe(10);
    expect(await cloudAfter(1)).toBe(20);
    expect(providers.forecastFetches()).toBe(3);
  });

  it('is one fetch for 100 askers at sites that share a place', async () => {
    providers.fail('hang');
    const sites = [];
    for (let count = 0; count < 10; count++) {
      sites.push(await ana.addSite({ lat: 47.996 + count * 0.0008, lon: 2 }));
    }
    const replies = Array.from({ length: 100 }, (_, asker) => forecastOf(ana, sites[asker % 10]));
    providers.recover();
    expect(new Set((await Promise.all(replies)).map(reply => reply.fetchedAt)).size).toBe(1);
    expect(providers.forecastFetches()).toBe(1);
    expect(providers.requests[0]).toMatchObject({ lat: 48, lon: 2 });
  });

  it('groups sites in SQL exactly as in code', async () => {
    for (const degrees of [0.005, -0.005, 1.005, -1.015, 8.345, -89.995, 90]) {
      await ana.addSite({ lat: degrees, lon: degrees * 2 });
    }
    const rows = await server.db.selectFrom('locations').selectAll().execute();
    expect(rows.map(row => row.placeKey)).toEqual(rows.map(placeKeyOf));
    expect((await ana.get('/locations')).body[0]).not.toHaveProperty('placeKey');
  });

  it.each([
    ['answers', [], 2],
    ['fails', ['air'], 12],
  ])('averages at most 3 calls when the aerosol service %s', async (_name, failing, airCalls) => {
    failing.forEach(feed => providers.fail('down', feed));
    const site = await newSite();
    for (let hour = 0; hour < 24; hour++, clock.advance(HOUR_MS)) {
      expect((await forecastOf(ana, site)).fetchedAt).toBe(toIso(clock.now()));
    }
    const calls = providers.requests.reduce((sum, { weight }) => sum + weight, 0);
    expect(providers.requests.filter(({ feed }) => feed === 'air')).toHaveLength(airCalls);
    expect(calls / 24).toBeLessThanOrEqual(3);
  });

  it('keeps the aerosol depth between its fetches, and through a failed one', async () => {
    const site = await newSite();
    await forecastOf(ana, site);
    providers.setWeather({ aerosolDepth: 0.4 });
    const depthAfter = async hours => {
      clock.advance(hours * HOUR_MS);
      return (await forecastOf(ana, site)).now.aerosolDepth;
    };
    expect(await depthAfter(1)).toBe(0.05);
    providers.fail('hang', 'air');
    expect(await depthAfter(11)).toBe(0.05);
    providers.recover();
    expect(await depthAfter(2)).toBe(0.4);
  });

  it('survives a restart', async () => {
    const own = await startWeatherServer();
    const ben = await own.server.signIn();
    const site = await ben.addSite();
    const before = await forecastOf(ben, site);
    await own.server.restart();
    const after = await forecastOf(ben, site);
    await own.stop();
    expect([after, own.providers.forecastFetches()]).toEqual([before, 1]);
  });
});

describe('tonight, in the Locations list', () => {
  const tonight = async () => (await ana.get('/locations')).body[0].tonight;

  it('never waits for the provider, and arrives with no one opening the site', async () => {
    providers.fail('hang');
    const site = await newSite();
    expect([site.tonight, await tonight()]).toEqual([null, null]);
    providers.recover();
    await expect.poll(tonight).toMatchObject({ bestScore: 100, verdict: 'go' });
    const [night] = (await forecastOf(ana, site)).nights;
    expect((await tonight()).bestHour).toBe(night.bestHour);
  });

  it('shows an old forecast at once, and refreshes it behind', async () => {
    await forecastOf(ana, await newSite());
    providers.setWeather({ cloudTotal: 100 });
    providers.fail('hang');
    clock.advance(2 * HOUR_MS);
    expect(await tonight()).toMatchObject({ bestScore: 100, fetchedAt: TEST_START });
    providers.recover();
    await expect.poll(tonight).toMatchObject({ bestScore: 0, bestHour: null });
  });

  it('gives each site its own', async () => {
    providers.setWeather(({ lat }) => ({ cloudTotal: lat - 40 }));
    const sites = [];
    for (const lat of [40, 45, 60]) {
      sites.push(await ana.addSite({ lat, lon: 20 }));
      await forecasts.settle();
    }
    await ana.patch(`/locations/${sites[1].id}`, { name: 'Already built' });
    const { body } = await ana.get('/locations');
    expect(body.map(site => site.tonight.bestScore)).toEqual([100, 93, 72]);
  });
});

it('prunes places that no site uses, and hours that are all over', async () => {
  const [kept, dropped] = [await newSite(), await newSite()];
  await forecasts.settle();
  await ana.delete(`/locations/${dropped.id}`);
  const storedAfter = async ms => {
    clock.advance(ms);
    await server.runJob('prune-forecasts');
    return (await forecasts.sourcesOf([kept, dropped])).map(Boolean);
  };
  expect(await storedAfter(MINUTE_MS)).toEqual([true, true]);
  expect(await storedAfter(HOUR_MS)).toEqual([true, false]);
  expect(await storedAfter(9 * DAY_MS)).toEqual([false, false]);
});
