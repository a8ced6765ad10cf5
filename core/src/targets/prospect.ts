import { planetMagnitude } from '../sky';
import { HOUR_MS, MINUTE_MS, totalDurationOf, type Span } from '../time';
import { chancesOf, type Chance, type Hindrance } from './chances';
import type { Conditions } from './conditions';
import type { Placement } from './placement';
import { lowestUsefulAltitude } from './quality';
import { isFixed, type Purpose } from './target';

/** Why a target has no usable time. */
export type Obstacle = 'light-night' | 'low' | 'faint' | Hindrance;

/** What one target offers in what is left of a night. */
export interface Prospect extends Placement {
  purpose: Purpose;
  /** When it is high enough, the sky is dark enough for it and the forecast is clear. */
  usable: Span[];
  hours: number;
  /** A moment within `usable`. */
  bestTime: number | null;
  /** Whether harmful moonlight falls on it for most of that time. */
  isMoonlit: boolean;
  obstacle: Obstacle | null;
  /** For ranking only. */
  merit: number;
}

// Less than this is gone before one has found it, or framed it.
const SHORTEST_USE_MINUTES: Record<Purpose, number> = { eye: 10, instrument: 10, camera: 30 };
const ROUND_TIME_MS = 5 * MINUTE_MS;
const FULL_SESSION_HOURS: Record<Purpose, number> = { eye: 0.5, instrument: 2, camera: 5 };

const GOOD_ENOUGH_BY_EYE = 0.65;

const THINNEST_MOON_PERCENT = 3;
const EASY_MOON_PERCENT = 10;
const FAINTEST_MERCURY = 0.5;

/** The share of its appeal that a body has now: the Moon, Mercury and Mars change a great deal. */
function formOf({ target, peak }: Placement, { sky }: Conditions): number {
  if (target.kind === 'moon') {
    const lit = sky.moon.illumination;
    return lit < THINNEST_MOON_PERCENT ? 0 : Math.min(1, lit / EASY_MOON_PERCENT);
  }
  if (target.id === 'Mercury') {
    return planetMagnitude('Mercury', peak.time) <= FAINTEST_MERCURY ? 1 : 0;
  }
  if (target.id === 'Mars') {
    // From magnitude 1.8, far away and tiny, to below 0 around opposition.
    return Math.min(1, 1 - 0.3 * planetMagnitude('Mars', peak.time));
  }
  return 1;
}

/** An eye can use twilight for whatever shows against it. A long exposure cannot. */
function darknessToUse({ target, darkness }: Placement, { sky }: Conditions, purpose: Purpose) {
  if (!isFixed(target)) {
    return darkness;
  }
  return purpose === 'camera' ? (sky.stages.night ?? sky.stages.astro) : sky.stages.nautical;
}

const hoursIn = (spans: Span[]) => totalDurationOf(spans) / HOUR_MS;

/** Unbroken time, with the chances that make it up. */
interface Stretch extends Span {
  chances: Chance[];
}

function stretchesOf(chances: Chance[]): Stretch[] {
  const stretches: Stretch[] = [];
  let last: Stretch | undefined;
  chances.forEach(chance => {
    if (last?.end === chance.start) {
      last.end = chance.end;
      last.chances.push(chance);
    } else {
      last = { start: chance.start, end: chance.end, chances: [chance] };
      stretches.push(last);
    }
  });
  return stretches;
}

/** The nearest time that is easy to read, within a span of ten minutes or more. */
function roundedWithin(span: Span, time: number): number {
  const first = Math.ceil(span.start / ROUND_TIME_MS);
  const last = Math.ceil(span.end / ROUND_TIME_MS) - 1;
  return Math.max(first, Math.min(last, Math.round(time / ROUND_TIME_MS))) * ROUND_TIME_MS;
}

/** By eye, the first moment that is good enough: few people stay up for the very best. */
function bestOf(chances: Chance[], purpose: Purpose): Chance | undefined {
  const highest = Math.max(...chances.map(chance => chance.quality));
  const enough = purpose === 'eye' ? highest * GOOD_ENOUGH_BY_EYE : highest;
  return chances.find(chance => chance.quality >= enough);
}

/** A look needs one good moment. A picture gathers every hour. */
function worthOf(chances: Chance[], best: Chance, hours: number, purpose: Purpose): number {
  const length = Math.sqrt(Math.min(1, hours / FULL_SESSION_HOURS[purpose]));
  if (purpose === 'camera') {
    return (length * chances.reduce((sum, one) => sum + one.quality * hoursIn([one]), 0)) / hours;
  }
  const first = purpose === 'eye' ? chances.indexOf(best) : 0;
  return length * Math.max(...chances.slice(first).map(chance => chance.worth));
}

type Offer = Omit<Prospect, keyof Placement | 'purpose'>;

const nothingFor = (obstacle: Obstacle): Offer => ({
  usable: [],
  hours: 0,
  bestTime: null,
  isMoonlit: false,
  obstacle,
  merit: 0,
});

function offerOf(placement: Placement, conditions: Conditions, purpose: Purpose): Offer {
  const { target, course } = placement;
  const darkness = darknessToUse(placement, conditions, purpose);
  if (!darkness) {
    return nothingFor('light-night');
  }
  const isLongEnough = ({ start, end }: Span) =>
    end - start >= SHORTEST_USE_MINUTES[purpose] * MINUTE_MS;
  const up = course.spansAbove(lowestUsefulAltitude(placement, purpose), darkness);
  if (!up.some(isLongEnough)) {
    return nothingFor('low');
  }
  const appeal = target.appeal[purpose] * formOf(placement, conditions);
  if (appeal === 0) {
    return nothingFor('faint');
  }

  const { chances, hindrance } = chancesOf(placement, up, conditions, purpose);
  const stretches = stretchesOf(chances).filter(isLongEnough);
  const kept = stretches.flatMap(stretch => stretch.chances);
  const best = bestOf(kept, purpose);
  if (!best) {
    return nothingFor(hindrance);
  }
  const moment = purpose === 'eye' ? best.start : course.peakIn(best).time;
  const hours = hoursIn(stretches);
  return {
    usable: stretches.map(({ start, end }) => ({ start, end })),
    hours,
    bestTime: roundedWithin(stretches.find(stretch => stretch.end >= best.end) ?? best, moment),
    isMoonlit: hoursIn(kept.filter(chance => chance.isMoonlit)) > hours / 2,
    obstacle: null,
    merit: appeal * worthOf(kept, best, hours, purpose),
  };
}

/** Best first. Those with no usable time follow, the highest first. */
export const rankTargets = (
  placements: Placement[],
  conditions: Conditions,
  purpose: Purpose
): Prospect[] =>
  placements
    .map(placement => ({ ...placement, purpose, ...offerOf(placement, conditions, purpose) }))
    .sort((a, b) => b.merit - a.merit || b.peak.altitude - a.peak.altitude);
