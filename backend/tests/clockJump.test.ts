import { afterAll, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { BERLIN, bodyOf } from './support';
import { forecastOf, startWeatherServer } from './support/weather';

const RULE = { minScore: 75, minRunHours: 2, quietStart: null, quietEnd: null, enabled: true };
const JOBS = [
  'import-stations',
  'sweep-alerts',
  'check-alerts',
  'record-forecasts',
  'prune-forecasts',
  'prune-alerts',
  'prune-accounts',
];

const { server, providers, clock, stop } = await startWeatherServer();
afterAll(stop);

async function runJobsAfter(ms) {
  clock.advance(ms);
  providers.setReports([{ ...BERLIN, groups: 'SKC' }]);
  for (const job of JOBS) {
    await server.runJob(job);
  }
  await server.backend.alerts.settle();
}

it('fetches, alerts, imports and signs in again after a clock two days ahead is corrected', async () => {
  providers.setWeather({ cloudTotal: 100 });
  const ana = await server.signIn();
  const site = await ana.addSite();
  await bodyOf(ana.put(`/locations/${site.id}/alert-rule`, RULE));
  await runJobsAfter(MINUTE_MS);

  await runJobsAfter(2 * DAY_MS);
  await forecastOf(ana, site, { pull: true });
  await server.signIn({ email: ana.email });

  providers.setWeather({ cloudTotal: 0 });
  await runJobsAfter(-2 * DAY_MS + HOUR_MS);
  expect((await ana.get('/alerts')).body).not.toEqual([]);
  const now = toIso(clock.now());
  expect(await forecastOf(ana, site)).toMatchObject({
    fetchedAt: now,
    station: { observedAt: now },
  });
  expect((await server.signIn({ email: ana.email })).id).toBe(ana.id);
});
