// The bundled data is the same on every platform, so one of them runs these.
import { Gazetteer, placesIn } from '@stargazing/core/places';
import gazetteerFile from '../../../generated/gazetteer.json';
import levels from '../../../generated/outlines.json';
import { toWorld } from '../viewport';

const WORLD = { south: -85, north: 85, west: -180, east: 179.99 };
const SIZE_OF_50_000_PEOPLE = 47;

const ringsByPath = new Map();

function ringsOf(path) {
  if (!ringsByPath.has(path)) {
    const rings = [];
    for (const [, command, digits] of path.matchAll(/([MLl])([^MLl]+)/g)) {
      const numbers = digits.match(/-?\d+/g).map(Number);
      const ring = command === 'M' ? rings[rings.push([]) - 1] : rings.at(-1);
      for (let at = 0; at < numbers.length; at += 2) {
        const [x, y] = command === 'l' ? ring.at(-1) : [0, 0];
        ring.push([x + numbers[at], y + numbers[at + 1]]);
      }
    }
    ringsByPath.set(path, rings);
  }
  return ringsByPath.get(path);
}

/** As SVG fills a path: wherever its rings wind round the point. */
function isLand({ tiles, tilesAcross, extent }, place) {
  const world = toWorld(place);
  const [across, down] = [world.x * tilesAcross, world.y * tilesAcross];
  const [x, y] = [(across % 1) * extent, (down % 1) * extent];
  let winding = 0;
  for (const ring of ringsOf(tiles[`${across - (across % 1)},${down - (down % 1)}`]?.land ?? '')) {
    let from = ring.at(-1);
    for (const to of ring) {
      if (from[1] <= y !== to[1] <= y) {
        const crossing = from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
        winding += crossing > x ? (to[1] > from[1] ? 1 : -1) : 0;
      }
      from = to;
    }
  }
  return winding !== 0;
}

const ROUND_ABOUT = [0, 1, -1, 0.5, -0.5].flatMap((north, _at, all) =>
  all.map(east => [north, east])
);

/** A port may lie just off a simplified coast. */
const isNearLand = (level, { lat, lon }, degrees) =>
  ROUND_ABOUT.some(([north, east]) =>
    isLand(level, { lat: lat + north * degrees, lon: lon + east * degrees })
  );

const closest = levels.at(-1);

it('draws every town of 50,000 people on land, or within 6 km of it', () => {
  const towns = placesIn(new Gazetteer(gazetteerFile), WORLD, 1e6, SIZE_OF_50_000_PEOPLE);
  expect(towns.length).toBeGreaterThan(8000);
  expect(towns.filter(town => !isNearLand(closest, town, 0.05)).map(({ name }) => name)).toEqual(
    []
  );
});

it.each([
  ['Phoenix', 33.45, -112.07],
  ['Fresno', 36.75, -119.77],
  ['Austin', 30.27, -97.74],
  ['Mexico City', 19.43, -99.13],
  ['Mauna Kea', 19.7, -155.47],
  ['Denali', 63.07, -151.01],
])('draws %s on land at every zoom', (_name, lat, lon) => {
  expect(levels.map(level => isLand(level, { lat, lon }))).toEqual(levels.map(() => true));
});

it('draws the same oceans and continents close up as from afar', () => {
  const swapped = [];
  for (let lat = -79.5; lat < 80; lat += 4) {
    for (let lon = -178.5; lon < 178; lon += 4) {
      const around = [-1, 0, 1].flatMap(north =>
        [-1, 0, 1].map(east => ({ lat: lat + north, lon: lon + east }))
      );
      const [fromAfar, ...closer] = levels.map(
        level => around.filter(at => isLand(level, at)).length
      );
      if (closer.some(count => Math.abs(count - fromAfar) > 6)) {
        swapped.push([lat, lon]);
      }
    }
  }
  expect(swapped).toEqual([]);
});

it("draws Tromsø's island, with a sound on each side", () => {
  const eastward = [18.88, 18.95, 18.995].map(lon => isLand(closest, { lat: 69.665, lon }));
  expect(eastward).toEqual([false, true, false]);
});
