import { expect, it } from 'vitest';
import { darkHour } from '../../__tests__/builders';
import { hourSchema, WEATHER_MEASURES } from '../hour';

it.each(WEATHER_MEASURES)('opens an hour that was saved without %s, as missing', name => {
  const { [name]: _dropped, ...saved } = { ...darkHour(), utcOffsetMinutes: 60 };
  expect(hourSchema.parse(saved)).toMatchObject({ ...saved, [name]: null });
});
