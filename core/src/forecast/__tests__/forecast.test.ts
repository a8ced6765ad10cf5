import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BERLIN, localTime, PROPERTY_RUNS, reportOf, sourceOf } from '../../__tests__/builders';
import { createFormatter } from '../../format';
import { forecastSchema } from '../../schemas';
import { HOUR_MS, MINUTE_MS, offsetLookup, toIso } from '../../time';
import {
  bestNightOf,
  buildForecast,
  buildVerdicts,
  forecastAt,
  rebuildAt,
  summariseTonight,
} from '..';

const NEW_MOON_EVENING = localTime('2026-01-18 21:10', BERLIN.zone);
const cellsOf = forecast => forecast.nights.flatMap(night => night.cells);

function forecastFor(site, when, tier, weatherAt) {
  const now = localTime(when, site.zone);
  return buildForecast(sourceOf(site, now, weatherAt), tier, now);
}

describe('the window', () => {
  test('is 168 hours from noon for premium, and 24 blocks for free', () => {
    const premium = forecastFor(BERLIN, '2026-01-18 21:10', 'premium');
    const free = forecastFor(BERLIN, '2026-01-18 21:10', 'free');
    expect(premium.nights.map(night => night.cells.length)).toEqual(Array(7).fill(24));
    expect(free.nights.map(night => night.cells.length)).toEqual([8, 8, 8]);
    expect(cellsOf(free)[0].start).toBe('2026-01-18T11:00:00.000Z');
    expect(forecastSchema.parse(free)).toEqual(free);
  });

  test.each([
    ['2026-03-07 15:00', [23, 24, 24, 24, 24, 24, 25], [8, 8, 8]],
    ['2026-10-31 15:00', [25, 24, 24, 24, 24, 24, 23], [9, 8, 7]],
  ])('absorbs the clock change after %s in its last night', (when, hours, blocks) => {
    const site = { lat: 32.17, lon: -107.8, zone: 'America/Denver' };
    const sizes = tier => forecastFor(site, when, tier).nights.map(night => night.cells.length);
    expect(sizes('premium')).toEqual(hours);
    expect(sizes('free')).toEqual(blocks);
  });

  test('starts on the half hour in India', () => {
    const site = { lat: 32.78, lon: 78.96, zone: 'Asia/Kolkata' };
    const forecast = forecastFor(site, '2026-10-10 15:00', 'premium');
    const { time } = createFormatter({ units: 'metric', clock: 'h24' });
    expect(time(cellsOf(forecast)[0].start, offsetLookup(forecast.utcOffsets))).toBe('12:30');
    expect(forecast.now.utcOffsetMinutes).toBe(330);
  });

  test('leaves the current hour outside it in the morning, but still sends it', () => {
    const forecast = forecastFor(BERLIN, '2026-01-19 09:30', 'free');
    expect(forecast.nights[0].date).toBe('2026-01-19');
    expect(forecast.now.time).toBe('2026-01-19T08:00:00.000Z');
  });

  test('shows hours beyond the stored ones as missing', () => {
    const source = sourceOf(BERLIN, NEW_MOON_EVENING - 5 * 24 * HOUR_MS);
    const lastNight = buildForecast(source, 'premium', NEW_MOON_EVENING).nights[6];
    expect(lastNight).toMatchObject({ verdict: null, bestScore: null, weather: { high: null } });
    expect(lastNight.cells[12]).toMatchObject({ score: null, weather: { temp: null } });
  });

  test('has no best hour under the midnight sun', () => {
    const site = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
    const { nights } = forecastFor(site, '2026-06-21 15:00', 'free');
    expect(nights[0]).toMatchObject({ bestHour: null, reason: { cause: 'daylight' } });
    expect(bestNightOf(nights)).toBeUndefined();
  });
});

