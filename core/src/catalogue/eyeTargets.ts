// Model-compiled: what a beginner can be shown with no instrument. A position is a figure's middle.
import { GALACTIC_CENTRE } from '../sky';
import type { FixedTarget } from '../targets';

type Row = [
  name: string,
  rightAscension: number,
  declination: number,
  appeal: number,
  brightestSky: number,
  hint: string,
  ...otherNames: string[],
];

const PATTERNS: Row[] = [
  [
    'Orion',
    84,
    -1,
    5.5,
    15,
    'Three stars in a row make his belt, between orange Betelgeuse and blue-white Rigel.',
    'Betelgeuse',
    'Rigel',
  ],
  [
    'Sirius',
    101.29,
    -16.72,
    3.4,
    13,
    "The brightest star of the night. Orion's belt points to it.",
    'Canis Major',
  ],
  [
    'Gemini',
    115,
    30,
    2.4,
    14.5,
    'Two bright stars side by side: the twins Castor and Pollux.',
    'Castor',
    'Pollux',
  ],
  [
    'Leo',
    160,
    17,
    3.2,
    16.8,
    'A backward question mark is the mane, with bright Regulus as its dot.',
    'Regulus',
  ],
  [
    'Big Dipper',
    185,
    56,
    3.9,
    16.2,
    "Seven stars in a saucepan, also called the Plough. The pan's far edge points to the Pole Star.",
    'Plough',
    'Ursa Major',
  ],
  ['Arcturus', 213.92, 19.18, 2.8, 13, 'A brilliant orange star.', 'Bootes'],
  [
    'Southern Cross',
    187,
    -60,
    5.2,
    15.5,
    'A small kite of four stars. Two brilliant ones nearby point to it.',
    'Crux',
  ],
  [
    'Scorpius',
    252,
    -33,
    4.2,
    16.5,
    'A long hook of stars, with red Antares as its heart.',
    'Antares',
    'Scorpion',
  ],
  [
    'Teapot',
    280,
    -29,
    2.6,
    17.5,
    'Eight stars of Sagittarius, with a spout, a lid and a handle.',
    'Sagittarius',
  ],
  [
    'Summer Triangle',
    296,
    32,
    3.4,
    13.2,
    'A huge triangle of three bright stars: Vega, Deneb and Altair.',
    'Vega',
    'Deneb',
    'Altair',
  ],
  [
    'Square of Pegasus',
    355,
    22,
    2.6,
    17,
    'Four stars in a big square, with almost nothing inside.',
  ],
  ['Cassiopeia', 14, 60, 3.4, 16.8, 'Five stars in a W, or an M, depending on the hour.'],
  ['Canopus', 95.99, -52.7, 2.8, 13, 'The second brightest star of the night.'],
];

/** Whichever stretch of the band is best placed stands for the whole. */
const MILKY_WAY: Row[] = [
  [
    'Milky Way core',
    GALACTIC_CENTRE.rightAscension,
    GALACTIC_CENTRE.declination,
    7,
    19.4,
    'The brightest part of the band: the centre of our galaxy. Give your eyes 15 minutes.',
    'Galactic centre',
  ],
  [
    'Milky Way in Cygnus',
    303,
    38,
    4.8,
    20.1,
    'A pale band, split by a dark rift. Give your eyes 15 minutes.',
  ],
  [
    'Milky Way in Carina',
    170,
    -61,
    5,
    19.9,
    'A bright band through the Southern Cross. Give your eyes 15 minutes.',
  ],
  [
    'Milky Way in Cassiopeia',
    10,
    60,
    3.8,
    20.5,
    'A faint band across the sky. Give your eyes 15 minutes.',
  ],
];

function targetOf(kind: FixedTarget['kind'], row: Row): FixedTarget {
  const [name, rightAscension, declination, appeal, brightestSky, hint, ...otherNames] = row;
  const isBand = kind === 'milky-way';
  return {
    id: name,
    name,
    nickname: null,
    otherNames,
    kind,
    constellation: null,
    rightAscension,
    declination,
    magnitude: null,
    length: null,
    gear: 'eye',
    // Those who bring an instrument know the constellations, but still stop for the Milky Way.
    appeal: {
      eye: appeal,
      instrument: appeal * (isBand ? 0.8 : 0.2),
      camera: appeal * (isBand ? 0.7 : 0.1),
    },
    picturedAs: kind,
    brightestSky: { eye: brightestSky, instrument: brightestSky },
    hint,
  };
}

export const EYE_TARGETS: FixedTarget[] = [
  ...PATTERNS.map(row => targetOf('pattern', row)),
  ...MILKY_WAY.map(row => targetOf('milky-way', row)),
];
