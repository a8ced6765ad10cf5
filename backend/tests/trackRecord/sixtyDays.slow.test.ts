import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { DAY_MS, floorToHour, HOUR_MS, MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import { describeTrackRecord } from '@stargazing/core/trackRecord';
import { createRecorder } from '../../src/services/trackRecord/recorder';
import { BERLIN, bodyOf, createTestClock } from '../support';
import { serverForTest } from '../support/suite';

const START = toMs('2026-11-01T00:00:00Z');
const DAYS = 65;
const RULE = { minScore: 75, minRunHours: 2, quietStart: null, quietEnd: null, enabled: true };

const dayOf = time => Math.floor((time - START) / DAY_MS);
const hourOf = time => (time % DAY_MS) / HOUR_MS;

// Two clear days and then an overcast one. Cirrus blinds the station from 20:00 to midnight.
const isClearAt = time => dayOf(time) % 3 !== 2;
const isBlindAt = time => hourOf(time) >= 20;

/** Of each day's 20 hours that count, this many are forecast wrongly. */
function wrongHoursADay(leadHours) {
  const bands = [
    [5, 0],
    [8, 1],
    [26, 3],
  ];
  return bands.find(([upTo]) => leadHours <= upTo)?.[1] ?? 6;
}

function forecastAt(time, now) {
  const truth = isClearAt(time) ? 0 : 100;
  const isWrong = hourOf(time) < wrongHoursADay((time - now) / HOUR_MS);
  return {
    time: toIso(time),
    cloudTotal: isWrong ? 100 - truth : truth,
    cloudHigh: isBlindAt(time) ? 50 : 0,
    // One model is perfect, one always says clear, and one has no data.
    modelCloud: [[truth], [0], [null]],
  };
}

function reportFor(time) {
  const sky =
    isClearAt(time) || isBlindAt(time)
      ? { cloudCover: 0, clearCode: 'CLR', layers: [] }
      : { cloudCover: 100, clearCode: null, layers: [{ cover: 'OVC', base: 600 }] };
  return {
    ...BERLIN,
    ...sky,
    elevation: 40,
    weather: [],
    observedAt: toIso(time - 10 * MINUTE_MS),
  };
}

/** In place of 1,500 downloads. `recording.test.ts` goes through the real services. */
function simulatedWeather(clock) {
  const thisHour = () => floorToHour(clock.now());
  const sourceOf = site => ({
    site,
    elevation: 40,
    fetchedAt: toIso(clock.now()),
    hours: Array.from({ length: 52 }, (_, index) =>
      forecastAt(thisHour() + index * HOUR_MS, clock.now())
    ),
    reports: [reportFor(thisHour())],
  });
  return {
    forecasts: { sourcesOf: async sites => sites.map(sourceOf) },
    stations: { chosenFor: () => reportFor(thisHour()), withHistory: async latest => [latest] },
  };
}

it('reports the error that was set, over the last 60 days, in bounded space', async () => {
  const clock = createTestClock(START);
  const server = await serverForTest({ clock });
  const ana = await server.signIn();
  const site = await ana.addSite();
  await bodyOf(ana.put(`/locations/${site.id}/alert-rule`, RULE));

  const startRecorder = () => createRecorder(server.backend.platform, simulatedWeather(clock));
  const record = startRecorder();
  const { signal } = new AbortController();
  for (let hour = 0; hour < DAYS * 24; hour++) {
    clock.set(START + hour * HOUR_MS + 45 * MINUTE_MS);
    // Now and then a second backend does the same hour at the same moment.
    await Promise.all([record(signal), hour % 50 === 0 && startRecorder()(signal)]);
  }

  // 40 clear and 20 overcast days of 20 hours each.
  const tallyWith = wrong => ({
    hours: 1200,
    forecastClear: 40 * (20 - wrong) + 20 * wrong,
    rightlyClear: 40 * (20 - wrong),
    rightlyCloudy: 20 * (20 - wrong),
    totalError: 60 * wrong * 100,
  });
  const alwaysClear = {
    hours: 1200,
    forecastClear: 1200,
    rightlyClear: 800,
    rightlyCloudy: 0,
    totalError: 40_000,
  };
  const trackRecord = await bodyOf(ana.get(`/locations/${site.id}/track-record`));
  expect(trackRecord.leads).toMatchObject(
    [1, 3, 6].map(wrong => ({
      forecast: tallyWith(wrong),
      models: [tallyWith(0), alwaysClear, { hours: 0 }],
    }))
  );
  expect(describeTrackRecord(trackRecord)).toBe(
    'A day ahead, 680 of 740 hours forecast clear were clear.'
  );

  // One day or two after a clear day it is clear half of the time, and overcast never repeats.
  const { places, leads } = await bodyOf(server.get('/health/track-record'));
  expect([places, leads]).toEqual([1, trackRecord.leads]);
  for (const { baseline } of leads) {
    const { hours, forecastClear, rightlyClear, rightlyCloudy } = baseline.likeToday;
    expect([hours, rightlyCloudy]).toEqual([baseline.forecast.hours, 0]);
    expect(hours).toBeGreaterThanOrEqual(58 * 20);
    expect(rightlyClear / forecastClear).toBeCloseTo(0.5, 1);
  }

  const { rows } = await sql`
    select count(*) as days, sum(pg_column_size(track_days)) as bytes from track_days
  `.execute(server.db);
  expect(rows[0].days).toBeLessThanOrEqual(64);
  expect(rows[0].bytes).toBeLessThan(150_000);
});
