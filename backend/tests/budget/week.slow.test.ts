import { STALE_AFTER_MS } from '@stargazing/core/forecast';
import { missingWeather } from '@stargazing/core/scoring';
import { DAY_MS, floorToHour, HOUR_MS, MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import { expect, it } from 'vitest';
import { listWatchedSites } from '../../src/db/forecasts/forecasts';
import { createWeather } from '../../src/features/weather';
import { CALLS } from '../../src/providers/openMeteo/costs';
import { FREE_HOST } from '../../src/services/budget/hostLimits';
import { createTestClock } from '../support';
import { serverForTest } from '../support/suite';
import { seedWatcher } from '../support/watchedPlaces';

const START = Date.parse('2026-11-11T00:00:00Z');
const STEP_MS = 15 * MINUTE_MS;
const RESTART_EVERY_MS = 7 * HOUR_MS;

/** Three in five are in Europe and the rest in the Americas. One in twenty is a summit. */
const placeOf = index => ({
  lat: 30 + Math.floor(index / 20),
  lon: (index % 5 < 3 ? 0 : -110) + (index % 20),
});
const isHigh = ({ lon }) => lon === 0;

/** Answers at once with a single hour, and counts calls by the UTC day. */
function countingProvider(clock) {
  const callsByDay = [];
  const answer = (calls, reply) => async place => {
    const day = Math.floor((clock.now() - START) / DAY_MS);
    callsByDay[day] = (callsByDay[day] ?? 0) + calls;
    return reply(place);
  };
  return {
    callsByDay,
    forecast: answer(CALLS.forecast, place => ({
      elevation: isHigh(place) ? 2400 : 100,
      hours: [{ ...missingWeather(toIso(floorToHour(clock.now()))), cloudTotal: 0 }],
    })),
    aerosolDepth: answer(CALLS.aerosol, () => new Map()),
    modelGround: answer(CALLS.modelGround, () => 900),
    cloudLevels: answer(CALLS.cloudLevels, () => new Map()),
  };
}

it('keeps 500 places fresh on the free host for a week, with restarts and a greedy person', async () => {
  const clock = createTestClock(START);
  const server = await serverForTest({ clock });
  const provider = countingProvider(clock);
  const start = async () => {
    const limits = { ...FREE_HOST, concurrency: 8 };
    return (await createWeather(server.backend.platform, { provider, limits })).forecasts;
  };
  for (let first = 0; first < 500; first += 20) {
    const places = Array.from({ length: 20 }, (_, index) => placeOf(first + index));
    await seedWatcher(server.db, places, START);
  }
  const greedy = { profileId: await seedWatcher(server.db, [], START), isCurrent: false };
  const modest = { profileId: await seedWatcher(server.db, [], START), isCurrent: false };

  let forecasts = await start();
  const seen = { oldestMs: 0, greedyRefusals: 0, modestProblems: [], watchProblems: new Set() };
  for (let step = 0; step * STEP_MS < 7 * DAY_MS; step++) {
    clock.set(START + step * STEP_MS);
    // The server is down for one step each time.
    if (step > 0 && (step * STEP_MS) % RESTART_EVERY_MS === 0) {
      forecasts = await start();
      continue;
    }

    // Pulls old sites and adds new ones for as long as either is allowed.
    for (let count = 0; ; count++) {
      const site = { ...greedy, lat: -30 - count / 100, lon: count % 2 === 0 ? 20 : step / 100 };
      const { problem } = await forecasts
        .waitForRecentFetch(site, { isPull: true })
        .catch(error => ({ problem: error.code }));
      if (problem === 'forecast_unavailable') {
        seen.greedyRefusals += 1;
        break;
      }
    }
    if (step % 4 === 3) {
      const { problem } = await forecasts.waitForRecentFetch({ ...modest, lat: -10, lon: 130 });
      seen.modestProblems.push(...(problem ? [problem] : []));
    }

    const [oldest] = await listWatchedSites(server.db, clock.now());
    const fetchedAt = oldest.fetchedAt ? toMs(oldest.fetchedAt) : START;
    seen.oldestMs = Math.max(seen.oldestMs, clock.now() - fetchedAt);
    await Promise.all((await forecasts.watchedSitesToRefresh()).map(forecasts.refreshIfDue));
    seen.watchProblems.add(await forecasts.watchProblem());
  }

  expect(seen.oldestMs).toBeLessThan(STALE_AFTER_MS);
  expect(seen.greedyRefusals).toBeGreaterThan(600);
  expect([seen.modestProblems, [...seen.watchProblems]]).toEqual([[], [null]]);
  expect(provider.callsByDay).toHaveLength(7);
  expect(Math.max(...provider.callsByDay)).toBeLessThanOrEqual(FREE_HOST.dailyCalls);
}, 900_000);
