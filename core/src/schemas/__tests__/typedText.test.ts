import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newProfileSchema, tidyText, typedText } from '..';

const message = typedText('A message', 1, 1000);
const nameError = displayName =>
  newProfileSchema.safeParse({ displayName }).error?.issues[0].message;

test.each([
  '\u200b\u200b\u200b',
  '\u200d\u200c\u200d',
  '\u3164\u3164\u3164',
  '\u2800\u2800\u2800',
  '\u2060 \ufe0f \u00ad',
  '\u202e\u200f\u{e0041}',
  '\x07\x1b\x9b',
])('only invisible characters make neither a name nor a message: %j', text => {
  expect(nameError(text)).toMatch(/3–24/);
  expect(message.safeParse(text).error?.issues[0].message).toMatch(/1–1,000/);
});

test.each([
  'Deleted\u200b user',
  'Deleted\u200buser',
  'Dele\u200dted user',
  '\u202dDeleted user\u202c',
  'Deleted\u2800user',
  'Ｄeletéd user',
])('%j is still the reserved name', name => {
  expect(nameError(name)).toMatch(/reserved/);
});

test.each([
  ['\u202eresu deteleD', 'resu deteleD'],
  ['bell\x07 and \x1b[31mred', 'bell and [31mred'],
  [`top${'\n'.repeat(998)}end`, 'top\n\nend'],
  ['top\r\n \u2028 \u2029end', 'top\n\nend'],
  [`z${'\u0353'.repeat(200)}`, `z${'\u0353'.repeat(8)}`],
])('%j is tamed', (typed, kept) => {
  expect(message.parse(typed)).toBe(kept);
});

test('lines past the thirtieth join the last one, and no word is lost', () => {
  const kept = message.parse('a\n'.repeat(500));
  expect(kept.split('\n')).toHaveLength(30);
  expect(kept.split(/\s/)).toHaveLength(500);
});

test.each([
  '👩‍🚀 👨‍👩‍👧 🏳️‍🌈 ❤️ 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  'می\u200cخواهم',
  'ශ්\u200dරී ලංකා',
  'क्\u200dष',
  'שלום\u200f!',
  '葛\u{e0100}城',
  'Tiếng Việt\n\n  indented',
])('real scripts and emoji stay whole: %s', text => {
  expect(message.parse(text)).toBe(text);
});

test('tidy text stays as it is, so the app and the server agree on it', () => {
  const unit = fc.constantFrom(...'aé1ی👩 \n\r\t\x07\u200b\u200d\u202e\ufe0f\u20e3\u0301\u2800');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), text => {
      expect(tidyText(tidyText(text))).toBe(tidyText(text));
    }),
    { seed: 18, numRuns: 500 }
  );
});
