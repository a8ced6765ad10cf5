import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { errorReply } from '../../src/demo/standIn';
import {
  bodyOf,
  createTestClock,
  onPostgres,
  startSecondServer,
  startTestServer,
} from '../support';
import { putRule } from '../support/alerts';
import { startScriptedProviders } from '../support/scriptedProviders';
import { seedWatcher } from '../support/watchedPlaces';
import { forecastOf } from '../support/weather';

const DAILY_CALLS = 200;
const clock = createTestClock();
const providers = await startScriptedProviders(clock);
const env = { ...providers.env, OPEN_METEO_DAILY_CALLS: String(DAILY_CALLS) };
const server = await startTestServer({ clock, env });
let places = 0;
let ana;

const forecasts = () => server.backend.weather.forecasts;
const newPlace = () => ({ lat: 52.5, lon: 5 + places++ / 50 });
const callsMade = () => providers.requests.reduce((sum, { weight }) => sum + weight, 0);
const health = async () => (await bodyOf(server.get('/health'))).forecasts;

async function openNewSite(user) {
  return user.get(`/forecast?locationId=${(await user.addSite(newPlace())).id}`);
}

async function pullUntilRefused(user, site) {
  for (;;) {
    clock.advance(MINUTE_MS);
    const forecast = await forecastOf(user, site, { pull: true });
    if (forecast.refreshProblem) {
      return forecast;
    }
  }
}

beforeEach(async () => {
  await forecasts().settle();
  await server.db.deleteFrom('accounts').execute();
  providers.reset();
  clock.set((Math.floor(clock.now() / DAY_MS) + 3) * DAY_MS);
  ana = await server.signIn();
});
afterAll(async () => {
  await server.stop();
  await providers.close();
});

describe("a person's share", () => {
  it('ends their pulls with the stored hours and the reason, and leaves others theirs', async () => {
    const site = await ana.addSite(newPlace());
    const refused = await pullUntilRefused(ana, site);
    expect(refused).toMatchObject({
      refreshProblem: 'personal-share',
      fetchedAt: toIso(clock.now() - MINUTE_MS),
    });
    expect(callsMade()).toBeLessThan(DAILY_CALLS / 15);
    expect((await openNewSite(ana)).status).toBe(200);

    const ben = await server.signIn();
    const samePlace = await ben.addSite({ lat: site.lat, lon: site.lon });
    const theirs = await forecastOf(ben, samePlace, { pull: true });
    expect([theirs.fetchedAt, theirs.refreshProblem]).toEqual([toIso(clock.now()), undefined]);

    clock.advance(6 * HOUR_MS);
    expect((await forecastOf(ana, site, { pull: true })).fetchedAt).toBe(toIso(clock.now()));
  });

  it('lets every site be saved, and says why the last has no forecast', async () => {
    const replies = [];
    for (let count = 0; count < 12; count++) {
      replies.push(await openNewSite(ana));
    }
    const rows = await bodyOf(ana.get('/locations'));
    expect([rows.length, rows[0].budgetProblem]).toEqual([12, undefined]);
    expect(rows[11]).toMatchObject({ tonight: null, budgetProblem: 'personal-share' });
    expect(replies[0].status).toBe(200);
    expect(replies.at(-1)).toMatchObject({
      status: 503,
      body: { code: 'forecast_unavailable', message: expect.stringContaining('your share') },
    });
  });

  it("pays for a driver's watched Current row, and still has calls where they stop", async () => {
    let current = await bodyOf(ana.put('/locations/current', newPlace()));
    await putRule(ana, current);
    for (let moves = 0; moves < 15; moves++, clock.advance(MINUTE_MS)) {
      current = await bodyOf(ana.put('/locations/current', newPlace()));
      await forecasts().settle();
      await server.runJob('sweep-alerts');
    }
    expect(callsMade()).toBeLessThan(DAILY_CALLS / 15);
    expect((await forecastOf(ana, current)).fetchedAt).toBe(toIso(clock.now()));
  });

  it('is given as the reason when the list asks for the same place at the same moment', async () => {
    const site = await ana.addSite(newPlace());
    await pullUntilRefused(ana, site);
    clock.advance(HOUR_MS);
    await forecasts().fetchTimeWithoutWaiting(site);
    expect((await forecasts().waitForRecentFetch(site)).problem).toBe('personal-share');
  });

  it('is not used up by an outage', async () => {
    const site = await ana.addSite(newPlace());
    await forecastOf(ana, site);
    providers.fail('down');
    for (let pulls = 0; pulls < 8; pulls++) {
      expect((await pullUntilRefused(ana, site)).refreshProblem).toBe('provider-failing');
    }
    providers.recover();
    clock.advance(MINUTE_MS);
    expect((await forecastOf(ana, site, { pull: true })).fetchedAt).toBe(toIso(clock.now()));
  });

  it('and the count of the day survive a restart', async () => {
    const site = await ana.addSite(newPlace());
    await pullUntilRefused(ana, site);
    const spent = callsMade();
    await server.restart();
    const { refreshProblem } = await forecastOf(ana, site, { pull: true });
    expect([refreshProblem, callsMade()]).toEqual(['personal-share', spent]);
    expect(await health()).toMatchObject({
      callsToday: spent,
      dailyCalls: DAILY_CALLS,
      warning: null,
    });
  });
});

