import type { ScoredHour, ScoreFactor } from '../schemas';
import { DARKNESS_RANK, isDark } from './darkness';
import { maxBy } from './statistics';

export type ScoreInputs = Pick<
  ScoredHour,
  'cloudTotal' | 'moonAlt' | 'moonIllum' | 'windSpeed' | 'temp' | 'dewPoint' | 'darkness'
>;

export const GOOD_SCORE = 70;
export const FAIR_SCORE = 40;
export const CALM_WIND = 6;
export const GALE_WIND = 15;
export const DEW_MARGIN = 2;

export const SCORE_FACTORS: readonly ScoreFactor[] = ['cloud', 'moon', 'wind', 'dew', 'twilight'];

/** How far the air is above its dew point. Rounded, as 4.1 − 2.1 is under 2 in binary. */
export const dewMarginOf = ({ temp, dewPoint }: Pick<ScoredHour, 'temp' | 'dewPoint'>) =>
  temp === null || dewPoint === null ? null : Math.round((temp - dewPoint) * 100) / 100;

/** A dark hour's multipliers, in the order of `SCORE_FACTORS`; null where the input is missing. */
function multipliersOf(hour: ScoreInputs): (number | null)[] {
  const { cloudTotal, windSpeed } = hour;
  const dewMargin = dewMarginOf(hour);
  const excessWind = Math.min(Math.max(windSpeed ?? 0, CALM_WIND), GALE_WIND) - CALM_WIND;
  const cloud = cloudTotal === null ? null : (1 - cloudTotal / 100) ** 1.5;
  const moon = 1 - 0.6 * (hour.moonAlt > 0 ? hour.moonIllum / 100 : 0);
  const wind = windSpeed === null ? null : 1 - (0.5 * excessWind) / (GALE_WIND - CALM_WIND);
  const dew = dewMargin === null ? null : dewMargin < DEW_MARGIN ? 0.8 : 1;
  const twilight = hour.darkness === 'nautical' ? 0.7 : 1;
  return [cloud, moon, wind, dew, twilight];
}

/** 0 in daylight, and null for a dark hour whose cloud is unknown. */
export function scoreOf(hour: ScoreInputs): number | null {
  if (!isDark(hour)) {
    return 0;
  }
  if (hour.cloudTotal === null) {
    return null;
  }
  return Math.round(multipliersOf(hour).reduce<number>((left, share) => left * (share ?? 1), 100));
}

export interface ScoreStep {
  factor: ScoreFactor | 'daylight';
  cost: number;
  left: number;
  inputMissing: boolean;
}

/** From 100 down to the score. Each cost is a gap between rounded totals, so they add up exactly. */
export function scoreSteps(hour: ScoreInputs): ScoreStep[] {
  if (!isDark(hour)) {
    return [{ factor: 'daylight', cost: 100, left: 0, inputMissing: false }];
  }
  if (hour.cloudTotal === null) {
    return [];
  }
  const multipliers = multipliersOf(hour);
  let exact = 100;
  return SCORE_FACTORS.map((factor, index) => {
    const before = Math.round(exact);
    exact *= multipliers[index] ?? 1;
    const left = Math.round(exact);
    return { factor, cost: before - left, left, inputMissing: multipliers[index] === null };
  });
}

export type ScoreBand = 'good' | 'fair' | 'poor';

export const scoreBand = (score: number): ScoreBand =>
  score >= GOOD_SCORE ? 'good' : score >= FAIR_SCORE ? 'fair' : 'poor';

/** The highest score; ties go to the darker hour, then the earlier. */
export const bestOf = <T extends Pick<ScoredHour, 'score' | 'darkness'>>(hours: readonly T[]) =>
  maxBy(hours, hour => (hour.score ?? -1) * 10 + DARKNESS_RANK[hour.darkness]);
