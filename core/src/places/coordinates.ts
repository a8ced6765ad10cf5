import { coordinatesSchema, type Coordinates } from '../schemas';

export type CoordinatesReading = { coordinates: Coordinates } | { problem: string };

interface Angle {
  /** Degrees, then minutes and seconds if given, as typed. */
  parts: string[];
  hemisphere?: string;
}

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
    .replace(/([+-])\s+/g, '$1')
    .replace(/\b(n)orth\b|\b(s)outh\b|\b(e)ast\b|\b(w)est\b/g, '$1$2$3$4')
    .replace(/[()[\]]/g, ' ')
    .trim();
}

/** The two numbers of a `geo:` address or of a map link, which are always latitude first. */
function pairInLink(text: string): string | undefined {
  const pair = /(?:^geo:|@|[?&](?:q|ll|query)=)(-?[\d.]+)(?:,|%2c)(-?[\d.]+)/.exec(text);
  return pair ? `${pair[1]} ${pair[2]}` : undefined;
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
  const labelled = text.replace(/\blat(itude)?\b[:=]?|\b(lon|lng|long|longitude)\b[:=]?/g, ' ');
  const halves = splitInTwo(withDecimalPoints(labelled.trim()).match(TOKEN) ?? []);
  const [first, second] = [readAngle(halves[0]), readAngle(halves[1])];
  const lonLeads =
    /^l[on]/.test(text) ||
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
  const startsWithAngle = /^(lat\w*|lon\w*|lng|[nsew])?[\s:=]*[+-]?\.?\d/.test(text);
  const isNumberedName = /^\d+ [a-z]{2}/.test(text);
  return pairInLink(text) !== undefined || (startsWithAngle && !isNumberedName);
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link, however punctuated. */
export function parseCoordinates(typed: string): CoordinatesReading {
  const text = tidy(typed);
  try {
    const checked = coordinatesSchema.safeParse(readPair(pairInLink(text) ?? text));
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

/** "48.8500° N, 2.3500° E": about 10 m, and readable by `parseCoordinates`. */
export function formatCoordinates({ lat, lon }: Coordinates, decimals = 4): string {
  const angle = (degrees: number, positive: string, negative: string) =>
    `${Math.abs(degrees).toFixed(decimals)}° ${degrees < 0 ? negative : positive}`;
  return `${angle(lat, 'N', 'S')}, ${angle(lon, 'E', 'W')}`;
}

/** The same meridian, from -180 up to 180. */
export const wrapLongitude = (lon: number): number => lon - 360 * Math.floor((lon + 180) / 360);
