import { isPausedAt, tierAt } from '@stargazing/core/premium';
import { useQuery } from '@tanstack/react-query';
import { entitlementQuery } from '@services/premium/entitlement';
import { useNow } from '@hooks/common/useNow';

/** The tier in force. While it cannot be verified, the last known one holds for 72 hours. */
export function useEntitlement() {
  const { data: entitlement, isPending } = useQuery(entitlementQuery);
  const now = useNow();
  const tier = tierAt(entitlement, now);
  const isPaused = isPausedAt(entitlement, now);
  return { tier, isPremium: tier === 'premium', isPaused, isPending, entitlement };
}