describe('a free block', () => {
  const blockOf = (index, changes) => {
    const start = localTime('2026-01-18 12:00', BERLIN.zone) + index * 3 * HOUR_MS;
    const weatherAt = time => changes[(time - start) / HOUR_MS] ?? {};
    return cellsOf(forecastFor(BERLIN, '2026-01-18 12:00', 'free', weatherAt))[index];
  };

  test('has the mean score, the best hour, and the mean or highest weather', () => {
    const block = blockOf(3, [
      { cloudTotal: 50, temp: 9, humidity: 40, windSpeed: 1, precipProb: 10 },
      { cloudTotal: 5, temp: 8, humidity: 50, windSpeed: 5, precipProb: null },
      { cloudTotal: null, temp: 4, humidity: 90, windSpeed: 3, precipProb: 25 },
    ]);
    expect(block).toMatchObject({
      score: 64,
      hour: { score: 93 },
      weather: { temp: 7, humidity: 60, windSpeed: 5, precipProb: 25 },
    });
  });

  test('scores 0 by day, and nothing when its dark hours have no cloud', () => {
    expect(blockOf(0, []).score).toBe(0);
    expect(blockOf(3, Array(3).fill({ cloudTotal: null })).score).toBeNull();
  });
});

describe('the station blend', () => {
  const cloudy = () => ({ cloudTotal: 60, cloudLow: 60 });
  const blendedFrom = observedAt =>
    buildForecast(
      sourceOf(BERLIN, NEW_MOON_EVENING, cloudy, [reportOf(observedAt)]),
      'premium',
      NEW_MOON_EVENING
    );

  test('changes the current hour and no other', () => {
    const forecast = blendedFrom(NEW_MOON_EVENING);
    expect(forecast.now).toMatchObject({ cloudTotal: 40, score: 46, blend: { modelScore: 25 } });
    expect(forecast.station).toMatchObject({ blended: true, distanceKm: 5, bearing: 0 });
    expect(cellsOf(forecast).filter(cell => cell.hour.cloudTotal !== 60)).toHaveLength(1);
    expect(summariseTonight(forecast, BERLIN, NEW_MOON_EVENING)).toMatchObject({
      verdict: 'maybe',
      bestScore: 46,
      validUntil: toIso(NEW_MOON_EVENING + 50 * MINUTE_MS),
    });
  });

  test.each([
    [80, 11, 'too-old'],
    [0, 50, 'hour-passed'],
  ])('of a report %d minutes old ends in a saved copy %d minutes on', (age, later, blendStatus) => {
    const forecast = blendedFrom(NEW_MOON_EVENING - age * MINUTE_MS);
    const end = NEW_MOON_EVENING + later * MINUTE_MS;
    expect(forecastAt(forecast, BERLIN, end - MINUTE_MS).now.cloudTotal).toBe(40);
    const aged = forecastAt(forecast, BERLIN, end);
    expect(aged.station).toMatchObject({ blended: false, blendStatus });
    expect(aged.now.cloudTotal).toBe(60);
    expect(aged.nights[0].verdict).toBe('no');
    expect(cellsOf(aged).every(cell => cell.hour.cloudTotal === 60)).toBe(true);
  });
});

describe('as time passes', () => {
  const scenario = fc.record({
    clouds: fc.array(fc.constantFrom(0, 10, 30, 60, 100, null), { minLength: 7, maxLength: 30 }),
    tier: fc.constantFrom('free', 'premium'),
    builtAfter: fc.integer({ min: 0, max: 24 * 60 }),
  });

  function setUp({ clouds, tier, builtAfter }) {
    const builtAt = NEW_MOON_EVENING + builtAfter * MINUTE_MS;
    const weatherAt = time => ({ cloudTotal: clouds[(time / HOUR_MS) % clouds.length] });
    const source = sourceOf(BERLIN, builtAt, weatherAt, [reportOf(builtAt - 50 * MINUTE_MS)]);
    return { builtAt, source, saved: buildForecast(source, tier, builtAt) };
  }

  test('the verdicts alone give the same row as the whole forecast, for as long', () => {
    fc.assert(
      fc.property(scenario, input => {
        const { builtAt, source, saved } = setUp(input);
        const verdicts = buildVerdicts(source, input.tier, builtAt);
        for (const read of [summariseTonight, rebuildAt]) {
          expect(read(verdicts, BERLIN, builtAt)).toEqual(read(saved, BERLIN, builtAt));
        }
      }),
      { ...PROPERTY_RUNS, numRuns: 50 }
    );
  });

  test('a built forecast holds until it says it must be rebuilt', () => {
    fc.assert(
      fc.property(scenario, input => {
        const { builtAt, source, saved } = setUp(input);
        const lastMoment = rebuildAt(saved, BERLIN, builtAt) - 1;
        expect(buildForecast(source, input.tier, lastMoment)).toEqual(saved);
      }),
      { ...PROPERTY_RUNS, numRuns: 50 }
    );
  });
});