it.runIf(onPostgres)('is never overspent by a crowd on two backends', async () => {
  const second = await startSecondServer(server, { env });
  for (let group = 0; group < 7; group++, clock.advance(MINUTE_MS)) {
    const people = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
    await Promise.all(people.flatMap(user => [openNewSite(user), openNewSite(user.via(second))]));
  }
  await second.stop();
  expect(callsMade()).toBeGreaterThan(DAILY_CALLS * 0.9);
  expect(callsMade()).toBeLessThanOrEqual(DAILY_CALLS);
  expect((await health()).callsToday).toBe(callsMade());
});

describe('a watched place', () => {
  const watch = count =>
    seedWatcher(server.db, Array.from({ length: count }, newPlace), clock.now());
  async function fetchesAfter(ms) {
    const before = providers.forecastFetches();
    clock.advance(ms);
    await server.runJob('sweep-alerts');
    return providers.forecastFetches() - before;
  }

  it('beyond the budget is warned of in the log, in /health and to alerts', async () => {
    await watch(13);
    await fetchesAfter(MINUTE_MS);
    await fetchesAfter(MINUTE_MS);
    expect(await health()).toMatchObject({
      watchedPlaces: 13,
      warning: expect.stringContaining('OPEN_METEO_DAILY_CALLS'),
    });
    expect(server.output().match(/cannot keep every watched place fresh/g)).toHaveLength(1);
    expect(await forecasts().watchProblem()).toBe('over-budget');
  });

  it('with a refused key is warned of, through a restart, until a fetch succeeds', async () => {
    await watch(1);
    providers.fail(errorReply(400, 'The supplied API key is invalid.'));
    await fetchesAfter(MINUTE_MS);
    expect(server.output()).toContain('Check OPEN_METEO_KEY');
    await server.restart();
    expect(await forecasts().watchProblem()).toBe('key-refused');
    expect(await health()).toMatchObject({
      warning: expect.stringContaining('key'),
      callsToday: 0,
    });
    providers.recover();
    await fetchesAfter(MINUTE_MS);
    expect([await forecasts().watchProblem(), (await health()).warning]).toEqual([null, null]);
  });

  it('refreshes 15 minutes after a "Daily" refusal just past midnight', async () => {
    await watch(1);
    providers.fail(errorReply(429, 'Daily API request limit exceeded. Please try again tomorrow.'));
    expect(await fetchesAfter(10_000)).toBe(1);
    providers.recover();
    expect([await fetchesAfter(14 * MINUTE_MS), await fetchesAfter(MINUTE_MS)]).toEqual([0, 1]);
  });

  it.each([
    ['succeeded', () => {}],
    ['was refused', () => providers.fail('limited')],
  ])(
    'refreshes once a clock that ran two days ahead is corrected, if the fetch %s',
    async (_name, arrange) => {
      const site = await ana.addSite(newPlace());
      await putRule(ana, site);
      await forecastOf(ana, site);
      arrange();
      expect(await fetchesAfter(2 * DAY_MS)).toBe(1);
      await server.runJob('prune-forecasts');
      providers.recover();

      expect(await fetchesAfter(HOUR_MS - 2 * DAY_MS)).toBe(1);
      expect((await forecastOf(ana, site)).fetchedAt).toBe(toIso(clock.now()));
      expect((await health()).callsToday).toBeGreaterThanOrEqual(6);
    }
  );
});

it('refetches on opening a forecast that is dated ahead of a corrected clock', async () => {
  const site = await ana.addSite(newPlace());
  await forecastOf(ana, site);
  clock.advance(2 * DAY_MS);
  await forecastOf(ana, site);
  clock.advance(MINUTE_MS - 2 * DAY_MS);
  expect((await forecastOf(ana, site)).fetchedAt).toBe(toIso(clock.now()));
});
