import { gzipSync } from 'node:zlib';
import { forecastSchema } from '@stargazing/core/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { reportCacheXml } from '../src/demo/stationFormat';
import { onPostgres, startSecondServer } from './support';
import { cellsOf, forecastOf, startWeatherServer } from './support/weather';

// Dark and moonless in the north of Europe.
const NIGHT = '2026-11-11T22:10:00Z';
const KM_PER_DEGREE = (6371 * Math.PI) / 180;

const { server, providers, clock, stop } = await startWeatherServer(NIGHT);
const stations = () => server.backend.weather.stations;
const health = async () => (await server.get('/health')).body;
const requestsFor = name => providers.requests.filter(({ feed }) => feed === name).length;
let [ana, place] = [];
let places = 0;

/** A station north of this test's place. */
const north = (km, groups, more = {}) => ({
  stationId: `K${km}`.replace('.', '-'),
  lat: place.lat + km / KM_PER_DEGREE,
  lon: place.lon,
  groups,
  ...more,
});
const minutesAgo = minutes => ({ observedAt: clock.now() - minutes * MINUTE_MS });

async function report(...reports) {
  providers.setReports(reports);
  await stations().importNow();
}

async function forecastWith(weather, ...reports) {
  providers.setWeather(weather);
  await report(...reports);
  const site = await ana.addSite(place);
  return { site, ...(await forecastOf(ana, site)) };
}

beforeEach(async () => {
  providers.reset();
  clock.set(NIGHT);
  place = { lat: 52 + places++ / 100, lon: 13 };
  for (const table of ['stationObs', 'stations']) {
    await server.db.deleteFrom(table).execute();
  }
  // A far station's report makes the index load again, now that the others are gone.
  await report({ stationId: 'FAR', lat: -50, lon: -170, groups: `SKC RMK ${places}` });
  providers.requests.length = 0;
  ana = await server.signIn({ premium: true });
});
afterAll(stop);

