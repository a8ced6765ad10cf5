import type { Entitlement, Tier } from '../schemas';
import { HOUR_MS, MINUTE_MS, toMs } from '../time';

export const ENTITLEMENT_GRACE_MS = 72 * HOUR_MS;

/**
 * The last verified status holds for 72 hours. `expiresAt` passing does not end it sooner, as the
 * subscription may have renewed: a definite "expired" arrives as the free tier.
 */
export const tierAt = (entitlement: Entitlement | null | undefined, now: number): Tier =>
  entitlement && now - toMs(entitlement.verifiedAt) <= ENTITLEMENT_GRACE_MS
    ? entitlement.tier
    : 'free';

/** Premium has stopped only because it could not be verified, by the device or by the server. */
export const isPausedAt = (entitlement: Entitlement | undefined, now: number): boolean =>
  entitlement?.paused ?? (entitlement?.tier === 'premium' && tierAt(entitlement, now) === 'free');

/** Hourly, and a minute after the paid period ends, to learn whether it was renewed. */
export function nextEntitlementCheckIn(entitlement: Entitlement | undefined, checkedAt: number) {
  const untilEnd = entitlement?.expiresAt ? toMs(entitlement.expiresAt) - checkedAt : Infinity;
  return untilEnd > 0 ? Math.min(HOUR_MS, untilEnd + MINUTE_MS) : HOUR_MS;
}
