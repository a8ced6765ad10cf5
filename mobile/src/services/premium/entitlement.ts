import { entitlementSchema, type Entitlement } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { FORECASTS_KEY } from '../forecast/forecast';
import { onRefusal } from '../http';
import { queryClient } from '../queryClient';
import { locationsQuery } from '../sites/locations';
import { billing, endTestPurchase } from './billing';
import { thresholdsQuery } from './thresholds';
import { usageQuery } from './usage';

export const entitlementQuery = queryOptions({
  queryKey: ['entitlement'],
  queryFn: () => billing.currentEntitlement(),
  meta: { savedAs: entitlementSchema },
});

export const refreshEntitlement = (): Promise<void> =>
  queryClient.invalidateQueries(entitlementQuery, { cancelRefetch: false });

onRefusal('premium_required', refreshEntitlement);

const purchaseRequests = {
  buy: () => billing.purchase(),
  restore: () => billing.restore(),
  endTest: endTestPurchase,
};

export type PurchaseAction = keyof typeof purchaseRequests;

export async function changeEntitlement(action: PurchaseAction): Promise<Entitlement> {
  const entitlement = await purchaseRequests[action]();
  // A check that began before the purchase would bring the old tier back.
  await queryClient.cancelQueries(entitlementQuery);
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  return entitlement;
}

/** Fetches again every reply that differs between the tiers. */
export function refreshTierQueries(): void {
  const keys = [
    FORECASTS_KEY,
    locationsQuery.queryKey,
    thresholdsQuery.queryKey,
    usageQuery.queryKey,
  ];
  keys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
}
