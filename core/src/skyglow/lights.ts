import { KM_PER_DEGREE, RADIANS } from '../geo';
import type { Coordinates } from '../schemas';

/** At d km it adds `strength` × (d² + `spreadKm2`)^-1.5 natural skies to the sky overhead. */
export interface Light extends Coordinates {
  strength: number;
  spreadKm2: number;
}

export interface Town extends Coordinates {
  population: number;
  country: string;
}

/** One pixel of NASA's picture of the Earth at night. */
export interface NightPixel extends Coordinates {
  /** Its side, in degrees. */
  side: number;
  red: number;
  blue: number;
  /** That of the nearest town within `PIXEL_TOWN_KM`, if there is one. */
  country?: string;
}

export const PIXEL_TOWN_KM = 50;

// Fitted to sky-meter readings: see docs/darkness.md.
const TOWN = { strengthPerPerson: 0.0057, spreadKm2: 9.4, peoplePerKm2: 57_000 };
const PIXEL = { strengthPerKm2: 25, spreadKm2: 150 };
/** A country counts this many more people, lit as the world is, so that a tiny one is not dimmed by chance. */
const AVERAGE_PEOPLE = 200_000;
/** A whole region this dim would brighten its sky by 0.002 mag. */
const DIMMEST_PIXEL = 0.05;

/** From 0 to 1. Lamps are yellow in the picture, and moonlit land and ice are blue. */
const brightnessOf = ({ red, blue }: Pick<NightPixel, 'red' | 'blue'>) =>
  Math.min(1, (red - 0.2 * blue) / 204);

export const isLit = (pixel: Pick<NightPixel, 'red' | 'blue'>): boolean =>
  brightnessOf(pixel) >= DIMMEST_PIXEL;

const outputOf = (pixel: NightPixel) =>
  (pixel.side * KM_PER_DEGREE) ** 2 * Math.cos(pixel.lat * RADIANS) * brightnessOf(pixel) ** 3;

function totalsByCountry<T extends { country?: string }>(items: T[], amount: (item: T) => number) {
  const totals = new Map<string, number>();
  let world = 0;
  for (const item of items) {
    if (item.country) {
      totals.set(item.country, (totals.get(item.country) ?? 0) + amount(item));
      world += amount(item);
    }
  }
  return { world, of: (country: string) => totals.get(country) ?? 0 };
}

/** How much light a country shows for each person, as a share of the world's, and 1 at most. */
export function countryLighting(towns: Town[], pixels: NightPixel[]): (country: string) => number {
  const output = totalsByCountry(pixels, outputOf);
  const people = totalsByCountry(towns, town => town.population);
  const outputPerPerson = output.world / people.world;
  return country =>
    Math.min(
      1,
      (output.of(country) / outputPerPerson + AVERAGE_PEOPLE) /
        (people.of(country) + AVERAGE_PEOPLE)
    );
}

/** Towns place the light exactly, and the picture adds what no town explains, such as oil fields. */
export function lightsOf(towns: Town[], pixels: NightPixel[]): Light[] {
  const lighting = countryLighting(towns, pixels);
  return [
    ...towns.map(({ lat, lon, population, country }) => ({
      lat,
      lon,
      strength: TOWN.strengthPerPerson * lighting(country) * population,
      spreadKm2: TOWN.spreadKm2 + population / TOWN.peoplePerKm2,
    })),
    ...pixels.map(pixel => ({
      lat: pixel.lat,
      lon: pixel.lon,
      strength: PIXEL.strengthPerKm2 * outputOf(pixel),
      spreadKm2: PIXEL.spreadKm2,
    })),
  ];
}
