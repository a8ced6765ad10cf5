import { afterAll, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { BERLIN, bodyOf } from '../support';
import { forecastOf, startWeatherServer } from '../support/weather';

const RULE = { minScore: 75, minRunHours: 2, quietStart: null, quietEnd: null, enabled: true };
const { server, providers, clock, stop } = await startWeatherServer('2026-11-11T20:45:00Z');
afterAll(stop);

it('judges what was forecast at the time, at watched places with a station in range', async () => {
  // Only GFS sees the cloud coming. The others promise a clear sky until 3 hours before.
  providers.setWeather(({ time, model }) => {
    const farAhead = model === 'GFS' ? 60 : 0;
    return { cloudTotal: time - clock.now() > 3 * HOUR_MS ? farAhead : 100 };
  });
  const ana = await server.signIn();
  const [watched, sameCell, unwatched, remote] = [
    await ana.addSite(),
    await ana.addSite({ lat: BERLIN.lat + 0.001 }),
    await ana.addSite({ lat: BERLIN.lat + 0.1 }),
    await ana.addSite({ lat: BERLIN.lat + 1 }),
  ];
  for (const site of [watched, sameCell, remote]) {
    await bodyOf(ana.put(`/locations/${site.id}/alert-rule`, RULE));
  }

  for (let hour = 0; hour < 10; hour++) {
    providers.setReports([
      { ...BERLIN, groups: 'OVC020', observedAt: clock.now() - 55 * MINUTE_MS },
    ]);
    await server.backend.weather.stations.importNow();
    await forecastOf(ana, watched, { pull: true });
    await server.runJob('record-forecasts');
    clock.advance(HOUR_MS);
  }

  const recordOf = site => bodyOf(ana.get(`/locations/${site.id}/track-record`));
  const { isWatched, leads } = await recordOf(watched);
  expect([isWatched, ...leads.map(lead => lead.forecast.hours)]).toEqual([true, 3, 0, 0]);
  expect(leads[0]).toMatchObject({
    forecast: { forecastClear: 3, rightlyClear: 0, totalError: 3 * 80 },
    models: [{ totalError: 300 }, { rightlyCloudy: 3 }, { totalError: 300 }],
  });
  const nothing = Array(3).fill({ forecast: { hours: 0 } });
  expect(await recordOf(unwatched)).toMatchObject({ isWatched: false, leads: nothing });
  expect(await recordOf(remote)).toMatchObject({ isWatched: true, leads: nothing });
  expect((await server.get('/health/track-record')).body).toEqual({ places: 1, leads });

  await ana.delete('/profile');
  await server.runJob('record-forecasts');
  expect(await server.db.selectFrom('trackDays').selectAll().execute()).toEqual([]);
});
