import { scoreHours } from '@stargazing/core/scoring';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import { expect, it } from 'vitest';
import { sampleConditions } from '../../../demo/sampleWeather';
import { packHours, unpackHours } from '../packedHours';

const place = { lat: 52.52, lon: 13.41 };
const weather = Array.from({ length: 240 }, (_, row) => {
  const time = Date.parse('2026-03-10T00:00:00Z') + row * HOUR_MS;
  const modelCloud = [[row % 100, null, 0, 5]];
  return { ...sampleConditions(place, time), time: toIso(time), modelCloud, jetWind: null };
});
const hours = scoreHours(weather, place);

it('keeps every field of every hour, in under a third of the space', () => {
  const packed = packHours(hours);
  expect(JSON.stringify(unpackHours(packed))).toBe(JSON.stringify(hours));
  expect(packed.length).toBeLessThan(JSON.stringify(hours).length / 3);
});

it('reads a column that the row lacks as missing, and skips one that it does not know', () => {
  const { windGust: _dropped, ...older } = JSON.parse(packHours(hours));
  const row = JSON.stringify({ ...older, retired: hours.map(() => 1) });
  const expected = hours.map(hour => ({ ...hour, windGust: null }));
  expect(JSON.stringify(unpackHours(row))).toBe(JSON.stringify(expected));
});
