import type { PlanetName } from '../sky';
import type { MoonTarget, PlanetTarget } from '../targets';

type Row = [name: PlanetName, eye: number, instrument: number, camera: number, hint: string | null];

const PLANETS: Row[] = [
  ['Mercury', 3.5, 3, 1, 'A lone spark in the twilight. It needs an open horizon.'],
  ['Venus', 7, 4.5, 2, 'Far brighter than any star.'],
  ['Mars', 4.5, 4.5, 2.4, 'An orange point that does not twinkle.'],
  ['Jupiter', 6, 5.5, 2.9, 'Brighter than any star, and it does not twinkle.'],
  ['Saturn', 4.6, 5.8, 2.9, 'A steady, pale yellow point. A small telescope shows the rings.'],
  ['Uranus', 0, 2.2, 1, null],
  ['Neptune', 0, 1.8, 0.8, null],
];

const MOON: MoonTarget = {
  id: 'Moon',
  name: 'Moon',
  nickname: null,
  otherNames: [],
  kind: 'moon',
  gear: 'eye',
  appeal: { eye: 7, instrument: 6, camera: 2.8 },
  hint: null,
};

export const SOLAR_SYSTEM_TARGETS = [
  MOON,
  ...PLANETS.map(([name, eye, instrument, camera, hint]): PlanetTarget => ({
    id: name,
    name,
    nickname: null,
    otherNames: [],
    kind: 'planet',
    gear: 'telescope',
    appeal: { eye, instrument, camera },
    hint,
  })),
];
