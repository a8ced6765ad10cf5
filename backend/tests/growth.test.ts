import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import { BERLIN, bodyOf, onPostgres } from './support';
import { forecastOf, startWeatherServer } from './support/weather';

const CHURNING = ['forecasts', 'station_obs', 'sign_in_codes', 'sessions', 'fit_charges'];
const JOBS = [
  'import-stations',
  'sweep-alerts',
  'prune-forecasts',
  'prune-alerts',
  'prune-accounts',
];
const RULE = { minScore: 75, minRunHours: 2, quietStart: null, quietEnd: null, enabled: true };
const STATIONS = Array.from({ length: 50 }, (_, index) => ({
  stationId: `ST${10 + index}`,
  lat: index,
  lon: 13,
  groups: '27005KT 9999 FEW030 10/02',
}));

it('stops growing over a month of steady use', { timeout: 300_000 }, async () => {
  const { clock, providers, server, stop } = await startWeatherServer();
  onTestFinished(stop);
  const ana = await server.signIn({ premium: true });
  const home = await ana.addSite();
  await bodyOf(ana.put(`/locations/${home.id}/alert-rule`, RULE));

  async function liveADay(day) {
    const device = await server.signIn({ email: ana.email });
    const trip = await device.addSite({ lat: BERLIN.lat - day / 10 });
    await forecastOf(device, trip);
    const time = toIso(clock.now() + 8 * HOUR_MS);
    await bodyOf(device.post('/personal-fit', { locationId: home.id, time }));
    await device.delete(`/locations/${trip.id}`);
    await device.post('/auth/sign-out');

    for (let quarter = 0; quarter < 4; quarter++) {
      clock.advance(6 * HOUR_MS);
      providers.setReports(STATIONS);
      for (const job of JOBS) {
        await server.runJob(job);
      }
    }
    // Real PostgreSQL does this by itself, in real time.
    await (onPostgres ? sql`vacuum`.execute(server.db) : server.runJob('vacuum'));
  }

  async function measure() {
    const sizes = CHURNING.map(async table => {
      const { rows } = await sql`
        select count(*) as rows, pg_total_relation_size(${table}) as bytes from ${sql.table(table)}
      `.execute(server.db);
      return { table, ...rows[0] };
    });
    return Promise.all(sizes);
  }

  const measures = [];
  for (let day = 1; day <= 32; day++) {
    await liveADay(day);
    if (day % 16 === 0) {
      measures.push(await measure());
    }
  }

  const [halfway, atTheEnd] = measures;
  const rowCounts = sizes => sizes.map(({ table, rows }) => [table, rows]);
  const bytesOf = sizes => sizes.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(halfway.filter(({ rows }) => rows === 0)).toEqual([]);
  expect(rowCounts(atTheEnd)).toEqual(rowCounts(halfway));
  expect(bytesOf(atTheEnd)).toBeLessThan(1.25 * bytesOf(halfway));
  expect(providers.forecastFetches()).toBeGreaterThan(32 * 4);
});
