// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const ABBREVIATIONS: Record<string, string> = {
  st: 'saint',
  sankt: 'saint',
  ste: 'sainte',
  mt: 'mount',
  ft: 'fort',
  gral: 'general',
  pto: 'puerto',
  sta: 'santa',
  sto: 'santo',
};

const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ABBREVIATION = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})(?= )`, 'g');
const ACCENT_OR_APOSTROPHE = /[\u0300-\u036f\u02b9-\u02bf\u2018\u2019'`]/g;
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u3040-\uffff]+/g;

/** A name without its case, accents and punctuation, so that any way of typing it compares equal. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim()
    .replace(ABBREVIATION, word => ABBREVIATIONS[word] ?? word);
}
