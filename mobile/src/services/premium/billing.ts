import { entitlementSchema, LOCAL_TEST_RECEIPT, type Entitlement } from '@stargazing/core/schemas';
import { api } from '../http';

/** Where a store plugs in. Every answer is the server's, which verifies the receipt. */
export interface Billing {
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

const currentEntitlement = () => api.get('/entitlement', entitlementSchema);

/** The local version takes no payment. Its purchase belongs to the account, not to a device. */
export const billing: Billing = {
  purchase: () => api.post('/entitlement', { receipt: LOCAL_TEST_RECEIPT }, entitlementSchema),
  restore: currentEntitlement,
  currentEntitlement,
};

export const isTestPurchase = (entitlement: Entitlement): boolean => entitlement.source === 'test';

export const endTestPurchase = (): Promise<Entitlement> =>
  api.delete('/entitlement', entitlementSchema);
