import { coordinatesSchema, type Coordinates } from '../schemas';
import { readMapLink, type CoordinatesReading } from './mapLinks';

interface Angle {
  /** Degrees, then minutes and seconds if given, as typed. */
  parts: string[];
  hemisphere?: string;
}

/** Google's links run to several hundred characters, and give the pin near their end. */
export const MAX_LINK_LENGTH = 2000;

const EXAMPLE = 'such as 48.85, 2.35';
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TOKEN = /[+-]?[\d.]+|[a-z]+|\S/g;
const UNITS = ['°', "'", '"'];
const HEMISPHERE = /^[nsew]$/;

class Unreadable extends Error {}

function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\b(n)orth\b|\b(s)outh\b|\b(e)ast\b|\b(w)est\b/g, '$1$2$3$4')
    .trim();
}

/** Aviation and marine charts run degrees, minutes and seconds together: 012455N 1040120E. */
const withChartDigitsSpaced = (text: string) =>
  text.replace(
    /^(\d\d)(\d\d)(\d\d)?(\.\d+)? ?([ns])[ ,/]*(\d{3})(\d\d)(\d\d)?(\.\d+)? ?([ew])$/,
    (_all, ...parts: (string | undefined)[]) =>
      [parts.slice(0, 5), parts.slice(5, 10)]
        .map(([degrees, minutes, seconds, fraction = '', hemisphere]) =>
          [degrees, minutes, seconds].filter(Boolean).join(' ').concat(fraction, ` ${hemisphere}`)
        )
        .join(', ')
  );

