import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '@stargazing/core/time';
import type { SignInCode } from '../../db/accounts/signInCodes';
import { rateLimited } from '../../errors';

/** Earlier codes, newest first. */
export interface CodeHistory {
  forEmail: SignInCode[];
  byCaller: SignInCode[];
  byCallerForEmail: SignInCode[];
}

export interface CodeLimit {
  of: keyof CodeHistory;
  count: number;
  perMs: number;
  /** Leaves alone a caller who has had fewer codes than this for the email today. */
  freeCodes?: number;
}

export const MAIL_LIMITS: CodeLimit[] = [
  { of: 'byCallerForEmail', count: 5, perMs: 15 * MINUTE_MS },
  { of: 'byCaller', count: 60, perMs: HOUR_MS },
  // Whoever uses these up for someone else's email shuts out only themselves.
  { of: 'forEmail', count: 20, perMs: DAY_MS, freeCodes: 2 },
  // Caps the mail and the guesses of someone with many addresses.
  { of: 'forEmail', count: 60, perMs: DAY_MS },
];

export const LOCAL_LIMITS: CodeLimit[] = [
  { of: 'byCallerForEmail', count: 10, perMs: MINUTE_MS },
  { of: 'byCaller', count: 120, perMs: MINUTE_MS },
];

function waitInWords(waitMs: number): string {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  if (minutes > 90) {
    return `${Math.ceil(minutes / 60)} hours`;
  }
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** Throws a 429 if one more code would pass a limit. */
export function checkCodeLimits(limits: CodeLimit[], history: CodeHistory, now: number): void {
  const waits = limits
    .filter(({ freeCodes = 0 }) => history.byCallerForEmail.length >= freeCodes)
    .map(({ of, count, perMs }) => {
      const oldest = history[of][count - 1];
      return oldest ? toMs(oldest.createdAt) + perMs - now : 0;
    });
  const waitMs = Math.max(...waits);
  if (waitMs > 0) {
    throw rateLimited(`Too many codes were asked for. Try again in ${waitInWords(waitMs)}`, waitMs);
  }
}
