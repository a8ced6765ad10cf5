import { CLEAR_MAX_CLOUD, seeingOf } from '../estimates';
import { capitalised, figure, joinWithDots, type Formatter } from '../format';
import type { SkyPosition } from '../sky';
import type { OffsetAt } from '../time';
import { isPlannedAsClear, type Conditions, type Slot } from './conditions';
import type { BestNight } from './nightPlan';
import { moonDistanceOf } from './placement';
import type { Obstacle, Prospect } from './prospect';
import { lowestUsefulAltitude, suitsNarrowband } from './quality';
import { isFixed, type Purpose, type Target, type TargetKind } from './target';

/** What it takes to put a plan into words. */
export interface WordingContext {
  conditions: Conditions;
  format: Formatter;
  offsetAt: OffsetAt;
}

export const KIND_WORDS: Record<TargetKind, string> = {
  moon: 'Moon',
  planet: 'Planet',
  galaxy: 'Galaxy',
  emission: 'Emission nebula',
  reflection: 'Reflection nebula',
  dark: 'Dark nebula',
  remnant: 'Supernova remnant',
  planetary: 'Planetary nebula',
  globular: 'Globular cluster',
  open: 'Open cluster',
  stars: 'Group of stars',
  pattern: 'Bright stars',
  'milky-way': 'Our own galaxy',
};

export const GEAR_WORDS: Record<Target['gear'], string> = {
  eye: 'by eye',
  binoculars: 'binoculars',
  telescope: 'telescope',
  camera: 'camera only',
};

/** "M42 Orion Nebula". Those who look by eye have no use for the number. */
export function titleOf({ name, nickname, kind }: Target, purpose: Purpose): string {
  if (purpose === 'eye' && kind === 'milky-way') {
    return 'Milky Way';
  }
  return purpose === 'eye' ? (nickname ?? name) : [name, nickname].filter(Boolean).join(' ');
}

/** "Galaxy in Andromeda", or the Moon's phase. */
export function describeKind(target: Target, { sky }: Conditions): string {
  if (target.kind === 'moon') {
    return `${sky.moon.name}, ${sky.moon.illumination}% lit`;
  }
  const constellation = isFixed(target) && target.constellation;
  return KIND_WORDS[target.kind] + (constellation ? ` in ${constellation}` : '');
}

const OVERHEAD = 75;

/** "low in the south-east", "halfway up in the south", "overhead". */
export function describePosition({ altitude, azimuth }: SkyPosition, format: Formatter): string {
  if (altitude >= OVERHEAD) {
    return 'almost overhead';
  }
  const height =
    altitude < 12 ? 'very low' : altitude < 30 ? 'low' : altitude < 55 ? 'halfway up' : 'high';
  return `${height} in the ${format.compassWord(azimuth)}`;
}

/** "4.2 h", "40 min". */
export const describeUsableHours = (hours: number): string =>
  hours < 0.95 ? `${Math.round(hours * 12) * 5}\u00a0min` : `${figure(hours, 1)}\u00a0h`;

/** The list's heading, which must not promise more than the verdict above it. */
export function listHeadingOf(conditions: Conditions, purpose: Purpose): string {
  const { slots, bestCover, weather } = conditions;
  const usual = purpose === 'camera' ? 'What to photograph' : 'What to look at';
  if (slots.length === 0 || bestCover === 'clear') {
    return usual;
  }
  if (bestCover === 'unknown') {
    return 'Up there, if it is clear';
  }
  if (isPlannedAsClear(conditions, purpose)) {
    // Wind or fog can close a cloudless sky.
    const isCloudy = (slot: Slot) =>
      (weather.hourAt(slot.middle)?.cloudTotal ?? 100) > CLEAR_MAX_CLOUD;
    return slots.some(isCloudy) ? 'Up there, should it clear' : 'Up there, weather allowing';
  }
  if (bestCover === 'veiled') {
    return 'Through high cloud';
  }
  return weather.isPromising ? usual : 'Should you get a gap';
}

/** Why there is nothing to list. */
export function describeNothing({ slots, sky, bestCover }: Conditions, purpose: Purpose): string {
  if (!sky.stages.nautical) {
    return 'The sky stays too light for stars.';
  }
  if (slots.every(slot => slot.start >= (sky.stages.nautical?.end ?? 0))) {
    return 'The dark hours are over.';
  }
  if (purpose === 'camera' && !sky.stages.astro) {
    return 'The sky stays too light for long exposures.';
  }
  return bestCover === 'veiled' && purpose !== 'camera'
    ? 'Neither the Moon nor a bright planet is up to shine through it.'
    : 'Nothing stands high enough while the sky is dark and clear.';
}