/** A dash between the angles may be a divider or a minus sign, and the two lie far apart. */
function withSignsSettled(text: string): string {
  const divided = text.replace(/([nsew])\s+-\s+(?=\d.*[nsew]$)|\s+-\s+(?=[nsew])/, '$1, ');
  const spacesItsSigns = /^-\s/.test(divided);
  if (!spacesItsSigns && /^[^,;]*(,\d+)?[\d°'"](\s+-\s+|-)\d[^-]*$/.test(divided)) {
    throw new Unreadable('That dash may be a minus sign. Put a comma between the two numbers');
  }
  return divided.replace(/([+-])\s+/g, '$1');
}

/** A comma between digits is a decimal mark, unless it is all that divides the two angles. */
function withDecimalPoints(text: string): string {
  if (/\d\.\d/.test(text) || /^[+-]?\d+,[+-]?\d+$/.test(text)) {
    return text;
  }
  return text.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Where the first angle ends: at a divider, a hemisphere letter, a second ° or else halfway. */
function splitInTwo(tokens: string[]): [string[], string[]] {
  const divider = tokens.findIndex(token => /^[,;/]$/.test(token));
  if (divider >= 0) {
    return [tokens.slice(0, divider), tokens.slice(divider + 1)];
  }
  const letter = tokens.findIndex((token, at) => at > 0 && HEMISPHERE.test(token));
  const lettersLead = HEMISPHERE.test(tokens[0] ?? '');
  const numbers = tokens.flatMap((token, at) => (NUMBER.test(token) ? [at] : []));
  const degrees = numbers.filter(at => tokens[at + 1] === '°');
  let cut = numbers.length % 2 === 0 ? numbers[numbers.length / 2] : undefined;
  if (letter > 0 && letter < tokens.length - 1) {
    cut = lettersLead ? letter : letter + 1;
  } else if (degrees.length === 2) {
    cut = degrees[1];
  }
  if (cut === undefined) {
    throw new Unreadable(`Give a latitude and a longitude, ${EXAMPLE}`);
  }
  return [tokens.slice(0, cut), tokens.slice(cut)];
}

function readAngle(tokens: string[]): Angle {
  const angle: Angle = { parts: [] };
  for (const token of tokens) {
    if (NUMBER.test(token)) {
      angle.parts.push(token);
    } else if (HEMISPHERE.test(token) && !angle.hemisphere) {
      angle.hemisphere = token;
    } else if (/^[,;/]$/.test(token)) {
      throw new Unreadable(`Give just a latitude and a longitude, ${EXAMPLE}`);
    } else if (UNITS.includes(token) && token !== UNITS[angle.parts.length - 1]) {
      throw new Unreadable('Give degrees, then minutes, then seconds');
    } else if (!UNITS.includes(token) && token !== ':') {
      throw new Unreadable(`Can't read “${token}” in coordinates. Type them ${EXAMPLE}`);
    }
  }
  if (angle.parts.length === 0 || angle.parts.length > UNITS.length) {
    throw new Unreadable(`Give a latitude and a longitude, ${EXAMPLE}`);
  }
  return angle;
}

function degreesOf({ parts, hemisphere }: Angle): number {
  const [degrees = 0, ...fractions] = parts.map(Number);
  if (parts.slice(0, -1).some(part => part.includes('.'))) {
    throw new Unreadable(`Give just a latitude and a longitude, ${EXAMPLE}`);
  }
  if (fractions.some(fraction => fraction < 0 || fraction >= 60)) {
    throw new Unreadable('Minutes and seconds must be from 0 to 59');
  }
  // Read from the text, because the sign of "-0° 30′" is lost in its number.
  const hasMinus = parts[0]?.startsWith('-');
  if (hasMinus && (hemisphere === 'n' || hemisphere === 'e')) {
    throw new Unreadable(`A minus sign contradicts ${hemisphere.toUpperCase()}. Use one of them`);
  }
  const size = fractions.reduce((sum, part, at) => sum + part / 60 ** (at + 1), Math.abs(degrees));
  return size > 0 && (hasMinus || hemisphere === 's' || hemisphere === 'w') ? -size : size;
}

function readPair(text: string): Coordinates {
  if (/(^|[^a-z])o($|[^a-z])/.test(text)) {
    throw new Unreadable('“O” is east in some languages and west in others. Type E or W');
  }
  const bare = text.replace(
    /\blat(itude)?\b[:=]?|\b(lon|lng|long|longitude)\b[:=]?|[()[\]&]/g,
    ' '
  );
  const spaced = withSignsSettled(withChartDigitsSpaced(bare.trim()));
  // One angle in degrees and minutes would otherwise be read as two in degrees.
  if (/^([nsew] ?\d+ [\d.]+|\d+ [\d.]+ ?[nsew])$/.test(spaced)) {
    throw new Unreadable(`Give a latitude and a longitude, ${EXAMPLE}`);
  }
  const halves = splitInTwo(withDecimalPoints(spaced).match(TOKEN) ?? []);
  const [first, second] = [readAngle(halves[0]), readAngle(halves[1])];
  const lonLeads =
    /^[([]?l[on]/.test(text) ||
    /[ew]/.test(first.hemisphere ?? '') ||
    /[ns]/.test(second.hemisphere ?? '');
  const [lat, lon] = lonLeads ? [second, first] : [first, second];
  if (/[ew]/.test(lat.hemisphere ?? '') || /[ns]/.test(lon.hemisphere ?? '')) {
    throw new Unreadable('Give one angle as N or S, and the other as E or W');
  }
  return { lat: degreesOf(lat), lon: degreesOf(lon) };
}

/** Whether text in a search field is meant as coordinates and not as a name. */
export function looksLikeCoordinates(typed: string): boolean {
  const text = tidy(typed);
  const startsWithAngle = /^[([\s]*(lat\w*|lon\w*|lng|[nsew])?[\s:=]*[+-]?\s*\.?\d/.test(text);
  const isNumberedName = /^\d+ [a-z]{2}/.test(text);
  return readMapLink(text) !== undefined || (startsWithAngle && !isNumberedName);
}

/** Reads decimal degrees, degrees with minutes and seconds, a map link or a plus code, however punctuated. */
export function parseCoordinates(typed: string): CoordinatesReading {
  const text = tidy(typed);
  try {
    const reading = readMapLink(text) ?? { coordinates: readPair(text) };
    if ('problem' in reading) {
      return reading;
    }
    const checked = coordinatesSchema.safeParse(reading.coordinates);
    return checked.success
      ? { coordinates: checked.data }
      : { problem: checked.error.issues.map(issue => issue.message).join('. ') };
  } catch (error) {
    if (error instanceof Unreadable) {
      return { problem: error.message };
    }
    throw error;
  }
}
