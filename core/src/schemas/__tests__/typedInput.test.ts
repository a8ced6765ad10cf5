import { expect, test } from 'vitest';
import { newLocationSchema, newProfileSchema, verifyRequestSchema } from '..';

const messageOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;
const site = changes => ({ name: 'Ridge', lat: 0, lon: 0, ...changes });

test('an email and a code are read as people type them', () => {
  expect(verifyRequestSchema.parse({ email: ' Ana@Example.org ', code: '123 456' })).toEqual({
    email: 'ana@example.org',
    code: '123456',
  });
});

test('lengths count code points after trimming', () => {
  expect(messageOf(newLocationSchema, site({ name: ` ${'🔭'.repeat(40)} ` }))).toBeUndefined();
  expect(messageOf(newLocationSchema, site({ name: '🔭'.repeat(41) }))).toMatch(/1–40/);
  expect(messageOf(newLocationSchema, site({ name: '  ' }))).toMatch(/1–40/);
});

test.each([
  [{ lat: 90.1 }, /^Latitude/],
  [{ lon: '13' }, /^Longitude/],
  [{ bortle: 0 }, /^Bortle class/],
  [{ name: 'a\0b' }, /cannot be stored/],
  [{ horizonNote: 'half \ud83d' }, /cannot be stored/],
])('a site with %j is refused by name', (changes, message) => {
  expect(messageOf(newLocationSchema, site(changes))).toMatch(message);
});

test('"Deleted user" is reserved in any case or spacing', () => {
  expect(messageOf(newProfileSchema, { displayName: ' deleted  USER' })).toMatch(/reserved/);
});
