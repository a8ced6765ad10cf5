import type { CloudLevel, Reason, ScoreFactor } from '../schemas';
import { GOOD_SCORE, hourWith, maxBy, SCORE_FACTORS, scoreBand, scoreOf } from '../scoring';
import { mergeCautions } from './cautions';
import { costsOf, isFullyDark, isMoonUp, type JudgedHour } from './judgedHour';

type Hours = readonly JudgedHour[];

/** A window, with the dark time that runs up to it and on from it, nearest first. */
export interface Surroundings {
  inside: readonly [JudgedHour, ...JudgedHour[]];
  before: Hours;
  after: Hours;
}

// Less than this is within the noise of a cloud forecast.
const CLOUD_CHANGE = 10;
const CLOUD_CHANGE_WITHIN_PARTS = 3;

/** Weighted by time, since a part of an hour may last a minute. */
export function meanOver(hours: Hours, valueOf: (hour: JudgedHour) => number): number {
  let [sum, length] = [0, 0];
  for (const hour of hours) {
    sum += valueOf(hour) * (hour.end - hour.start);
    length += hour.end - hour.start;
  }
  return length > 0 ? sum / length : 0;
}

export const cloudOf = (hour: JudgedHour): number => hour.trusted.cloudTotal ?? 0;

const LEVEL_FIELDS = { low: 'cloudLow', mid: 'cloudMid', high: 'cloudHigh' } as const;
const LEVELS: readonly CloudLevel[] = ['low', 'mid', 'high'];

/** A level's cover, with a station's layer counted as the blend counts it. */
function coverAt({ trusted }: JudgedHour, level: CloudLevel): number {
  const forecast = trusted[LEVEL_FIELDS[level]] ?? 0;
  const { blend } = trusted;
  return blend
    ? (forecast + (blend.stationLevel === level ? blend.stationCloud : 0)) / 2
    : forecast;
}

/** Cloud as a cause, with its level when one level accounts for half of it or more. */
function cloudCause(hours: Hours): Reason {
  const cover = (level: CloudLevel) => meanOver(hours, hour => coverAt(hour, level));
  const level = maxBy(LEVELS, cover);
  return level && cover(level) > 0 && cover(level) * 2 >= meanOver(hours, cloudOf)
    ? { cause: 'cloud', cloudLevel: level }
    : { cause: 'cloud' };
}

export const factorCause = (factor: ScoreFactor, hours: Hours): Reason =>
  factor === 'cloud' ? cloudCause(hours) : { cause: factor };

/** The factors that cost something, the costliest first. */
export function factorsByCost(hours: Hours): { factor: ScoreFactor; cost: number }[] {
  // Every night begins and ends in twilight, so that is no fault of one that gets fully dark.
  const getsDark = hours.some(isFullyDark);
  return SCORE_FACTORS.filter(factor => factor !== 'twilight' || !getsDark)
    .map(factor => ({ factor, cost: meanOver(hours, hour => costsOf(hour)[factor]) }))
    .filter(({ cost }) => cost > 0)
    .sort((a, b) => b.cost - a.cost);
}

/** What a station nearby warns of in any of these hours. */
export function stationCause(hours: Hours): Reason | undefined {
  const observed = hours.find(hour => hour.trusted.observed)?.trusted.observed;
  const [cause] = observed ? mergeCautions([observed.cautions]) : [];
  return observed && cause && { cause, reported: observed.weather };
}

/** Why the time beyond one end of a window is not part of it, when one change explains that. */
function causeBeyond(edge: JudgedHour, beyond: Hours, minScore: number): Reason | undefined {
  const [next] = beyond;
  if (!next || next.score === null) {
    return undefined;
  }
  const breaksIt = (change: Partial<JudgedHour['trusted']>) =>
    (scoreOf(hourWith(edge.trusted, change)) ?? 0) < minScore;
  const { cloudTotal, windSpeed, moonAlt, moonIllum } = next.trusted;

  if (isMoonUp(next) && !isMoonUp(edge) && breaksIt({ moonAlt, moonIllum })) {
    return { cause: 'moon' };
  }
  const near = beyond.slice(0, CLOUD_CHANGE_WITHIN_PARTS);
  const cloudier = near.filter(hour => cloudOf(hour) >= cloudOf(edge) + CLOUD_CHANGE);
  if (cloudier.length > 0 && cloudOf(next) > cloudOf(edge) && breaksIt({ cloudTotal })) {
    return cloudCause(cloudier);
  }
  const warning = next.ruledOutBy ?? next.cautions.find(kind => !edge.cautions.includes(kind));
  if (warning) {
    return { cause: warning };
  }
  const isWindier = (windSpeed ?? 0) > (edge.trusted.windSpeed ?? 0);
  return isWindier && breaksIt({ windSpeed }) ? { cause: 'wind' } : undefined;
}

/** What opens a window or closes it. A warning of what is to come outranks what has cleared. */
export function edgeCause(
  { inside, before, after }: Surroundings,
  minScore = GOOD_SCORE
): Reason | undefined {
  const [first, last] = [inside[0], inside.at(-1) ?? inside[0]];
  const opens = causeBeyond(first, before, minScore);
  const closes = causeBeyond(last, after, minScore);
  const isWarning = closes?.cause === 'thunder' || closes?.cause === 'rain';
  if (opens && !isWarning) {
    return { ...opens, timing: 'before' };
  }
  return closes && { ...closes, timing: 'after' };
}

/** The blind spot that puts the best score on show in another band than the verdict went by. */
export function misleadingBlindSpot(hours: Hours): Reason['blindSpot'] {
  const blindSpot = hours.find(hour => hour.shown.blend?.blindSpot)?.shown.blend?.blindSpot;
  if (!blindSpot) {
    return undefined;
  }
  const shown = Math.max(...hours.map(hour => hour.shown.score ?? 0));
  const trusted = Math.max(...hours.map(hour => hour.score ?? 0));
  return scoreBand(shown) === scoreBand(trusted) ? undefined : blindSpot;
}
