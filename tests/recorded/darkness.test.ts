import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { SKY_BANDS, skyBandOf } from '@stargazing/core/darkness';
import { distanceKm } from '@stargazing/core/geo';
import lights from '@stargazing/core/lights.json';
import { Skyglow } from '@stargazing/core/skyglow';
import { median, percentile } from '../../scripts/bench/measure.mts';
import { recording } from './recordings';

const skyglow = new Skyglow(lights);

const readingsIn = name =>
  parse(recording(`darkness/${name}.csv`), { columns: true, cast: true }).map(spot => ({
    ...spot,
    estimate: skyglow.sqmAt(spot),
  }));
const errorsOf = spots => spots.map(({ sqm, estimate }) => Math.abs(estimate - sqm));
const shareOf = (items, holds) => items.filter(holds).length / items.length;

it.each([
  ['Munich', 48.14, 11.58, 17.85],
  ['Naperville', 41.75, -88.15, 18.43],
  ['Winklmoosalm', 47.66, 12.58, 21.21],
  ['Cherry Springs', 41.66, -77.82, 21.54],
  ['NamibRand', -25, 16, 21.7],
])("gives the model's check value for %s", (_name, lat, lon, sqm) => {
  expect(Math.abs(skyglow.sqmAt({ lat, lon }) - sqm)).toBeLessThan(0.02);
});

// The model's constants were fitted to these, so they guard it but do not measure it.
describe("against Globe at Night's meter readings", () => {
  const spots = readingsIn('meter-readings');

  it('errs by under 0.4 mag in the median and 1.45 at the 90th percentile', () => {
    expect(spots.length).toBeGreaterThan(1900);
    expect(median(errorsOf(spots))).toBeLessThan(0.4);
    expect(percentile(errorsOf(spots), 0.9)).toBeLessThan(1.45);
  });

  it('is in the right band half the time, and within one band nine times in ten', () => {
    const rank = sqm => SKY_BANDS.indexOf(skyBandOf(sqm));
    const gaps = spots.map(({ sqm, estimate }) => Math.abs(rank(sqm) - rank(estimate)));
    expect(shareOf(gaps, gap => gap === 0)).toBeGreaterThan(0.5);
    expect(shareOf(gaps, gap => gap <= 1)).toBeGreaterThan(0.9);
  });

  it('knows which of two clearly different spots within a drive is darker', () => {
    const pairs = spots.flatMap(darker =>
      spots
        .filter(other => darker.sqm - other.sqm >= 1 && distanceKm(darker, other) <= 150)
        .map(other => darker.estimate - other.estimate)
    );
    expect(shareOf(pairs, gain => gain > 0)).toBeGreaterThan(0.85);
  });
});

it('errs by under 0.5 mag in the median against fixed photometers that it was not fitted to', () => {
  const spots = readingsIn('photometers');
  expect(spots).toHaveLength(11);
  expect(median(errorsOf(spots))).toBeLessThan(0.5);
});
