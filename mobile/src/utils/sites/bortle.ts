export interface BortleChoice {
  value: number | null;
  title: string;
  sign: string;
}

/** John Bortle's nine classes of night sky, by what anyone can see on a clear, moonless night. */
const CLASSES = [
  {
    name: 'Darkest sky',
    sign: 'Far from any light. The Milky Way is bright enough to cast shadows.',
  },
  {
    name: 'Truly dark',
    sign: 'The Milky Way is richly detailed. Clouds look like black holes in the stars.',
  },
  {
    name: 'Dark countryside',
    sign: 'The Milky Way is striking. Distant towns glow faintly on the horizon.',
  },
  {
    name: 'Rural',
    sign: 'The Milky Way is clear overhead. Towns glow in several directions.',
  },
  { name: 'Suburban', sign: 'The Milky Way is faint overhead. Clouds are brighter than the sky.' },
  { name: 'Bright suburban', sign: 'The Milky Way is barely there. The lower sky glows grey.' },
  { name: 'Edge of a city', sign: 'No Milky Way. The whole sky is light grey.' },
  { name: 'City', sign: 'The sky is grey or orange, and many constellations have stars missing.' },
  { name: 'Inner city', sign: 'Only the Moon, the planets and the brightest stars show.' },
];

const ESTIMATED: BortleChoice = {
  value: null,
  title: 'Not sure',
  sign: 'We estimate it from the lights of the towns around.',
};

export const BORTLE_CHOICES: BortleChoice[] = [
  ESTIMATED,
  ...CLASSES.map(({ name, sign }, at) => ({ value: at + 1, title: `${at + 1} · ${name}`, sign })),
];

export const bortleChoiceOf = (value: number | null): BortleChoice =>
  BORTLE_CHOICES.find(choice => choice.value === value) ?? ESTIMATED;
