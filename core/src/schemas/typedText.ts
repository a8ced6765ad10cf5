import { z } from 'zod';

const MAX_LINES = 30;

// The invisible characters that shape their neighbours: joiners, direction marks, variation
// selectors and the tags of flags.
const SHAPING = /[\u200c-\u200f\u061c\p{Variation_Selector}\u{e0020}-\u{e007f}]/u;
// NUL is left for `isStorable` to refuse.
const INVISIBLE = /[\x01-\x08\x0e-\x1f\x7f-\x9f\ufff9-\ufffb\p{Default_Ignorable_Code_Point}]/gu; // eslint-disable-line no-control-regex
// Spaces and ASCII have nothing to shape, but for the digit in a keycap emoji.
const NOTHING_TO_SHAPE = /(^|[\s!-~])(?!\ufe0f\u20e3)\p{Default_Ignorable_Code_Point}+/gu;
// No script stacks more, and a taller pile covers the lines above.
const PILED_MARKS = /(\p{Mark}{8})\p{Mark}+/gu;
// The tab, and the blank Braille and music signs.
const ODD_SPACES = /[\t\u2800\u{1d159}]/gu;
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/g;

/** Text that looks like what it is: nothing hidden in it, and no taller than a screen. */
export function tidyText(text: string): string {
  const lines = text
    .replace(LINE_BREAK, '\n')
    .replace(ODD_SPACES, ' ')
    .replace(INVISIBLE, character => (SHAPING.test(character) ? character : ''))
    .replace(NOTHING_TO_SHAPE, '$1')
    .normalize('NFC')
    .replace(PILED_MARKS, '$1')
    .trim()
    .split('\n')
    .map(line => line.trimEnd())
    .filter((line, index, all) => line !== '' || all[index - 1] !== '');
  const overflow = lines.splice(MAX_LINES - 1).filter(line => line !== '');
  return [...lines, overflow.join(' ')].join('\n').trimEnd();
}

/** One line, in which runs of white space become one space. */
export const tidyName = (text: string): string => tidyText(text).replace(/\s+/g, ' ');

/** Equal for names that differ only in case, accents, spacing, width or invisible characters. */
export const nameKey = (name: string): string =>
  tidyName(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\p{Default_Ignorable_Code_Point}]/gu, '');

export const countCodePoints = (text: string): number => Array.from(text).length;

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const isStorable = (text: string) =>
  Array.from(text).every(char => char !== '\0' && !/^[\ud800-\udfff]$/.test(char));

/** Text as people type it: tidied, and then measured in code points. */
export function typedText(label: string, min: number, max: number, tidy = tidyText) {
  const lengthRule =
    min > 0
      ? `${label} must be ${min}–${max.toLocaleString('en')} characters`
      : `${label} must be at most ${max.toLocaleString('en')} characters`;
  return z
    .string(`${label} must be text`)
    .overwrite(tidy)
    .refine(isStorable, `${label} has a character that cannot be stored`)
    .refine(text => countCodePoints(text) >= min && countCodePoints(text) <= max, lengthRule);
}

export const typedName = (label: string, min: number, max: number) =>
  typedText(label, min, max, tidyName);
