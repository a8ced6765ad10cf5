/** What a place on the list of stargazing places is. */
export const STARGAZING_KINDS = {
  'dark-sky': 'Dark-sky place',
  observatory: 'Observatory',
  park: 'Park',
  peak: 'Peak',
  pass: 'Pass',
  village: 'Stargazing village',
  spot: 'Stargazing spot',
} as const;

export type StargazingKind = keyof typeof STARGAZING_KINDS;

const KIND_WORDS = new RegExp(
  `\\b(${[
    'the|of|and|international|national|nacional|nationalpark|state|provincial|county|regional',
    'dark|sky|park|parque|parc|reserve|preserve|sanctuary|monument|historical|recreation|area',
    'observatory|observatories|observatorio|observatoire|sternwarte|astronomical|astrophysical',
  ].join('|')})\\b`,
  'g'
);

/** A folded name without the words that say what kind of place it is: "kitt peak". */
export const withoutKindWords = (foldedName: string): string =>
  foldedName.replace(KIND_WORDS, ' ').replace(/ +/g, ' ').trim();