/** The line that matters, and a lesser one. */
export interface Description {
  detail: string;
  note: string | null;
}

function forTheEye(
  { target, course }: Prospect,
  time: number,
  context: WordingContext
): Description {
  const { conditions, format } = context;
  return {
    detail: capitalised(describePosition(course.positionAt(time), format)),
    note: target.kind === 'moon' ? `${describeKind(target, conditions)}.` : target.hint,
  };
}

function forAnObserver(prospect: Prospect, time: number, context: WordingContext): Description {
  const { target, course, isMoonlit } = prospect;
  const { conditions, format } = context;
  const { altitude, azimuth } = course.positionAt(time);
  const way = altitude < OVERHEAD ? ` in the ${format.compassWord(azimuth)}` : ', almost overhead';
  const hour = conditions.weather.hourAt(time);
  const seeing = hour && seeingOf(hour);
  return {
    detail: `${format.angle(altitude)} high${way}`,
    note: isFixed(target)
      ? joinWithDots(KIND_WORDS[target.kind], GEAR_WORDS[target.gear], isMoonlit && 'moonlit')
      : joinWithDots(
          target.kind === 'moon' && `${conditions.sky.moon.illumination}% lit`,
          seeing ? `Seeing ${seeing} (estimate)` : 'Seeing unknown',
          target.appeal.eye === 0 && GEAR_WORDS[target.gear]
        ),
  };
}

export const describeUsable = (
  { usable }: Prospect,
  { format, offsetAt }: WordingContext
): string => usable.map(span => format.timeRange(span, offsetAt)).join(', ');

export const describePeak = ({ peak }: Prospect, { format, offsetAt }: WordingContext): string =>
  `Highest ${format.angle(peak.altitude)} at ${format.time(peak.time, offsetAt)}`;

function forACamera(prospect: Prospect, _time: number, context: WordingContext): Description {
  const { target, isMoonlit } = prospect;
  const { conditions, format } = context;
  const lowest = lowestUsefulAltitude(prospect, 'camera');
  return {
    detail: joinWithDots(
      `${describeUsable(prospect, context)}, above ${lowest}°`,
      isMoonlit && (suitsNarrowband(target) ? 'moonlit: use narrowband' : 'moonlit')
    ),
    note: joinWithDots(
      describePeak(prospect, context),
      target.kind === 'moon'
        ? describeKind(target, conditions)
        : `${format.angle(moonDistanceOf(prospect, conditions.site))} from the Moon`
    ),
  };
}

const TOO_LIGHT = 'The night is too light for it';

export function describeObstacle(prospect: Prospect, { conditions }: WordingContext): string {
  const { target, peak, purpose, obstacle } = prospect;
  const lowest = lowestUsefulAltitude(prospect, purpose);
  const low = peak.altitude < lowest ? `Stays under ${lowest}°` : `Hardly reaches ${lowest}°`;
  const words: Record<Obstacle, string> = {
    'light-night': TOO_LIGHT,
    low: peak.altitude <= 0 ? 'Below the horizon this night' : `${low} in the dark`,
    faint: isFixed(target) ? 'Too faint to see: one for a camera' : 'Too faint in the twilight',
    over: 'Over for this night',
    weather: 'No clear sky while it is up',
    moon: 'Lost in moonlight',
    'bright-sky': conditions.sky.stages.astro ? 'Too faint for this sky' : TOO_LIGHT,
  };
  return words[obstacle ?? 'over'];
}

/** When and where a target is, or why it is not to be had. */
export function describeProspect(prospect: Prospect, context: WordingContext): Description {
  const { bestTime, purpose } = prospect;
  const describe = { eye: forTheEye, instrument: forAnObserver, camera: forACamera }[purpose];
  return bestTime === null
    ? { detail: describeObstacle(prospect, context), note: null }
    : describe(prospect, bestTime, context);
}

/** `dates` are the nights that were compared, from tonight on. */
export function describeBestNight(best: BestNight | undefined, dates: string[], format: Formatter) {
  if (!best) {
    return 'No usable hours in this forecast';
  }
  const night = best.date === dates[0] ? 'tonight' : format.weekdayInFull(best.date);
  return `Best ${dates.length >= 7 ? 'this week' : 'in this forecast'}: ${night}, ${describeUsableHours(best.hours)}${best.escapesMoon ? ' out of moonlight' : ''}`;
}
