/** A class of night sky that anyone can tell from the next. The estimate is no finer than this. */
export interface SkyBand {
  id: 'city' | 'bright-suburban' | 'suburban' | 'rural' | 'dark';
  name: string;
  /** The band holds skies from this brightness, in mag/arcsec², to the next band's. */
  from: number;
  /** What a clear night with no Moon looks like. */
  sign: string;
}

const CITY: SkyBand = {
  id: 'city',
  name: 'City sky',
  from: -Infinity,
  sign: 'The Moon, planets and brighter stars only.',
};

/** From the brightest to the darkest. */
export const SKY_BANDS: readonly SkyBand[] = [
  CITY,
  {
    id: 'bright-suburban',
    name: 'Bright suburban sky',
    from: 19,
    sign: 'The main constellations, but hardly the Milky Way.',
  },
  {
    id: 'suburban',
    name: 'Suburban sky',
    from: 20,
    sign: 'Many stars. At best a faint Milky Way overhead.',
  },
  {
    id: 'rural',
    name: 'Rural sky',
    from: 20.8,
    sign: 'A clear Milky Way, with towns aglow on the horizon.',
  },
  {
    id: 'dark',
    name: 'Dark sky',
    from: 21.3,
    sign: 'Thousands of stars and a detailed Milky Way.',
  },
];

export const skyBandOf = (sqm: number): SkyBand =>
  SKY_BANDS.reduce((held, band) => (sqm >= band.from ? band : held), CITY);
