import { tierAt } from '@stargazing/core/premium';
import { useQuery } from '@tanstack/react-query';
import { entitlementQuery } from '@services/premium/entitlement';
import { useNow } from '@hooks/common/useNow';

/** The tier in force. While it cannot be verified, the last known one holds for 72 hours. */
export function useEntitlement() {
  const { data: entitlement, isPending } = useQuery(entitlementQuery);
  const tier = tierAt(entitlement, useNow());
  return { tier, isPremium: tier === 'premium', isPending, entitlement };
}
