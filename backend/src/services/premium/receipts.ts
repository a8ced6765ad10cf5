import { LOCAL_TEST_RECEIPT } from '@stargazing/core/schemas';

export const TEST_PURCHASE_SOURCE = 'test';

export type ReceiptVerdict =
  | { status: 'active' | 'expired'; source: string; expiresAt: string | null }
  | { status: 'refused'; reason: string };

/**
 * Where a store's receipt check plugs in. It rejects only when the store cannot be reached, and
 * must do so within a few seconds, as a request may be waiting.
 */
export interface ReceiptVerifier {
  verify(receipt: string, profileId: string): Promise<ReceiptVerdict>;
}

export const createLocalVerifier = (allowTestPurchases: boolean): ReceiptVerifier => ({
  async verify(receipt) {
    if (receipt !== LOCAL_TEST_RECEIPT) {
      return { status: 'refused', reason: 'That receipt is not valid' };
    }
    return allowTestPurchases
      ? { status: 'active', source: TEST_PURCHASE_SOURCE, expiresAt: null }
      : { status: 'refused', reason: 'This server does not accept test purchases' };
  },
});