describe('the blend', () => {
  const cloud = (cloudTotal, level) => ({ cloudTotal, [level]: cloudTotal });

  it.each([
    ['fog', {}, '0250 FZFG VV001', 50, { fog: true, blindSpot: null }],
    ['unseen cirrus', cloud(40, 'cloudHigh'), 'AUTO CLR', 20, { blindSpot: 'high-cloud' }],
    ['low cloud gone', cloud(80, 'cloudLow'), 'AUTO CLR', 40, { blindSpot: null }],
    ['a trend', cloud(61, 'cloudLow'), 'FEW030 TEMPO OVC005', 40, { stationCloud: 19 }],
  ])('with %s', async (_name, weather, groups, cloudTotal, blend) => {
    const { site: _site, ...forecast } = await forecastWith(weather, north(5, groups));
    expect(forecastSchema.parse(forecast)).toEqual(forecast);
    expect(forecast.now).toMatchObject({ cloudTotal, blend });
    expect(forecast.station).toMatchObject({ name: 'Test Field', distanceKm: 5, blended: true });
    expect(cellsOf(forecast).filter(cell => cell.hour.blend)).toMatchObject([
      { hour: forecast.now },
    ]);
  });

  it('knows a valley deck under a summit, and the window goes by the models', async () => {
    providers.setElevation(2400);
    const { now, nights } = await forecastWith({}, north(10, 'OVC020', { elevation: 30 }));
    expect(now).toMatchObject({ cloudTotal: 50, blend: { blindSpot: 'below-site' } });
    expect(nights[0].window.start <= now.time).toBe(true);
  });

  it.each([
    [29.99, 0, 'blended', 50],
    [30.01, 0, 'too-far', 0],
    [5, 90, 'blended', 50],
    [5, 90.02, 'too-old', 0],
  ])('at %d km and %d minutes is %s', async (km, minutes, blendStatus, cloudTotal) => {
    const { station, now } = await forecastWith({}, north(km, 'OVC020', minutesAgo(minutes)));
    expect([station.blendStatus, station.cloudCover, now.cloudTotal]).toEqual([
      blendStatus,
      100,
      cloudTotal,
    ]);
  });

  it('passes over nearer stations that are old or silent on cloud', async () => {
    const { station } = await forecastWith(
      {},
      north(1, 'OVC020', minutesAgo(120)),
      north(2, '9999 10/02'),
      north(20, 'SCT030'),
      north(25, 'BKN030')
    );
    expect(station).toMatchObject({ stationId: 'K20', blended: true });
  });

  it('heeds a nearer station that is silent on cloud, in a cached reply too', async () => {
    const first = await forecastWith({}, north(3, '9999 10/02'), north(20, 'SKC'));
    clock.advance(MINUTE_MS);
    await report(north(3, '1/4SM SN FZFG'), north(20, 'SKC', minutesAgo(1)));
    const { now, station, nights } = await forecastOf(ana, first.site);
    expect(first.nights[0].window.start).toBe(now.time);
    expect([station.stationId, station.witness, now.score]).toEqual(['K20', undefined, 100]);
    expect(nights[0].cautions).toEqual(['rain', 'fog']);
    expect(nights[0].window.start).toBe(toIso(Date.parse(now.time) + 2 * HOUR_MS));
  });

  it('goes to the next station when a report ages out, in a cached reply too', async () => {
    const first = await forecastWith({}, north(5, 'OVC020', minutesAgo(80)), north(20, 'SCT030'));
    clock.advance(11 * MINUTE_MS);
    const later = await forecastOf(ana, first.site);
    expect([first.now.cloudTotal, later.now.cloudTotal]).toEqual([50, 22]);
  });

  it('follows a new or corrected report in the forecast and the list, with no new fetch', async () => {
    const onlyNowIsClear = ({ time }) => ({ cloudTotal: toIso(time).includes('T22') ? 0 : 100 });
    const { site } = await forecastWith(onlyNowIsClear, north(5, 'SKC'));
    const scores = async () => [
      (await forecastOf(ana, site)).now.score,
      (await ana.get('/locations')).body[0].tonight.bestScore,
    ];
    expect(await scores()).toEqual([100, 100]);
    clock.advance(5 * MINUTE_MS);
    await report(north(5, 'OVC020'));
    expect(await scores()).toEqual([35, 35]);
    await report(north(5, 'COR SCT020'));
    expect(await scores()).toEqual([69, 69]);
    expect(providers.forecastFetches()).toBe(1);
  });

  it('checks the last six hours against the models', async () => {
    const earlier = [7, 5, 3, 0].map(hours => north(5, 'FEW030', minutesAgo(hours * 60)));
    const { station } = await forecastWith({ cloudTotal: 60 }, ...earlier);
    expect(station.history).toMatchObject(
      ['17', '19', '22'].map(hour => ({
        time: `2026-11-11T${hour}:00:00.000Z`,
        observed: 19,
        forecast: 60,
      }))
    );
  });

  it('adds a report that comes late to those hours, once the forecast is next built', async () => {
    await forecastWith({}, north(5, 'FEW030'));
    await report(north(5, 'OVC020', minutesAgo(120)), north(5, 'FEW030'));
    const nextDoor = await ana.addSite({ ...place, lat: place.lat + 0.001 });
    const { station } = await forecastOf(ana, nextDoor);
    expect(station.history.map(check => check.observed)).toEqual([100, 19]);
  });
});

