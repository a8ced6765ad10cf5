import type { Hour, Night, Tier } from '../schemas';
import { maxBy } from '../scoring';
import { lunarEclipseOf, type LunarEclipse, type NightSky } from '../sky';
import { HOUR_MS, toMs, toSpan } from '../time';
import {
  conditionsOf,
  isPlannedAsClear,
  narrowedTo,
  type Conditions,
  type ObservingSite,
} from './conditions';
import { hourWeather, nightWeather, UNKNOWN_WEATHER } from './cover';
import { placeTargets } from './placement';
import { rankTargets, type Prospect } from './prospect';
import { showersOf, type ShowerProspect } from './showers';
import type { Purpose, Target } from './target';

export interface NightAhead {
  /** Null when there is no forecast. */
  night: Night | null;
  tier: Tier;
  sky: NightSky;
  now: number;
}

export interface Plan {
  purpose: Purpose;
  conditions: Conditions;
  /** Every target that suits the purpose, best first. */
  prospects: Prospect[];
  showers: ShowerProspect[];
  eclipse: LunarEclipse | null;
}

function rankedFor(purpose: Purpose, targets: readonly Target[], conditions: Conditions) {
  const suited = purpose === 'eye' ? targets.filter(target => target.appeal.eye > 0) : targets;
  return rankTargets(placeTargets(suited, conditions.site, conditions.sky), conditions, purpose);
}

function conditionsAhead(place: ObservingSite, { night, tier, sky, now }: NightAhead): Conditions {
  const weather = night ? nightWeather(night, tier, place.elevation) : UNKNOWN_WEATHER;
  return conditionsOf({ ...place, sky, weather, within: { start: now, end: sky.span.end } });
}

export const FEWEST_BY_EYE = 3;

/** Keeps to the night's window, unless that is so brief or light that it holds next to nothing. */
function rankedByEye(targets: readonly Target[], wholeNight: Conditions, night: Night | null) {
  const window = night?.window;
  const conditions = window ? narrowedTo(wholeNight, toSpan(window)) : wholeNight;
  const prospects = rankedFor('eye', targets, conditions);
  return window && prospects.filter(({ merit }) => merit > 0).length < FEWEST_BY_EYE
    ? { conditions: wholeNight, prospects: rankedFor('eye', targets, wholeNight) }
    : { conditions, prospects };
}

/** Plans what is left of a night. */
export function planNight(
  targets: readonly Target[],
  place: ObservingSite,
  ahead: NightAhead,
  purpose: Purpose
): Plan {
  const conditions = conditionsAhead(place, ahead);
  const eclipse = lunarEclipseOf(ahead.sky);
  return {
    purpose,
    ...(purpose === 'eye'
      ? rankedByEye(targets, conditions, ahead.night)
      : { conditions, prospects: rankedFor(purpose, targets, conditions) }),
    showers: showersOf(conditions),
    eclipse: eclipse && eclipse.seen.end > ahead.now ? eclipse : null,
  };
}

/** What there is to see by eye in one hour. */
export function planHour(
  targets: readonly Target[],
  place: ObservingSite,
  hour: Hour,
  sky: NightSky
): Plan {
  const within = { start: toMs(hour.time), end: toMs(hour.time) + HOUR_MS };
  const weather = hourWeather(hour, place.elevation);
  const conditions = conditionsOf({ ...place, sky, weather, within });
  const eclipse = lunarEclipseOf(sky);
  const isEclipsed = eclipse && eclipse.seen.start < within.end && eclipse.seen.end > within.start;
  return {
    purpose: 'eye',
    conditions,
    prospects: rankedFor('eye', targets, conditions),
    showers: showersOf(conditions),
    eclipse: isEclipsed ? eclipse : null,
  };
}

export interface BestNight {
  date: string;
  hours: number;
  /** It is not moonlit, where other nights are: why it may win with fewer hours. */
  escapesMoon: boolean;
}

/** Each target's best night for a camera, by its id. One with no usable hour in any has none. */
export function bestNightsOf(
  targets: readonly Target[],
  place: ObservingSite,
  nights: (NightAhead & { night: Night })[]
) {
  const offers = nights.flatMap(ahead => {
    const conditions = conditionsAhead(place, ahead);
    return isPlannedAsClear(conditions, 'camera')
      ? []
      : rankedFor('camera', targets, conditions).map(one => ({ ...one, date: ahead.night.date }));
  });
  const bestNights = new Map<string, BestNight>();
  for (const target of targets) {
    const own = offers.filter(offer => offer.target === target && offer.hours > 0);
    // Merit stops growing at a full session, but more hours still make a deeper picture.
    const best = maxBy(own, offer => offer.merit * Math.sqrt(offer.hours));
    if (best) {
      const escapesMoon = !best.isMoonlit && own.some(offer => offer.isMoonlit);
      bestNights.set(target.id, { date: best.date, hours: best.hours, escapesMoon });
    }
  }
  return bestNights;
}
