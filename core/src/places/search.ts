import uFuzzy from '@leeoniya/ufuzzy';
import { distanceKm } from '../geo';
import type { Coordinates } from '../schemas';
import { foldName } from './folding';
import type { Gazetteer, NameList, Place } from './gazetteer';
import { withoutKindWords } from './placeKinds';
import { bindingAreas, liesIn, typedArea, type TypedArea } from './typedAreas';

export const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

// Added to a place's size, so 10 points make up for a tenfold smaller population.
const POINTS = {
  name: { whole: 20, wholeStargazing: 20, start: 0, typo: -8 },
  // People say "Zion" for the park, but seldom use a town's other names.
  alias: { whole: 6, wholeStargazing: 14, start: -14, typo: -20 },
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
const MAX_NAME_WORDS = 4;

// A space counts as a letter, so that a slip may add, drop or move one.
const typoMatcher = new uFuzzy({
  intraMode: 1,
  interSplit: '[^a-z0-9 ]+',
  intraChars: '[a-z0-9 ]',
});

type Points = (typeof POINTS)['name'];

interface Query {
  name: string;
  areas: TypedArea[];
  /** Set where the split between name and area is a guess. */
  wholeNameOnly?: boolean;
  stargazingOnly?: boolean;
}

export interface SearchResult {
  /** Places with the name that was typed, or one that starts so, in the area that was typed. */
  matches: Place[];
  /** Places that may have been meant. None may be taken without asking. */
  lookalikes: Place[];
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
      for (let at = keys.indexOf(name); at >= 0; at = keys.indexOf(name, at + 1)) {
        const whole = this.gazetteer.kind(rowAt(at)) ? points.wholeStargazing : points.whole;
        this.hasWholeName = this.add(rowAt(at), whole, query) || this.hasWholeName;
      }
      let partialsLeft = query.wholeNameOnly ? 0 : MAX_PARTIAL_MATCHES;
      for (let at = 0; partialsLeft > 0 && at < keys.length; at++) {
        const key = keys[at] as string;
        if (key.startsWith(name) && key !== name) {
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

  private add(row: number, points: number, { areas, stargazingOnly }: Query): boolean {
    if ((stargazingOnly && !this.gazetteer.kind(row)) || !liesIn(this.gazetteer, row, areas)) {
      return false;
    }
    const total = points + this.gazetteer.size(row);
    this.points.set(row, Math.max(total, this.points.get(row) ?? total));
    return true;
  }
}

/** The ways to read "paris texas" as a name and then its area. */
function splitsOf(gazetteer: Gazetteer, query: Query): Query[] {
  const words = query.name.split(' ');
  const readings: Query[] = [];
  for (let cut = Math.max(1, words.length - MAX_AREA_WORDS); cut < words.length; cut++) {
    readings.push({
      name: words.slice(0, cut).join(' '),
      areas: [typedArea(gazetteer, words.slice(cut).join(' ')), ...query.areas],
      wholeNameOnly: true,
    });
  }
  return readings;
}

function matchesOf(gazetteer: Gazetteer, query: Query): Matches {
  const matches = new Matches(gazetteer);
  matches.addSpelled(query);
  if (matches.points.size === 0) {
    splitsOf(gazetteer, query).forEach(reading => matches.addSpelled(reading));
  }
  return matches;
}

/** Parks have long official names. These are the ever shorter starts of one, without its kind. */
function shortenedNames(gazetteer: Gazetteer, query: Query): Query[] {
  const words = withoutKindWords(query.name).split(' ');
  const readings: Query[] = [];
  for (let count = Math.min(words.length, MAX_NAME_WORDS); count > 0; count--) {
    const [name, rest] = [words.slice(0, count).join(' '), words.slice(count).join(' ')];
    const areas = rest && gazetteer.hasArea(rest) ? [typedArea(gazetteer, rest)] : [];
    readings.push({
      name,
      areas: [...areas, ...query.areas],
      wholeNameOnly: true,
      stargazingOnly: true,
    });
  }
  return readings;
}

function lookalikesOf(gazetteer: Gazetteer, query: Query, matches: Matches): Matches {
  const lookalikes = new Matches(gazetteer);
  if (matches.hasWholeName || matches.points.size >= FEW_MATCHES) {
    return lookalikes;
  }
  lookalikes.addMistyped(query);
  if (matches.points.size === 0) {
    shortenedNames(gazetteer, query).forEach(reading => lookalikes.addSpelled(reading));
  }
  if (query.areas.length > 0 && matches.points.size + lookalikes.points.size === 0) {
    const loosened = { ...query, areas: bindingAreas(query.areas) };
    lookalikes.addSpelled(loosened);
    if (lookalikes.points.size === 0) {
      lookalikes.addMistyped(loosened);
    }
  }
  matches.points.forEach((_points, row) => lookalikes.points.delete(row));
  return lookalikes;
}

/** Finds places by a name or its start, in any common spelling, with an optional ", area". */
export function searchPlaces(
  gazetteer: Gazetteer,
  typed: string,
  { limit = 12, near }: SearchOptions = {}
): SearchResult {
  const [name = '', ...areaNames] = typed
    .slice(0, MAX_QUERY_LENGTH)
    .split(/[,，、،]/)
    .map(foldName);
  if (name.length < MIN_QUERY_LENGTH) {
    return { matches: [], lookalikes: [] };
  }
  const query = { name, areas: areaNames.filter(Boolean).map(text => typedArea(gazetteer, text)) };
  const nearness = (row: number) =>
    near ? Math.max(0, 1 - distanceKm(near, gazetteer.coordinates(row)) / NEIGHBOURHOOD_KM) : 0;
  const bestOf = (found: Matches, count: number) =>
    [...found.points]
      .map(([row, points]) => ({ row, points: points + POINTS.nextDoor * nearness(row) }))
      .sort((a, b) => b.points - a.points || a.row - b.row)
      .slice(0, count)
      .map(({ row }) => gazetteer.place(row));

  const found = matchesOf(gazetteer, query);
  const matches = bestOf(found, limit);
  return {
    matches,
    lookalikes: bestOf(lookalikesOf(gazetteer, query, found), limit - matches.length),
  };
}
