import type { Entitlement, Tier } from '../schemas';
import { HOUR_MS, toMs } from '../time';

export const ENTITLEMENT_GRACE_MS = 72 * HOUR_MS;

/**
 * The last verified status holds for 72 hours. `expiresAt` passing does not end it sooner, as the
 * subscription may have renewed: a definite "expired" arrives as the free tier.
 */
export const tierAt = (entitlement: Entitlement | null | undefined, now: number): Tier =>
  entitlement && now - toMs(entitlement.verifiedAt) <= ENTITLEMENT_GRACE_MS
    ? entitlement.tier
    : 'free';
