import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createWeather } from '../src/features/weather';
import { OWN_HOST } from '../src/services/budget/hostLimits';
import { placeKeyOf } from '../src/services/forecasts/place';
import { onPostgres, startSecondServer } from './support';
import { forecastOf, startWeatherServer } from './support/weather';

const { server, providers, clock, stop } = await startWeatherServer();
const forecasts = () => server.backend.weather.forecasts;
let places = 0;
let ana;

const newPlace = () => ({ lat: 52.5, lon: 13 + places++ / 50 });
const unsavedSite = () => ({ ...newPlace(), profileId: ana.id, isCurrent: false });
const ask = site => ana.get(`/forecast?locationId=${site.id}`);

async function storedSite(details = newPlace()) {
  const site = await ana.addSite(details);
  return { site, stored: await forecastOf(ana, site) };
}

beforeEach(async () => {
  providers.recover();
  await forecasts().settle();
  providers.reset();
  clock.advance(DAY_MS);
  ana = await server.signIn({ premium: true });
});
afterAll(stop);

describe.each(['down', 'limited', 'rubbish', 'truncated', 'hang'])(
  'a provider that is %s',
  fault => {
    it('leaves the stored hours, with their age, until it is back', async () => {
      const { site, stored } = await storedSite();
      providers.fail(fault);
      providers.setWeather({ cloudTotal: 60 });
      clock.advance(2 * HOUR_MS);
      const kept = await forecastOf(ana, site, { pull: true });
      expect(kept.refreshProblem).toBe('provider-failing');
      expect([kept.fetchedAt, kept.nights[1].cells]).toEqual([
        stored.fetchedAt,
        stored.nights[1].cells,
      ]);

      providers.recover();
      await forecasts().settle();
      clock.advance(MINUTE_MS);
      const back = await forecastOf(ana, site);
      expect([back.now.cloudTotal, back.refreshProblem]).toEqual([60, undefined]);
    });

    it('gives 503 when nothing is stored', async () => {
      providers.fail(fault);
      const site = await ana.addSite(newPlace());
      const { status, body } = await ask(site);
      expect([status, body.code]).toEqual([503, 'forecast_unavailable']);

      providers.recover();
      await forecasts().settle();
      clock.advance(MINUTE_MS);
      expect((await ask(site)).status).toBe(200);
    });
  }
);

it('keeps the same tonight in Chicago at 22:00 and 01:30 through an outage, with no flood', async () => {
  clock.set('2026-12-10T20:00:00-06:00');
  ana = await server.signIn();
  const { site, stored } = await storedSite({ lat: 41.88, lon: -87.63 });
  const logged = server.output().length;
  providers.fail('down');
  for (const time of ['2026-12-10T22:00:00-06:00', '2026-12-11T01:30:00-06:00']) {
    clock.set(time);
    for (let asks = 0; asks < 20; asks++) {
      const { fetchedAt, nights } = await forecastOf(ana, site, { pull: true });
      expect([fetchedAt, nights[0].date]).toEqual([stored.fetchedAt, '2026-12-10']);
    }
  }
  const lines = server.output().slice(logged).trim().split('\n');
  expect([providers.forecastFetches(), lines.length]).toEqual([3, 2]);
  expect(lines.join()).not.toMatch(/41\.88|87\.63/);
});

it('backs off further with each failure, up to 15 minutes', async () => {
  const place = unsavedSite();
  providers.fail('down');
  const attempts = [];
  for (let seconds = 0; seconds <= 2745; seconds += 15, clock.advance(15_000)) {
    if ((await forecasts().refreshIfDue(place)) === 'failed') {
      attempts.push(seconds);
    }
  }
  expect(attempts).toEqual([0, 15, 45, 105, 225, 465, 945, 1845, 2745]);
});

it('serves hours with no weather once the stored ones have run out', async () => {
  const { site, stored } = await storedSite();
  providers.fail('down');
  clock.advance(8 * DAY_MS);
  const { fetchedAt, nights } = await forecastOf(ana, site);
  expect([fetchedAt, nights.at(-1).verdict]).toEqual([stored.fetchedAt, null]);
});

