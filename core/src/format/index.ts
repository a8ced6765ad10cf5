import type { Profile } from '../schemas';
import { measureFormats, type UnitChoices } from './measures';
import { timeFormats } from './times';

export { figure, KM_PER_MILE, MISSING, WIND_UNITS, windUnitOf } from './measures';
export { countHours } from './times';

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 hour", "2 hours". For nouns whose plural ends in an added s. */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Galaxy · binoculars · moonlit", without the parts that are absent. */
export const joinWithDots = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The one place where values become text in a person's units and clock. */
export const createFormatter = ({ clock, ...units }: UnitChoices & Pick<Profile, 'clock'>) => ({
  ...measureFormats(units),
  ...timeFormats(clock),
});

export type Formatter = ReturnType<typeof createFormatter>;
