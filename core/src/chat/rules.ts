import { toMs } from '../time';

export const MAX_MESSAGE_LENGTH = 1000;
export const SEND_INTERVAL_MS = 3000;
export const REPORTS_TO_HIDE = 3;
export const MAX_REPORTS_PER_HOUR = 10;
export const MESSAGE_PAGE_SIZE = 50;
export const REVIEW_PAGE_SIZE = 100;
export const MAX_MUTE_HOURS = 24 * 365;

/** Counting stops here, so that a long backlog costs no more than a short one. */
export const MAX_UNREAD_COUNT = 100;

export const SEND_INTERVAL_RULE = `You can send one message every ${
  SEND_INTERVAL_MS / 1000
} seconds`;

export const unreadLabel = (count: number): string =>
  count >= MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT - 1}+` : String(count);

export const isMuted = (mutedUntil: string | null, now: number): mutedUntil is string =>
  mutedUntil !== null && toMs(mutedUntil) > now;

/** Never more than one interval, even if the clock was set back since the last message. */
export function waitBeforeSending(lastSentAt: number | null, now: number): number {
  return lastSentAt === null || lastSentAt - now > SEND_INTERVAL_MS
    ? 0
    : Math.min(SEND_INTERVAL_MS, Math.max(0, lastSentAt + SEND_INTERVAL_MS - now));
}
