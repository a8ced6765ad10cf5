import type { Fit, ScoredHour, Thresholds } from '../schemas';

export const DEFAULT_THRESHOLDS: Thresholds = {
  maxCloud: 20,
  maxMoonIllum: 30,
  maxWind: 6,
  minDarkness: 'astro',
};

const HIGHEST_SUN: Record<Thresholds['minDarkness'], number> = { astro: -12, nautical: -6 };

type Check = Fit['checks'][number];
type FitInputs = Pick<ScoredHour, 'cloudTotal' | 'moonAlt' | 'moonIllum' | 'windSpeed' | 'sunAlt'>;

const atMost = (subject: Check['subject'], value: number | null, limit: number): Check => ({
  subject,
  value,
  limit,
  passes: value === null ? null : value <= limit,
});

/** One failed check decides the hour; otherwise a missing value leaves it open. */
export function judgeFit(hour: FitInputs, thresholds: Thresholds): Fit {
  const moon = atMost('moon', hour.moonIllum, thresholds.maxMoonIllum);
  const checks = [
    atMost('cloud', hour.cloudTotal, thresholds.maxCloud),
    hour.moonAlt > 0 ? moon : { ...moon, passes: true },
    atMost('wind', hour.windSpeed, thresholds.maxWind),
    atMost('darkness', hour.sunAlt, HIGHEST_SUN[thresholds.minDarkness]),
  ];
  const outcomes = checks.map(check => check.passes);
  return { fits: outcomes.includes(false) ? false : outcomes.includes(null) ? null : true, checks };
}
