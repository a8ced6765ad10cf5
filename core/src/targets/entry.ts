import { figure, joinWithDots } from '../format';
import type { NewMoonSpell } from '../sky';
import { nightDateAt, shiftDate } from '../time';
import { moonDistanceOf } from './placement';
import type { Prospect } from './prospect';
import type { Absence } from './season';
import { isFixed, type FixedTarget } from './target';
import {
  describeUsableHours,
  describeKind,
  describeObstacle,
  describePeak,
  describeUsable,
  GEAR_WORDS,
  titleOf,
  type WordingContext,
} from './wording';

/** A target as the list of all targets shows it. */
export interface Entry {
  title: string;
  kind: string;
  /** When it is usable, or why not and when it returns. */
  status: string;
  /** What opening the entry adds. */
  facts(): string[];
}

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

function partsOf(date: string) {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return { year, month: MONTHS[month - 1] ?? '', day };
}

/** "4–10 Jan 2027", "29 Jul–4 Aug 2027". */
export function describeSpell({ firstNight, lastNight }: NewMoonSpell): string {
  const [first, last] = [partsOf(firstNight), partsOf(lastNight)];
  const from =
    first.month === last.month ? `${first.day}–` : `${first.day} ${first.month.slice(0, 3)}–`;
  return `${from}${last.day} ${last.month.slice(0, 3)} ${last.year}`;
}

/** "late August": the search is no finer than that. */
function describePartOfMonth(date: string): string {
  const { month, day } = partsOf(date);
  return (day <= 10 ? 'early ' : day <= 20 ? 'mid-' : 'late ') + month;
}

export function describeAbsence(
  absence: Absence,
  { conditions, format, offsetAt }: WordingContext
): string {
  const date = nightDateAt(conditions.sky.span.start, offsetAt);
  if (absence.kind === 'never-rises') {
    return 'Never rises at this site';
  }
  if (absence.kind === 'always-low') {
    return `Too low here: ${format.angle(Math.max(1, absence.highest))} at the most`;
  }
  return absence.days === null
    ? 'Not well placed here in the coming year'
    : `Out of season. Returns in ${describePartOfMonth(shiftDate(date, absence.days))}`;
}

function describeLooks({ magnitude, length, otherNames }: FixedTarget): string {
  const size = length && (length >= 60 ? `${figure(length / 60, 1)}°` : `${length}′`);
  const parts = [
    magnitude !== null && `magnitude ${figure(magnitude, 1)}`,
    size ? `${size} across` : null,
  ];
  return joinWithDots(...otherNames, ...parts);
}

function factsOf(prospect: Prospect, context: WordingContext): string[] {
  const { target, peak } = prospect;
  const { conditions, format } = context;
  const moon = `, ${format.angle(moonDistanceOf(prospect, conditions.site))} from the Moon`;
  const facts = [
    peak.altitude > 0 && describePeak(prospect, context) + (target.kind === 'moon' ? '' : moon),
    isFixed(target) && describeLooks(target),
    target.hint,
  ];
  return facts.flatMap(fact => fact || []);
}

function describeChance(prospect: Prospect, context: WordingContext): string {
  const { purpose, bestTime, hours, isMoonlit } = prospect;
  if (bestTime === null) {
    return describeObstacle(prospect, context);
  }
  const best =
    purpose === 'camera'
      ? describeUsableHours(hours)
      : `best ${context.format.time(bestTime, context.offsetAt)}`;
  return joinWithDots(describeUsable(prospect, context), best, isMoonlit && 'moonlit');
}

export function describeEntry(
  prospect: Prospect,
  absence: Absence | null,
  context: WordingContext
): Entry {
  const { target, purpose } = prospect;
  const gear = purpose !== 'camera' && isFixed(target) && GEAR_WORDS[target.gear];
  return {
    title: titleOf(target, purpose),
    kind: joinWithDots(describeKind(target, context.conditions), gear),
    status: absence ? describeAbsence(absence, context) : describeChance(prospect, context),
    facts: () => factsOf(prospect, context),
  };
}