describe('the import', () => {
  const runAfter = async ms => {
    clock.advance(ms);
    await server.runJob('import-stations');
  };

  it('runs at start and every 5 minutes, with names daily', async () => {
    await server.restart();
    for (let minute = 0; minute <= 10; minute++) {
      await runAfter(minute === 0 ? 0 : MINUTE_MS);
    }
    expect([requestsFor('reports'), requestsFor('names')]).toEqual([3, 0]);
    clock.advance(DAY_MS);
    providers.setReports([
      { stationId: 'FAR', name: 'Renamed', lat: -50, lon: -170, groups: 'SKC' },
    ]);
    await runAfter(0);
    expect(stations().chosenFor(place, clock.now()).name).toBe('Renamed');
  });

  it.each([
    ['the real time', -2 * DAY_MS],
    ['the wrong time too', 0],
  ])('goes on after the clock has run two days ahead, with a feed on %s', async (_what, offset) => {
    clock.advance(2 * DAY_MS);
    providers.setReports([north(5, 'SKC', { observedAt: clock.now() + offset })]);
    await runAfter(0);
    clock.advance(-2 * DAY_MS);
    providers.setReports([north(5, 'OVC020')]);
    await runAfter(MINUTE_MS);
    expect(stations().chosenFor(place, clock.now())).toMatchObject({
      stationId: 'K5',
      cloudCover: 100,
    });
  });

  it("shows the count, the feed's age and what was rejected", async () => {
    await report(
      north(5, 'SKC'),
      north(6, 'SKC', { lat: -99.99 }),
      north(7, 'SKC', minutesAgo(-30))
    );
    clock.advance(2 * MINUTE_MS);
    expect(await health()).toMatchObject({
      stations: 2,
      stationFeed: { ageSeconds: 120, rejected: { 'no-position': 1, future: 1 } },
    });
  });

  it('keeps 12 hours, and has them after a restart', async () => {
    await report(north(5, 'SKC', minutesAgo(11 * 60)), north(6, 'SKC'));
    await server.restart();
    expect((await health()).stations).toBe(3);
    clock.advance(HOUR_MS + MINUTE_MS);
    await stations().importNow();
    const rows = await server.db.selectFrom('stationObs').select('stationId').execute();
    expect(rows.map(row => row.stationId).sort()).toEqual(['FAR', 'K6']);
    expect([(await health()).stations, stations().chosenFor(place, clock.now()).stationId]).toEqual(
      [2, 'K6']
    );
  });

  it.each([
    ['failed', 'down'],
    ['limited', 'limited'],
    ['rubbish', 'rubbish'],
    ['truncated', 'truncated'],
    ['empty', { status: 200, body: gzipSync(reportCacheXml([])) }],
  ])('changes nothing when the download is %s', async (_name, fault) => {
    const { site, station } = await forecastWith({}, north(5, 'SCT030'));
    providers.fail(fault, 'reports');
    clock.advance(5 * MINUTE_MS);
    await report(north(5, 'OVC020'), north(2, 'OVC020'));
    expect((await forecastOf(ana, site)).station).toEqual(station);
    expect(await health()).toMatchObject({ stations: 2, stationFeed: { ageSeconds: 300 } });
  });

  it('serves forecasts while the feed hangs', async () => {
    providers.fail('hang', 'reports');
    const importing = report(north(5, 'OVC020'));
    expect((await forecastOf(ana, await ana.addSite(place))).now.blend).toBeUndefined();
    providers.recover();
    await importing;
  });

  it.each(['down', 'hang'])('goes by ids while the names are %s', async fault => {
    const name = () => stations().chosenFor(place, clock.now()).name;
    providers.fail(fault, 'names');
    const importing = report(north(5, 'SKC'));
    await expect.poll(name).toBe('K5');
    providers.recover();
    await importing;
    await runAfter(15 * MINUTE_MS);
    expect(name()).toBe('Test Field');
  });

  it('tells listeners which sites have news, and nothing when there is none', async () => {
    const listener = vi.fn();
    stations().onChanged(listener);
    await report(north(5, 'SKC'));
    await stations().importNow();
    expect(listener).toHaveBeenCalledOnce();
    const [isAffected] = listener.mock.calls[0];
    expect([place, north(40), { lat: -50, lon: -170 }].map(isAffected)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it.runIf(onPostgres)('is shared by two backends', async () => {
    const second = await startSecondServer(server, { env: providers.env });
    const runBoth = () => Promise.all([server, second].map(each => each.runJob('import-stations')));
    await runBoth();
    const { site } = await forecastWith({}, north(5, 'SKC'));
    const callers = [ana, ana.via(second)];
    await forecastOf(callers[1], site);

    clock.advance(5 * MINUTE_MS);
    providers.setReports([north(5, 'OVC020')]);
    providers.requests.length = 0;
    await runBoth();
    for (const caller of callers) {
      await expect.poll(async () => (await forecastOf(caller, site)).now.cloudTotal).toBe(50);
    }
    expect(requestsFor('reports')).toBe(1);
    await second.stop();
  });
});
