import { expect, it } from 'vitest';
import { buildLightsFile, darkerNearby, Skyglow } from '..';
import { KM_PER_DEGREE } from '../../geo';
import { buildGazetteerFile, Gazetteer } from '../../places';

const area = { name: 'Land', otherNames: [] };
const place = (name, northKm, eastKm, kind?) => ({
  name,
  latinName: name,
  otherNames: [],
  population: 600,
  lat: northKm / KM_PER_DEGREE,
  lon: eastKm / KM_PER_DEGREE,
  region: area,
  country: area,
  kind,
});

const gazetteer = new Gazetteer(
  buildGazetteerFile([
    place('Suburb', 2, 0),
    place('Northby', 25, 0),
    place('Eastby', 0, 55),
    place('Little Eastby', 4, 50),
    place('Star Park', -35, 0, 'dark-sky'),
    place('High Peak', 0, -50, 'peak'),
    ...[-60, -30, 0, 30, 60].map(north => place(`Farby ${north + 60}`, north, 100)),
  ])
);
const skyglow = new Skyglow(buildLightsFile([{ lat: 0, lon: 0, strength: 9000, spreadKm2: 40 }]));
const city = { lat: 0, lon: 0, bortle: null, estimatedSqm: skyglow.sqmAt({ lat: 0, lon: 0 }) };
const namesFor = (site, radiusKm) =>
  darkerNearby(gazetteer, skyglow, site, radiusKm).map(found => found.place.name);

it('gives the clearly darker places within the radius, with their sky, distance and direction', () => {
  expect(darkerNearby(gazetteer, skyglow, city, 30)).toMatchObject([
    {
      place: { name: 'Northby' },
      sqm: expect.closeTo(21.24, 1),
      distanceKm: expect.closeTo(25, 1),
      bearing: 0,
    },
  ]);
});

it('puts a dark-sky place first, and leaves out a summit and a neighbour of one that is listed', () => {
  expect(namesFor(city, 60)).toEqual(['Star Park', expect.stringContaining('Eastby'), 'Northby']);
});

it('lists five at most', () => expect(namesFor(city, 120)).toHaveLength(5));

it("measures from the person's own class, and finds nothing darker than a dark site", () => {
  expect(namesFor({ ...city, bortle: 3 }, 120)).toEqual([]);
});
