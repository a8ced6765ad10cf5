import { describe, expect, it } from 'vitest';
import { buildGazetteerFile, foldName, Gazetteer, nearestPlace, placesIn, searchPlaces } from '..';

const area = (name, ...otherNames) => ({ name, otherNames });
const [france, usa, fiji] = [area('France', 'FR'), area('United States', 'USA'), area('Fiji')];
const place = (name, population, lat, lon, region, country, otherNames = []) => ({
  name,
  latinName: name,
  otherNames,
  population,
  lat,
  lon,
  region,
  country,
});

const source = [
  place('Paris', 25_000, 33.661, -95.5555, area('Texas', 'TX'), usa),
  place('Paris', 2_000_000, 48.8535, 2.349, area('Île-de-France'), france, ['Париж', 'Parigi']),
  place('Parisot', 500, 44.26, 1.86, area('Occitanie'), france),
  place('St. Louis', 300_000, 38.63, -90.2, area('Missouri', 'MO'), usa),
  place('Springfield', 170_000, 37.2, -93.3, area('Missouri', 'MO'), usa),
  place('Springfield', 60_000, 44.05, -123.02, area('Oregon', 'OR'), usa),
  place('Charleston', 50_000, 38.35, -81.63, area('West Virginia', 'WV'), usa),
  {
    ...place('Kitt Peak National Observatory', 20_000, 31.96, -111.6, area('Arizona'), usa),
    kind: 'observatory',
  },
  place('Richmond', 200_000, 37.55, -77.46, area('Virginia', 'VA'), usa),
  place('General Pacheco', 40_000, -34.45, -58.64, area('Buenos Aires'), area('Argentina')),
  place('Waiyevo', 900, -16.79, 179.98, area('Northern'), fiji),
  place('Naqara', 600, -16.77, -179.97, area('Northern'), fiji),
];
const gazetteer = new Gazetteer(JSON.parse(JSON.stringify(buildGazetteerFile(source))));
const titleOf = found => `${found.name}, ${found.area}`;
const areasFor = (typed, options?) => searchPlaces(gazetteer, typed, options).matches.map(titleOf);
const NOTHING = { matches: [], lookalikes: [] };

it.each([
  ['  SÃO   Paulo ', 'sao paulo'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'istanbul'],
  ['Gießen', 'giessen'],
  ['Coeur d’Alene', 'coeur dalene'],
  ['St.-Étienne', 'saint etienne'],
  ['МОСКВА', 'москва'],
])('folds %s to %s', (name, folded) => expect(foldName(name)).toBe(folded));

describe('search', () => {
  it('returns a place as it went in', () => {
    expect(searchPlaces(gazetteer, 'paris').matches[0]).toMatchObject({
      name: 'Paris',
      area: 'Île-de-France, France',
      lat: 48.8535,
      lon: 2.349,
    });
  });

  it('puts larger places first', () => {
    expect(areasFor('pari')).toEqual([
      'Paris, Île-de-France, France',
      'Paris, Texas, United States',
      'Parisot, Occitanie, France',
    ]);
  });

  it.each(['paris, texas', 'Paris TX', 'paris,usa', 'paris, tx, united states', 'paris, tex'])(
    'narrows %s by its area',
    typed => expect(areasFor(typed)).toEqual(['Paris, Texas, United States'])
  );

  it.each(['париж', 'parigi'])('finds Paris by %s', typed =>
    expect(areasFor(typed)[0]).toBe('Paris, Île-de-France, France')
  );

  it.each([
    ['prais', 'Paris, Île-de-France, France'],
    ['pariss, tex', 'Paris, Texas, United States'],
    ['paris, an unknown county', 'Paris, Île-de-France, France'],
    ['paris, lamar county, texas', 'Paris, Texas, United States'],
    ['kitt peak observatory', 'Kitt Peak National Observatory, Arizona, United States'],
  ])('only suggests a place for %s', (typed, title) => {
    const { matches, lookalikes } = searchPlaces(gazetteer, typed);
    expect(matches).toEqual([]);
    expect(titleOf(lookalikes[0])).toBe(title);
  });

  it.each(['paris, fiji', 'prais, oregon', 'paris fiji', 'charleston, virginia', 'paris, x, fiji'])(
    'offers nothing outside the area in %s',
    typed => expect(searchPlaces(gazetteer, typed)).toEqual(NOTHING)
  );

  it('finds a stargazing place, with its kind, by its name without the words for that', () => {
    expect(searchPlaces(gazetteer, 'kitt peak arizona').matches).toMatchObject([
      { kind: 'observatory' },
    ]);
  });

  it('reads a shortened title', () => {
    expect(areasFor('Gral. Pacheco')).toEqual(['General Pacheco, Buenos Aires, Argentina']);
  });

  it.each(['saint louis', 'st louis', 'louis'])('finds St. Louis by %s', typed =>
    expect(areasFor(typed)).toEqual(['St. Louis, Missouri, United States'])
  );

  it('prefers a namesake close by', () => {
    expect(areasFor('springfield')[0]).toContain('Missouri');
    expect(areasFor('springfield', { near: { lat: 44.5, lon: -123 } })[0]).toContain('Oregon');
  });

  it.each(['', 'p', ', france', '.*', '(?<', '🔭🔭', 'zzzz', 'x'.repeat(100_000)])(
    'finds nothing for text number %#',
    typed => expect(searchPlaces(gazetteer, typed)).toEqual(NOTHING)
  );
});

describe('places by position', () => {
  it.each([
    [179, 181],
    [-181, -179],
  ])('lists both sides of the date line from %d to %d', (west, east) => {
    const found = placesIn(gazetteer, { south: -17, north: -16, west, east }, 10);
    expect(found.map(({ name }) => name)).toEqual(['Waiyevo', 'Naqara']);
  });

  it('keeps the largest places when there are too many', () => {
    const found = placesIn(gazetteer, { south: -90, north: 90, west: -300, east: 300 }, 2);
    expect(found.map(({ name }) => name)).toEqual(['Paris', 'St. Louis']);
  });

  it('finds the nearest place across the date line', () => {
    expect(nearestPlace(gazetteer, { lat: -16.8, lon: -179.999 }).name).toBe('Waiyevo');
  });

  it('finds none in mid-ocean or at a pole', () => {
    expect(nearestPlace(gazetteer, { lat: 0, lon: -140 })).toBeNull();
    expect(nearestPlace(gazetteer, { lat: 90, lon: 0 })).toBeNull();
  });
});