it('takes over a place whose backend died while fetching it', async () => {
  const place = unsavedSite();
  const now = toIso(clock.now());
  const lease = { placeKey: placeKeyOf(place), leasedUntil: toIso(clock.now() + 20_000) };
  await server.db
    .insertInto('forecasts')
    .values({ ...lease, dueAt: now, retryAt: now, aerosolDueAt: now })
    .execute();
  expect(await forecasts().refreshIfDue(place)).toBe('skipped');
  clock.advance(20_000);
  expect(await forecasts().refreshIfDue(place)).toBe('refreshed');
});

it('stops without waiting for a provider that hangs, and frees the place', async () => {
  providers.fail('hang');
  const site = await ana.addSite(newPlace());
  await expect.poll(providers.forecastFetches).toBe(1);
  await server.restart({ whileDown: providers.recover });
  expect((await ask(site)).status).toBe(200);
});

describe('pacing', () => {
  const pacedBy = limits =>
    createWeather(server.backend.platform, { limits: { ...OWN_HOST, concurrency: 1, ...limits } });

  it('puts a person ahead of background work', async () => {
    const weather = await pacedBy({});
    const [first, second, third, wanted] = Array.from({ length: 4 }, unsavedSite);
    providers.fail('hang');
    [first, second, third].forEach(weather.forecasts.refreshIfDue);
    weather.forecasts.startFetchIfOld(wanted);
    providers.recover();
    await weather.forecasts.settle();
    const fetched = providers.requests.filter(({ query }) => query.has('models'));
    expect(fetched.map(placeKeyOf)).toEqual([first, wanted, second, third].map(placeKeyOf));
  });

  it('puts off what a quota does not allow until it opens', async () => {
    const weather = await pacedBy({ hourCalls: 10 });
    const sites = Array.from({ length: 3 }, unsavedSite);
    const sweep = () => Promise.all(sites.map(weather.forecasts.refreshIfDue));
    clock.set(Math.ceil(clock.now() / HOUR_MS) * HOUR_MS + 50 * MINUTE_MS);
    expect(await sweep()).toEqual(['refreshed', 'refreshed', 'server-budget']);
    clock.advance(10 * MINUTE_MS);
    expect(await sweep()).toEqual(['skipped', 'skipped', 'refreshed']);
  });
});

describe.runIf(onPostgres)('two backends', () => {
  it("share one fetch, and drop their cached replies for each other's", async () => {
    const second = await startSecondServer(server, { env: providers.env });
    const callers = [ana, ana.via(second)];
    providers.fail('hang');
    const site = await ana.addSite(newPlace());
    const replies = Array.from({ length: 100 }, (_, asker) => forecastOf(callers[asker % 2], site));
    await Promise.all(callers.map(caller => caller.get('/locations')));
    providers.recover();
    await Promise.all(replies);
    expect(providers.forecastFetches()).toBe(1);

    // Both read the fetch time again here, so only the event can tell the second of the next one.
    clock.advance(2 * MINUTE_MS);
    await forecastOf(callers[1], site);
    providers.setWeather({ cloudTotal: 60 });
    await forecastOf(ana, site, { pull: true });
    await expect.poll(async () => (await forecastOf(callers[1], site)).now.cloudTotal).toBe(60);
    expect(providers.forecastFetches()).toBe(2);
    await second.stop();
  });
});

it('holds no more after a month of travel and reports than after two days', async () => {
  const rowsIn = async table =>
    (await sql`select count(*) from ${sql.table(table)}`.execute(server.db)).rows[0].count;
  clock.advance(10 * DAY_MS);
  const sizes = [];
  for (let step = 0; step < 30 * 4; step++, clock.advance(6 * HOUR_MS)) {
    await ana.put('/locations/current', { lat: 40 + step / 10, lon: 5 });
    providers.setReports([{ lat: 40, lon: 5, groups: 'FEW030' }]);
    await forecasts().settle();
    await server.runJob('import-stations');
    await server.runJob('prune-forecasts');
    sizes.push([await rowsIn('forecasts'), await rowsIn('station_obs')]);
  }
  expect([sizes[8], sizes.at(-1)]).toEqual([
    [1, 3],
    [1, 3],
  ]);
});
