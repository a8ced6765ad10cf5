import { CLOCK_SKEW_MS } from '../../clock';

/** Fetched while the clock was wrong. */
export const isDatedAhead = (fetchedAt: number, now: number): boolean =>
  fetchedAt > now + CLOCK_SKEW_MS;

export const isYoungerThan = (maxAgeMs: number, fetchedAt: number, now: number): boolean =>
  now - fetchedAt < maxAgeMs && !isDatedAhead(fetchedAt, now);
