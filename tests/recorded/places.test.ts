import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { distanceKm } from '@stargazing/core/geo';
import { Gazetteer, searchPlaces } from '@stargazing/core/places';
import { recording } from './recordings';

const file = new URL('../../mobile/src/generated/gazetteer.json', import.meta.url);
const gazetteer = new Gazetteer(JSON.parse(readFileSync(file, 'utf8')));

// Parks are large, and the sample's own positions are unchecked.
const SAME_PLACE_KM = 50;

it('lists most of a sample of famous places, by the names that others gave them', () => {
  const sample = parse(recording('places/famous-places.csv'), { columns: true, cast: true });
  const listed = sample.filter(famous => {
    const { matches, lookalikes } = searchPlaces(gazetteer, famous.name);
    return [...matches, ...lookalikes].some(found => distanceKm(found, famous) <= SAME_PLACE_KM);
  });
  expect(listed.length / sample.length).toBeGreaterThan(0.85);
});
