// The bundled data is the same on every platform, so one of them runs these.
import { featuresContaining } from '@rapideditor/country-coder';
import { distanceKm } from '@stargazing/core/geo';
import { Gazetteer, searchPlaces } from '@stargazing/core/places';
import { siteDetailsSchema } from '@stargazing/core/schemas';
import file from '../../../generated/gazetteer.json';

const gazetteer = new Gazetteer(file);
const listed = Object.keys(file.kinds).map(row => gazetteer.place(Number(row)));
const titleOf = ({ name, area }) => `${name}, ${area}`;

describe('the list of stargazing places', () => {
  it('has over 600, each of which lies in its stated country', () => {
    const names = new Intl.DisplayNames(['en'], { type: 'region' });
    // Some passes and summits lie on a border, which is drawn only to a kilometre or two.
    const countriesAt = ({ lat, lon }) =>
      [-0.02, 0, 0.02]
        .flatMap(step => [
          [lon + step, lat],
          [lon, lat + step],
        ])
        .flatMap(point => featuresContaining(point))
        .flatMap(({ properties: { iso1A2 } }) => (iso1A2 ? names.of(iso1A2) : []));
    const astray = listed.filter(
      place => !countriesAt(place).some(country => place.area.endsWith(country))
    );
    expect(listed.length).toBeGreaterThan(600);
    expect(astray.map(titleOf)).toEqual([]);
  });

  it('gives each a name that a site may have, and none twice', () => {
    const unfit = listed.filter(({ name }) => !siteDetailsSchema.safeParse({ name }).success);
    expect(unfit).toEqual([]);
    expect(new Set(listed.map(titleOf)).size).toBe(listed.length);
  });
});

it.each([
  ['Cherry Springs', 41.66, -77.82],
  ['mauna kea', 19.82, -155.47],
  ['Brecon Beacons', 51.88, -3.43],
  ['VLT', -24.63, -70.4],
  ['Sutherland, South Africa', -32.39, 20.66],
  ['Torrey, Utah', 38.3, -111.42],
  ['Jackson, MI', 42.25, -84.4],
  ['Суздаль', 56.42, 40.45],
  ['Καλαμπάκα', 39.7, 21.63],
  ['พิมาย', 15.22, 102.49],
  ['阿智村', 35.44, 137.75],
  ['Gral. Pacheco', -34.45, -58.64],
])('finds %s first', (typed, lat, lon) => {
  expect(distanceKm(searchPlaces(gazetteer, typed).matches[0], { lat, lon })).toBeLessThan(5);
});

it.each(['Torrey, Norway', 'Sutherland, Chile', 'Суздальград'])('matches no place to %s', typed =>
  expect(searchPlaces(gazetteer, typed).matches).toEqual([])
);
