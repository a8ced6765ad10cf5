import { CATALOGUE } from '@stargazing/core/catalogue';
import { nightSky } from '@stargazing/core/sky';
import { moonDistanceOf, placeTargets } from '@stargazing/core/targets';
import { MINUTE_MS, nightSpan } from '@stargazing/core/time';
import { expect, test } from 'vitest';
import { zoneOf } from '../../core/src/__tests__/builders';
import { recording } from './recordings';

const [header, ...lines] = recording('sky/targets.csv').toString().trim().split(/\r?\n/);
const rows = lines.map(line =>
  Object.fromEntries(line.split(',').map((value, index) => [header.split(',')[index], value]))
);

function errorsOf(row, target) {
  const site = { lat: Number(row.lat), lon: Number(row.lon) };
  const sky = nightSky(site, nightSpan(row.night, zoneOf(row.timezone)));
  const [placement] = placeTargets([target], site, sky);
  const high = placement.course.spansAbove(30, placement.darkness);
  const minutes = high.reduce((sum, { start, end }) => sum + end - start, 0) / MINUTE_MS;
  return {
    height: Math.abs(placement.peak.altitude - row.max_alt_deg),
    minutes: Math.abs(minutes - row.minutes_above_30),
    moon: Math.abs(moonDistanceOf(placement, site) - row.moon_sep_deg),
  };
}

const ours = row => CATALOGUE.find(({ id }) => id === row.object);
const atTablePosition = row => ({
  ...ours(row),
  rightAscension: Number(row.ra_j2000_deg),
  declination: Number(row.dec_j2000_deg),
});

function worstErrors(targetOf) {
  const errors = rows.map(row => errorsOf(row, targetOf(row)));
  const worst = field => Math.max(...errors.map(error => error[field]));
  return { height: worst('height'), minutes: worst('minutes'), moon: worst('moon') };
}

test("heights, time above 30° and the Moon's distance agree with astropy", () => {
  const { height, minutes, moon } = worstErrors(atTablePosition);
  expect(rows).toHaveLength(99);
  expect(height).toBeLessThan(0.2);
  expect(minutes).toBeLessThan(3);
  expect(moon).toBeLessThan(0.5);
});

test("they also do from the catalogue's own positions", () => {
  const { height, minutes, moon } = worstErrors(ours);
  expect(height).toBeLessThan(0.2);
  expect(minutes).toBeLessThan(3);
  expect(moon).toBeLessThan(0.5);
});
