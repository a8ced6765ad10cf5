import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildLightsFile, countryLighting, NATURAL_SKY, Skyglow } from '..';
import { distanceKm } from '../../geo';

const skyglowOf = lights => new Skyglow(buildLightsFile(lights));
const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(thousandths => thousandths / 1000);

function summedOneByOne(lights, site) {
  const glow = lights
    .filter(light => distanceKm(site, light) <= 200)
    .map(light => light.strength * (distanceKm(site, light) ** 2 + light.spreadKm2) ** -1.5)
    .reduce((sum, one) => sum + one, 0);
  return NATURAL_SKY - 2.5 * Math.log10(1 + glow);
}

it.each([
  ['the equator and Greenwich', 0, 0],
  ['the date line', -17, 180],
  ['the Arctic', 69, 19],
])('comes within 0.08 mag of adding up every light, around %s', (_name, lat, lon) => {
  const position = fc.record({
    lat: between(lat - 1, lat + 1),
    lon: between(lon - 1, lon + 1).map(east => (east > 180 ? east - 360 : east)),
  });
  const light = fc
    .tuple(position, between(1, 3000), between(10, 150))
    .map(([at, strength, spreadKm2]) => ({ ...at, strength, spreadKm2 }));
  fc.assert(
    fc.property(fc.array(light, { maxLength: 200, size: 'max' }), position, (lights, site) => {
      const error = skyglowOf(lights).sqmAt(site) - summedOneByOne(lights, site);
      expect(Math.abs(error)).toBeLessThan(0.08);
    }),
    { seed: 1, numRuns: 50 }
  );
});

it('adds up many lights at one point', () => {
  const lights = Array(50).fill({ lat: 10.5, lon: 10.5, strength: 10, spreadKm2: 10 });
  expect(skyglowOf(lights).sqmAt(lights[0])).toBeCloseTo(summedOneByOne(lights, lights[0]), 1);
});

it.each([90, 0, -90])('is the natural sky at latitude %d with no light in reach', lat => {
  const skyglow = skyglowOf([{ lat: 45, lon: 0, strength: 50_000, spreadKm2: 100 }]);
  expect(skyglow.sqmAt({ lat, lon: -180 })).toBe(NATURAL_SKY);
});

it('dims the towns of a country that shows little light, and brightens none', () => {
  const towns = ['lit', 'unlit'].map(country => ({ lat: 0, lon: 0, population: 1.8e6, country }));
  const lighting = countryLighting(towns, [
    { lat: 0, lon: 0, side: 0.2, red: 255, blue: 0, country: 'lit' },
  ]);
  expect(lighting('lit')).toBe(1);
  expect(lighting('unlit')).toBeCloseTo(0.1);
});
