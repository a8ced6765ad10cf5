import { CLEAR_MAX_CLOUD, OVERCAST_FROM } from '../estimates';
import type { Reason, ScoreFactor } from '../schemas';
import { maxBy } from '../scoring';
import { HOUR_MS } from '../time';
import {
  cloudOf,
  edgeCause,
  factorCause,
  factorsByCost,
  meanOver,
  stationCause,
  type Surroundings,
} from './causes';
import { forecastRulesOut, mergeCautions } from './cautions';
import { costsOf, isFullyDark, isPromising, scoresWell, type JudgedHour } from './judgedHour';
import { spanOf } from './nightHours';

type Hours = readonly JudgedHour[];

const COST_WORTH_NAMING = 10;
const SHORT_WINDOW_MS = 2 * HOUR_MS;
// From here on, cloud alone makes an hour poor.
const HIDING_CLOUD = 47;
// The most cloud under which an hour can still score 70.
const GOOD_MAX_CLOUD = CLEAR_MAX_CLOUD + 1;

const hasLittleCloud = (hour: JudgedHour) => hour.score !== null && cloudOf(hour) <= GOOD_MAX_CLOUD;

/** Twilight is said of the whole night only when the whole night has it. */
function causeOf(factor: ScoreFactor, hours: Hours, isNeverFullyDark: boolean): Reason {
  return factor === 'twilight' && !isNeverFullyDark
    ? { cause: 'not-fully-dark' }
    : factorCause(factor, hours);
}

/** The one thing, if any, that keeps good hours from being simply clear and dark. */
export function flawOfGoodHours(hours: Hours, isNeverFullyDark = false): Reason {
  const [costliest] = factorsByCost(hours);
  if (costliest && costliest.cost >= COST_WORTH_NAMING) {
    return causeOf(costliest.factor, hours, isNeverFullyDark);
  }
  if (hours.some(hour => costsOf(hour).moon >= COST_WORTH_NAMING)) {
    return { cause: 'moon' };
  }
  return hours.some(isFullyDark)
    ? { cause: 'nothing' }
    : causeOf('twilight', hours, isNeverFullyDark);
}

/** A station's warning for the time just before a clear window. */
function waitingOnStation({ inside, before }: Surroundings): Reason | undefined {
  const reported = inside.every(hasLittleCloud) ? stationCause(before.slice(0, 1)) : undefined;
  return reported && { ...reported, timing: 'before' };
}

export const reasonToGo = (window: Surroundings, isNeverFullyDark: boolean): Reason =>
  waitingOnStation(window) ?? edgeCause(window) ?? flawOfGoodHours(window.inside, isNeverFullyDark);

/** A station's warning, or a caution on hours that would otherwise be good. */
function warningOf(hours: Hours): Reason | undefined {
  const [caution] = mergeCautions(hours.filter(scoresWell).map(hour => hour.cautions));
  return stationCause(hours) ?? (caution && { cause: caution });
}

/** What keeps fair hours from being good. */
export function flawOfFairHours(hours: Hours, isNeverFullyDark = false): Reason {
  const warning = warningOf(hours);
  if (warning) {
    return warning;
  }
  const [costliest] = factorsByCost(hours);
  if (!costliest) {
    return { cause: 'short-window' };
  }
  const suitsPlanets =
    costliest.factor === 'moon' &&
    meanOver(hours, cloudOf) <= GOOD_MAX_CLOUD &&
    hours.some(hour => hour.isGoodButForMoon);
  return suitsPlanets ? { cause: 'moon-only' } : causeOf(costliest.factor, hours, isNeverFullyDark);
}

/** Why a clear, good window is too short for a Go. `ahead` is the night's whole hours. */
function whySoShort(window: Surroundings, ahead: Hours, minScore: number): Reason {
  if (window.before.length === 0 && window.after.length === 0) {
    return { cause: 'short-night' };
  }
  const edge = edgeCause(window, minScore);
  const isOnlyClearHour = ahead.filter(hasLittleCloud).length === 1;
  if (edge?.cause === 'cloud' && isOnlyClearHour) {
    return { cause: 'brief' };
  }
  return edge ?? { cause: 'short-window' };
}

export function reasonForMaybe(
  window: Surroundings,
  ahead: Hours,
  minScore: number,
  isNeverFullyDark: boolean
): Reason {
  const { inside } = window;
  const { start, end } = spanOf(inside);
  const isGoodButShort =
    end - start <= SHORT_WINDOW_MS && inside.every(hasLittleCloud) && inside.some(scoresWell);
  return (
    warningOf(inside) ??
    waitingOnStation(window) ??
    (isGoodButShort
      ? whySoShort(window, ahead, minScore)
      : flawOfFairHours(inside, isNeverFullyDark))
  );
}

/** The weather that rules out most of some hours. */
function rulingCause(ruledOut: Hours): Reason | undefined {
  const causes = ruledOut.flatMap(hour => forecastRulesOut(hour.trusted) ?? []);
  const commonest = maxBy(causes, cause => causes.filter(other => other === cause).length);
  return commonest ? { cause: commonest } : stationCause(ruledOut);
}

export function reasonForNo(darkHours: Hours): Reason {
  const hours = darkHours.filter(hour => hour.score !== null);
  const cover = meanOver(hours, cloudOf);
  const isHidden = cover >= HIDING_CLOUD;
  // Nobody stays in for the Moon or dew on a night of rain or gales.
  const isStormy = !isHidden && hours.every(hour => hour.ruledOutBy);
  const ruling = rulingCause(isStormy ? hours : hours.filter(isPromising));
  if (ruling) {
    return ruling;
  }
  const [first, second] = factorsByCost(hours);
  if (isHidden || !first) {
    return { ...factorCause('cloud', hours), ...(cover < OVERCAST_FROM && { isPartial: true }) };
  }
  // No other factor makes an hour poor by itself, so it takes two.
  const cloud = [first, second].some(one => one?.factor === 'cloud') && factorCause('cloud', hours);
  return { ...cloud, cause: first.factor, also: second?.factor ?? 'twilight' };
}
