import { expect, it } from 'vitest';
import { bestOutingOf, describeOuting } from '..';

const outing = (bortle, goodHours, more = {}) => ({
  site: { bortle, estimatedSqm: null },
  verdict: goodHours >= 2 ? 'go' : 'maybe',
  bestScore: 95,
  goodHours,
  darkHours: goodHours,
  ...more,
});

it.each([
  [
    'a dark park over a balcony with a better score',
    outing(3, 7),
    outing(8, 9, { bestScore: 100 }),
  ],
  ['a Go in the city over a Maybe in the dark', outing(8, 2), outing(1, 1.5)],
  ['the longer night under the same sky', outing(3, 7), outing(2, 6, { bestScore: 100 })],
  ['a whole rural night over a short dark one', outing(4, 8), outing(3, 3)],
  ['moonless hours over moonlit ones', outing(4, 5), outing(4, 7, { darkHours: 0 })],
  ['the darker of two Maybes', outing(3, 0, { bestScore: 55 }), outing(7, 0, { bestScore: 60 })],
  ['the darker class when all else is equal', outing(1, 5), outing(3, 5)],
  [
    'a dark estimate over a sky that is not known',
    outing(null, 4, { site: { bortle: null, estimatedSqm: 21.5 } }),
    outing(null, 8),
  ],
])('picks %s', (_name, better, worse) => {
  expect(bestOutingOf([worse, better])).toBe(better);
  expect(bestOutingOf([better, worse])).toBe(better);
});

it('picks none where no night is worth it', () => {
  expect(bestOutingOf(['no', null].map(verdict => outing(1, 0, { verdict })))).toBeUndefined();
});

it.each([
  [outing(4, 7.2), '7 good, clear hours under a rural sky'],
  [outing(8, 0.9), '1 good, clear hour under a city sky'],
  [outing(2, 0, { bestScore: 55 }), 'A best score of 55 under a dark sky'],
  [outing(4, 13.6, { darkHours: 11.6 }), '14 good, clear hours (12 dark) under a rural sky'],
  [outing(4, 1.4), '1½ good, clear hours under a rural sky'],
  [outing(2, 0, { bestScore: 0 }), 'Worth a try under a dark sky'],
  [outing(null, null), 'A best score of 95'],
])('says why in case %#', (picked, words) => expect(describeOuting(picked)).toBe(words));
