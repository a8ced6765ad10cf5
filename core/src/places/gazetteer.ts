import type { Coordinates } from '../schemas';
import {
  capitalise,
  latOfRow,
  lonOfRow,
  regionOfRow,
  ROW_NUMBER_WIDTH,
  sizeOfRow,
  type GazetteerFile,
} from './gazetteerFile';
import { unpack } from './packedDigits';
import type { StargazingKind } from './placeKinds';

export interface Place extends Coordinates {
  id: number;
  name: string;
  /** "Arizona, United States". */
  area: string;
  /** Ten points for each tenfold of population: 30 is a village, 60 a city of a million. */
  size: number;
  /** Set for a stargazing place, whose size is only its rank. */
  kind?: StargazingKind;
}

/** Folded names with one initial, from the largest place to the smallest. */
export interface NameList {
  keys: string[];
  rowAt: (position: number) => number;
}

/** Reads a gazetteer file, unpacking each initial's names only when they are first wanted. */
export class Gazetteer {
  readonly file: GazetteerFile;
  private readonly lastInitialFirst: [string, GazetteerFile['names'][string]][];
  private readonly splitTexts = new Map<string, string[]>();
  private allAreaNames: string | undefined;

  constructor(file: GazetteerFile) {
    this.file = file;
    this.lastInitialFirst = Object.entries(file.names).sort(
      ([, a], [, b]) => b.firstRow - a.firstRow
    );
  }

  names(initial: string): NameList {
    const { keys = '', firstRow = 0 } = this.file.names[initial] ?? {};
    return { keys: this.lines(`names ${initial}`, keys), rowAt: position => firstRow + position };
  }

  aliases(initial: string): NameList {
    const { keys = '', rows = '' } = this.file.aliases[initial] ?? {};
    return {
      keys: this.lines(`aliases ${initial}`, keys),
      rowAt: position => unpack(rows, position * ROW_NUMBER_WIDTH, ROW_NUMBER_WIDTH),
    };
  }

  coordinates(row: number): Coordinates {
    return { lat: latOfRow(this.file.rows, row), lon: lonOfRow(this.file.rows, row) };
  }

  size(row: number): number {
    return sizeOfRow(this.file.rows, row);
  }

  kind(row: number): StargazingKind | undefined {
    return this.file.kinds[row] as StargazingKind | undefined;
  }

  /** The folded names of a place's region and country, each between bars. */
  areaNames(row: number): string {
    const { region, country } = this.areasOf(row);
    return `${region?.names}${country?.names}`;
  }

  hasArea(foldedName: string): boolean {
    const { regions, countries } = this.file;
    this.allAreaNames ??= [...regions, ...countries].map(area => area.names).join('');
    return this.allAreaNames.includes(`|${foldedName}|`);
  }

  place(row: number): Place {
    const { region, country } = this.areasOf(row);
    const name = this.nameOf(row);
    return {
      id: row,
      name,
      area: [region?.name === name ? '' : region?.name, country?.name].filter(Boolean).join(', '),
      size: this.size(row),
      kind: this.kind(row),
      ...this.coordinates(row),
    };
  }

  private areasOf(row: number) {
    const region = this.file.regions[regionOfRow(this.file.rows, row)];
    return { region, country: region && this.file.countries[region.country] };
  }

  private nameOf(row: number): string {
    const found = this.lastInitialFirst.find(([, { firstRow }]) => firstRow <= row);
    if (!found) {
      throw new RangeError(`The gazetteer has no row ${row}`);
    }
    const [initial, { firstRow, spellings }] = found;
    return (
      this.lines(`spellings ${initial}`, spellings)[row - firstRow] ||
      capitalise(this.names(initial).keys[row - firstRow] ?? '')
    );
  }

  private lines(label: string, text: string): string[] {
    const lines = this.splitTexts.get(label) ?? text.split('\n');
    this.splitTexts.set(label, lines);
    return lines;
  }
}
