import uFuzzy from '@leeoniya/ufuzzy';
import { distanceKm } from '../geo';
import type { Coordinates } from '../schemas';
import { foldName } from './folding';
import type { Gazetteer, NameList, Place } from './gazetteer';
import { sizeOfRow } from './gazetteerFile';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

// Added to a place's size, so 10 points make up for a tenfold smaller population.
const POINTS = {
  name: { whole: 20, start: 0, typo: -8 },
  alias: { whole: 6, start: -14, typo: -20 },
  nextDoor: 12,
};
const NEIGHBOURHOOD_KM = 500;
/** Lists run from large to small, so later partial matches could not reach the top anyway. */
const MAX_PARTIAL_MATCHES = 60;
/** The largest places are also tried for a typo in a name that is only partly typed. */
const WELL_KNOWN = 200;
const FEW_MATCHES = 6;
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 40;
const MAX_AREA_WORDS = 4;

// A space counts as a letter, so that a slip may add, drop or move one.
const typoMatcher = new uFuzzy({
  intraMode: 1,
  interSplit: '[^a-z0-9 ]+',
  intraChars: '[a-z0-9 ]',
});

type Points = (typeof POINTS)['name'];

interface Query {
  name: string;
  /** Each must begin a word of the place's region or country. */
  areaWords: string[];
  /** Set where the split between name and area is a guess. */
  wholeNameOnly?: boolean;
}

export interface SearchOptions {
  limit?: number;
  /** Places around here rank higher. */
  near?: Coordinates;
}

class Matches {
  readonly points = new Map<number, number>();
  hasWholeName = false;
  private readonly gazetteer: Gazetteer;

  constructor(gazetteer: Gazetteer) {
    this.gazetteer = gazetteer;
  }

  addSpelled(query: Query): void {
    const { name } = query;
    for (const [{ keys, rowAt }, points] of this.listsFor(name)) {
      let partialsLeft = query.wholeNameOnly ? 0 : MAX_PARTIAL_MATCHES;
      for (let at = 0; at < keys.length; at++) {
        const key = keys[at] as string;
        if (key === name) {
          this.hasWholeName = this.add(rowAt(at), points.whole, query) || this.hasWholeName;
        } else if (partialsLeft > 0 && key.startsWith(name)) {
          partialsLeft -= this.add(rowAt(at), points.start, query) ? 1 : 0;
        }
      }
    }
  }

  addMistyped(query: Query): void {
    const { name } = query;
    if (name.length < MIN_TYPO_LENGTH || name.length > MAX_TYPO_LENGTH) {
      return;
    }
    const [second, third, last] = [name.charAt(1), name.charAt(2), name.charAt(name.length - 1)];
    for (const [{ keys, rowAt }, points] of this.listsFor(name)) {
      // One slip changes the length by 1 at most, and spares the name's start or its end.
      const candidates: number[] = [];
      for (let at = 0; at < keys.length; at++) {
        const key = keys[at] as string;
        const gap = key.length - name.length;
        const isClose =
          gap >= -1 &&
          gap <= 1 &&
          (key[key.length - 1] === last || (key[1] === second && key[2] === third));
        if (isClose || at < WELL_KNOWN) {
          candidates.push(at);
        }
      }
      for (const at of typoMatcher.filter(keys, name, candidates) ?? []) {
        const lengthGap = Math.abs((keys[at] as string).length - name.length);
        this.add(rowAt(at), points.typo + (lengthGap > 1 ? points.typo : 0), query);
      }
    }
  }

  private listsFor(name: string): [NameList, Points][] {
    return [
      [this.gazetteer.names(name.charAt(0)), POINTS.name],
      [this.gazetteer.aliases(name.charAt(0)), POINTS.alias],
    ];
  }

  private add(row: number, points: number, { areaWords }: Query): boolean {
    const area = areaWords.length > 0 ? this.gazetteer.areaWords(row) : '';
    if (!areaWords.every(word => area.includes(` ${word}`))) {
      return false;
    }
    const total = points + sizeOfRow(this.gazetteer.file.rows, row);
    this.points.set(row, Math.max(total, this.points.get(row) ?? total));
    return true;
  }
}

/** The ways to read "paris texas" as a name and then its area. */
function splitsOf(query: Query): Query[] {
  const words = query.name.split(' ');
  const readings: Query[] = [];
  for (let cut = Math.max(1, words.length - MAX_AREA_WORDS); cut < words.length; cut++) {
    readings.push({
      name: words.slice(0, cut).join(' '),
      areaWords: [...words.slice(cut), ...query.areaWords],
      wholeNameOnly: true,
    });
  }
  return readings;
}

function match(gazetteer: Gazetteer, query: Query): Map<number, number> {
  const matches = new Matches(gazetteer);
  matches.addSpelled(query);
  if (matches.points.size === 0) {
    splitsOf(query).forEach(reading => matches.addSpelled(reading));
  }
  if (!matches.hasWholeName && matches.points.size < FEW_MATCHES) {
    matches.addMistyped(query);
  }
  return matches.points;
}

/** Finds places by a name or its start, in any common spelling, with an optional ", area". */
export function searchPlaces(
  gazetteer: Gazetteer,
  typed: string,
  { limit = 12, near }: SearchOptions = {}
): Place[] {
  const [namePart = '', ...areaParts] = typed.slice(0, MAX_QUERY_LENGTH).split(',');
  const name = foldName(namePart);
  if (name.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const areaWords = foldName(areaParts.join(' ')).split(' ').filter(Boolean);
  let found = match(gazetteer, { name, areaWords });
  if (found.size === 0 && areaWords.length > 0) {
    // Counties and districts are not in the file. Each result shows where it is.
    found = match(gazetteer, { name, areaWords: [] });
  }
  const nearness = (row: number) =>
    near ? Math.max(0, 1 - distanceKm(near, gazetteer.coordinates(row)) / NEIGHBOURHOOD_KM) : 0;
  return [...found]
    .map(([row, points]) => ({ row, points: points + POINTS.nextDoor * nearness(row) }))
    .sort((a, b) => b.points - a.points || a.row - b.row)
    .slice(0, limit)
    .map(({ row }) => gazetteer.place(row));
}
