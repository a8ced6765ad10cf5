import fc from 'fast-check';
import { expect, test } from 'vitest';
import { darkHour, PROPERTY_RUNS } from '../../__tests__/builders';
import { bestOf, darknessOf, meanOfModels, scoreBand, scoreSteps } from '..';

test.each([
  [{}, 100],
  [{ cloudTotal: 5 }, 93],
  [{ cloudTotal: 50 }, 35],
  [{ cloudTotal: 100 }, 0],
  [{ moonAlt: 0.01, moonIllum: 100 }, 40],
  [{ moonAlt: 0, moonIllum: 100 }, 100],
  [{ windSpeed: 6 }, 100],
  [{ windSpeed: 10.5 }, 75],
  [{ windSpeed: 30 }, 50],
  [{ temp: 4, dewPoint: 2.1 }, 80],
  [{ temp: 4.1, dewPoint: 2.1 }, 100],
  [{ sunAlt: -6 }, 70],
  [{ sunAlt: -5.99 }, 0],
  [{ sunAlt: -12 }, 100],
  [{ cloudTotal: 20, moonAlt: 30, moonIllum: 50, windSpeed: 9, dewPoint: 9, sunAlt: -8 }, 23],
  [{ windSpeed: null, dewPoint: null }, 100],
  [{ cloudTotal: null }, null],
  [{ cloudTotal: null, sunAlt: 20 }, 0],
])('%o scores %s', (changes, expected) => {
  expect(darkHour(changes).score).toBe(expected);
});

test('darkness and colour change at the stated edges', () => {
  expect([-0.83, -0.833, -6, -12, -18].map(darknessOf)).toEqual([
    'day',
    'civil',
    'nautical',
    'astro',
    'night',
  ]);
  expect([39, 40, 69, 70].map(scoreBand)).toEqual(['poor', 'fair', 'fair', 'good']);
});

test("the models' mean leaves out missing and impossible values", () => {
  expect(meanOfModels([80, null, 60])).toBe(70);
  expect(meanOfModels([6400, -9999, 20])).toBe(20);
  expect(meanOfModels([null, null, null])).toBeNull();
});

test('ties for the best hour go to the darker, then the earlier', () => {
  const hours = [-15, -20, -40].map((sunAlt, index) => darkHour({ sunAlt }, index));
  expect(bestOf(hours)).toBe(hours[1]);
});

test('a missing wind or dew point is flagged in the breakdown', () => {
  const steps = scoreSteps(darkHour({ windSpeed: null, temp: null }));
  expect(steps.filter(step => step.inputMissing).map(step => step.factor)).toEqual(['wind', 'dew']);
});

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);
const conditions = fc.record({
  cloudTotal: fc.integer({ min: 0, max: 100 }),
  sunAlt: tenths(-40, 5),
  moonAlt: tenths(-90, 90),
  moonIllum: fc.integer({ min: 0, max: 100 }),
  windSpeed: fc.option(tenths(0, 40)),
  temp: fc.option(tenths(-5, 10)),
  dewPoint: fc.option(tenths(-5, 10)),
});

test('the breakdown always adds up to the score', () => {
  fc.assert(
    fc.property(conditions, changes => {
      const hour = darkHour(changes);
      const costs = scoreSteps(hour).map(step => step.cost);
      expect(Math.min(...costs)).toBeGreaterThanOrEqual(0);
      expect(costs.reduce((left, cost) => left - cost, 100)).toBe(hour.score);
    }),
    PROPERTY_RUNS
  );
});

test('more cloud never raises a score', () => {
  fc.assert(
    fc.property(conditions, fc.integer({ min: 0, max: 100 }), (changes, more) => {
      const cloudier = { ...changes, cloudTotal: Math.min(100, changes.cloudTotal + more) };
      expect(darkHour(cloudier).score).toBeLessThanOrEqual(darkHour(changes).score);
    }),
    PROPERTY_RUNS
  );
});
