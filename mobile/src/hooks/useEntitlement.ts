import type { Tier } from '@stargazing/core/schemas';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { useQuery } from '@tanstack/react-query';
import { entitlementQuery } from '@services/entitlement';
import { useNow } from './useNow';

/** The tier in force. While it cannot be verified, the last known one holds for 72 hours. */
export function useEntitlement() {
  const { data: entitlement, isPending } = useQuery(entitlementQuery);
  const now = useNow();
  const tier: Tier =
    entitlement && now - toMs(entitlement.verifiedAt) <= 72 * HOUR_MS ? entitlement.tier : 'free';
  return { tier, isPremium: tier === 'premium', isPending, entitlement };
}
