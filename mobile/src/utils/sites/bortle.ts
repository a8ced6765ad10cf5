/** John Bortle's nine classes of night sky, by what anyone can see on a clear, moonless night. */
export const BORTLE_CLASSES = [
  {
    name: 'Darkest sky',
    sign: 'Far from any light. The Milky Way is bright enough to cast shadows.',
  },
  {
    name: 'Truly dark',
    sign: 'The Milky Way is richly detailed. Clouds look like black holes in the stars.',
  },
  { name: 'Rural', sign: 'The Milky Way is striking. Distant towns glow faintly on the horizon.' },
  {
    name: 'Edge of the countryside',
    sign: 'The Milky Way is clear overhead. Towns glow in several directions.',
  },
  { name: 'Suburban', sign: 'The Milky Way is faint overhead. Clouds are brighter than the sky.' },
  { name: 'Bright suburban', sign: 'The Milky Way is barely there. The lower sky glows grey.' },
  { name: 'Edge of a city', sign: 'No Milky Way. The whole sky is light grey.' },
  { name: 'City', sign: 'The sky is grey or orange, and many constellations have stars missing.' },
  { name: 'Inner city', sign: 'Only the Moon, the planets and the brightest stars show.' },
].map((words, index) => ({ ...words, value: index + 1 }));
