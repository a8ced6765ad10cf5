import { SearchMoonPhase } from 'astronomy-engine';
import type { Coordinates } from '../schemas';
import { DAY_MS, hoursOfSpan, nightDateAt, nightSpan, shiftDate } from '../time';
import type { OffsetAt } from '../time';
import { milkyWayCoreSpan } from './milkyWay';
import { SUN_ALTITUDES } from './nightSky';
import { quickDarkness } from './quickDarkness';

const SPELLS_AHEAD = 12;
// Within three nights of new, the Moon is under a sixth lit and hardly up in full darkness.
const SPELL_REACH_NIGHTS = 3;
const LONGER_THAN_A_MONTH_DAYS = 35;

/** The nights around a new Moon. The hours are those of the new Moon's own night. */
export interface NewMoonSpell {
  firstNight: string;
  lastNight: string;
  darkHours: number;
  coreHours: number;
}

/** The next twelve, beginning with the one that holds `tonight` if there is one. */
export function newMoonSpells(site: Coordinates, tonight: string, offsetAt: OffsetAt) {
  const spells: NewMoonSpell[] = [];
  let from = nightSpan(shiftDate(tonight, -SPELL_REACH_NIGHTS), offsetAt).start;
  while (spells.length < SPELLS_AHEAD) {
    const newMoon = SearchMoonPhase(0, new Date(from), LONGER_THAN_A_MONTH_DAYS)!.date.getTime();
    const date = nightDateAt(newMoon, offsetAt);
    const darkness = quickDarkness(site, nightSpan(date, offsetAt), SUN_ALTITUDES.night);
    spells.push({
      firstNight: shiftDate(date, -SPELL_REACH_NIGHTS),
      lastNight: shiftDate(date, SPELL_REACH_NIGHTS),
      darkHours: hoursOfSpan(darkness),
      coreHours: hoursOfSpan(milkyWayCoreSpan(site, darkness)),
    });
    from = newMoon + DAY_MS;
  }
  return spells;
}
