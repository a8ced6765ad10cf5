import { Constellation } from 'astronomy-engine';
import { expect, test } from 'vitest';
import { CATALOGUE } from '../../catalogue';
import { HIGHLIGHTS } from '../../catalogue/highlights';
import { searchTargets } from '..';

const ids = CATALOGUE.map(target => target.id);
const found = typed =>
  searchTargets(
    CATALOGUE.map(target => ({ target })),
    typed
  ).map(({ target }) => target.name);

test('it holds all 110 Messier objects and the planets, once each', () => {
  const messier = Array.from({ length: 110 }, (_, index) => `M${index + 1}`);
  expect(ids).toEqual(
    expect.arrayContaining([...messier, 'Mercury', 'Neptune', ...Object.keys(HIGHLIGHTS)])
  );
  expect(new Set(ids).size).toBe(ids.length);
});

test('every object lies in the constellation that it names', () => {
  const strays = CATALOGUE.filter(
    ({ constellation, rightAscension, declination }) =>
      constellation &&
      !constellation.startsWith(Constellation(rightAscension / 15, declination).name.slice(0, 8))
  );
  expect(strays).toEqual([]);
});

test.each([
  ['M42', 'M42'],
  [' m 42 ', 'M42'],
  ['Messier 042', 'M42'],
  ['42', 'M42'],
  ['ngc1976', 'M42'],
  ['m4', 'M4'],
  ['orion nebula', 'M42'],
  ['ANDROMEDA', 'M31'],
  ['bodes', 'M81'],
  ['the seven sisters', 'M45'],
  ['pléiades', 'M45'],
  ['jup', 'Jupiter'],
  ['saturn', 'Saturn'],
  ['lmc', 'Large Magellanic Cloud'],
  ['small magellanic', 'Small Magellanic Cloud'],
  ['47 tuc', '47 Tucanae'],
  ['omega cen', 'Omega Centauri'],
  ['carina', 'Carina Nebula'],
  ['7000', 'North America Nebula'],
  ['horse head', 'Horsehead Nebula'],
])('searching "%s" finds %s first', (typed, name) => {
  expect(found(typed)[0]).toBe(name);
});

test('a kind or a constellation finds its members, and anything else finds nothing', () => {
  expect(found('galaxies leo')).toEqual(expect.arrayContaining(['M65', 'M95']));
  expect(found('galaxies leo')).not.toContain('M31');
  expect(found('messier')).toHaveLength(110);
  expect(found('planets').slice(0, 7)).toEqual(ids.slice(1, 8));
  expect(found('')).toHaveLength(CATALOGUE.length);
  expect(['M111', 'zzz', '(*', '🔭'].flatMap(found)).toEqual([]);
});
