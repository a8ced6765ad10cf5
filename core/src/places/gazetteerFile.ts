import type { Coordinates } from '../schemas';
import { foldName } from './folding';
import { pack, unpack } from './packedDigits';
import { withoutKindWords, type StargazingKind } from './placeKinds';

/**
 * The gazetteer as a few long strings, which Hermes maps from its bytecode without parsing.
 * Places are numbered by their folded name's initial, then from the largest to the smallest.
 */
export interface GazetteerFile {
  /** `ROW_WIDTH` characters for each place. */
  rows: string;
  /** By initial. `keys` has a folded name on each line; `spellings` the name, if not evident. */
  names: Record<string, { firstRow: number; keys: string; spellings: string }>;
  /** Cells of the globe that hold places: the rows in each, from the largest to the smallest. */
  cells: Record<string, string>;
  /** Other names, by initial: a folded name on each line, and the row of each. */
  aliases: Record<string, { keys: string; rows: string }>;
  /** By row, for stargazing places. Each is a `StargazingKind`. */
  kinds: Record<string, string | undefined>;
  /** `names` are all the area's folded names, each between bars; `country` is a position. */
  regions: { name: string; names: string; country: number }[];
  countries: { name: string; names: string }[];
}

export interface Area {
  name: string;
  otherNames: string[];
}

export interface SourcePlace extends Coordinates {
  name: string;
  /** Used in place of a name that is not in Latin letters. */
  latinName: string;
  otherNames: string[];
  population: number;
  kind?: StargazingKind;
  region: Area;
  country: Area;
}

export const ROW_WIDTH = 9;
export const ROW_NUMBER_WIDTH = 3;
const STEPS_PER_DEGREE = 2000;
const POPULATION_FOR_LATER_WORDS = 2000;

export const latOfRow = (rows: string, row: number): number =>
  (unpack(rows, row * ROW_WIDTH, 3) - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
export const lonOfRow = (rows: string, row: number): number =>
  (unpack(rows, row * ROW_WIDTH + 3, 3) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
export const regionOfRow = (rows: string, row: number): number =>
  unpack(rows, row * ROW_WIDTH + 6, 2);
export const sizeOfRow = (rows: string, row: number): number =>
  unpack(rows, row * ROW_WIDTH + 8, 1);

export const CELL_DEGREES = 3;
export const CELLS_AROUND = 360 / CELL_DEGREES;
export const cellColumn = (lon: number): number => Math.floor((lon + 180) / CELL_DEGREES);
export const cellBand = (lat: number): number => Math.floor((lat + 90) / CELL_DEGREES);

/** Ten points for each tenfold of population: 30 is a village, 60 a city of a million. */
const sizeOf = (population: number) => 10 * Math.log10(Math.max(population, 100));

export const capitalise = (key: string): string =>
  key.replace(/(^| )[a-z]/g, initial => initial.toUpperCase());

function keyOf(place: SourcePlace): string {
  const key = foldName(place.name);
  return /^[a-z0-9 ]+$/.test(key) ? key : foldName(place.latinName);
}

/** Other names, and the name from each later word on, so that "vegas" finds Las Vegas. */
function aliasesOf(place: SourcePlace, key: string): string[] {
  const words = place.population >= POPULATION_FOR_LATER_WORDS ? key.split(' ') : [];
  const tails = words.flatMap((word, at) =>
    at > 0 && word.length >= 4 ? [words.slice(at).join(' ')] : []
  );
  const names = [place.name, ...place.otherNames].map(foldName);
  const aliases = place.kind
    ? [...names, ...names.map(withoutKindWords), ...tails.filter(withoutKindWords)]
    : [...names, ...tails].filter(alias => !key.startsWith(alias));
  return [...new Set(aliases)].filter(alias => alias.length > 1 && alias !== key);
}

function groupByInitial<T extends { key: string }>(entries: T[]): [string, T[]][] {
  const groups = new Map<string, T[]>();
  for (const entry of entries) {
    const group = groups.get(entry.key.charAt(0)) ?? [];
    group.push(entry);
    groups.set(entry.key.charAt(0), group);
  }
  return [...groups];
}

const namesOf = ({ name, otherNames }: Area) =>
  `|${[...new Set([name, ...otherNames].map(foldName))].join('|')}|`;

/** Places in one region or country must share one `Area` object. */
export function buildGazetteerFile(source: SourcePlace[]): GazetteerFile {
  const largestFirst = source
    .map(place => ({ place, key: keyOf(place), row: 0 }))
    .filter(entry => entry.key !== '')
    .sort((a, b) => b.place.population - a.place.population);
  const countries = [...new Set(source.map(place => place.country))];
  const regions = [...new Map(source.map(place => [place.region, place.country]))];
  const regionNumbers = new Map(regions.map(([region], at) => [region, at]));

  const rows: string[] = [];
  const names: GazetteerFile['names'] = {};
  for (const [initial, group] of groupByInitial(largestFirst)) {
    names[initial] = {
      firstRow: rows.length,
      keys: group.map(({ key }) => key).join('\n'),
      spellings: group
        .map(({ key, place }) => (place.name === capitalise(key) ? '' : place.name))
        .join('\n'),
    };
    for (const entry of group) {
      const { lat, lon, region, population } = entry.place;
      entry.row = rows.length;
      rows.push(
        pack((lat + 90) * STEPS_PER_DEGREE, 3) +
          pack((lon + 180) * STEPS_PER_DEGREE, 3) +
          pack(regionNumbers.get(region) ?? 0, 2) +
          pack(sizeOf(population), 1)
      );
    }
  }

  const aliases = groupByInitial(
    largestFirst.flatMap(({ place, key, row }) =>
      aliasesOf(place, key).map(alias => ({ key: alias, row }))
    )
  ).map(([initial, group]) => [
    initial,
    {
      keys: group.map(({ key }) => key).join('\n'),
      rows: group.map(({ row }) => pack(row, ROW_NUMBER_WIDTH)).join(''),
    },
  ]);

  const cells: GazetteerFile['cells'] = {};
  for (const { place, row } of largestFirst) {
    const cell = cellBand(place.lat) * CELLS_AROUND + (cellColumn(place.lon) % CELLS_AROUND);
    cells[cell] = (cells[cell] ?? '') + pack(row, ROW_NUMBER_WIDTH);
  }

  return {
    cells,
    rows: rows.join(''),
    names,
    aliases: Object.fromEntries(aliases),
    kinds: Object.fromEntries(
      largestFirst.flatMap(({ place, row }) => (place.kind ? [[row, place.kind]] : []))
    ),
    regions: regions.map(([region, country]) => ({
      name: region.name,
      names: namesOf(region),
      country: countries.indexOf(country),
    })),
    countries: countries.map(country => ({ name: country.name, names: namesOf(country) })),
  };
}
