import { isPausedAt, tierAt } from '@stargazing/core/premium';
import type { Entitlement } from '@stargazing/core/schemas';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import {
  deleteEntitlement,
  findEntitlement,
  saveEntitlement,
  updateEntitlement,
  type StoredEntitlement,
} from '../../db/premium/premium';
import { ApiError } from '../../errors';
import { profileChanged } from '../../events/topics';
import type { Foundation } from '../foundation';
import { TEST_PURCHASE_SOURCE, type ReceiptVerdict, type ReceiptVerifier } from './receipts';

const RECHECK_MS = HOUR_MS;

export function createEntitlements({ db, bus, clock, log }: Foundation, verifier: ReceiptVerifier) {
  /** Undefined when the store cannot be reached. */
  const verdictOn = (receipt: string, profileId: string) =>
    verifier.verify(receipt, profileId).catch(err => {
      log.warn({ err }, 'A receipt could not be verified');
      return undefined;
    });

  function statusFrom(verdict: Exclude<ReceiptVerdict, { status: 'refused' }>): Entitlement {
    const { status, source, expiresAt } = verdict;
    const tier = status === 'active' ? 'premium' : 'free';
    return { tier, source, expiresAt, verifiedAt: toIso(clock.now()) };
  }

  function present(stored: StoredEntitlement | undefined): Entitlement {
    if (!stored) {
      return { tier: 'free', expiresAt: null, source: 'none', verifiedAt: toIso(clock.now()) };
    }
    const { expiresAt, source, verifiedAt } = stored;
    const status = { tier: tierAt(stored, clock.now()), expiresAt, source, verifiedAt };
    return isPausedAt(stored, clock.now()) ? { ...status, paused: true } : status;
  }

  async function recheck(stored: StoredEntitlement): Promise<StoredEntitlement> {
    const verdict = await verdictOn(stored.receipt, stored.profileId);
    if (!verdict) {
      return stored;
    }
    const checked: StoredEntitlement =
      verdict.status === 'refused'
        ? { ...stored, tier: 'free', verifiedAt: toIso(clock.now()) }
        : { ...stored, ...statusFrom(verdict) };
    await updateEntitlement(db, checked);
    return checked;
  }

  const isDue = ({ tier, verifiedAt, expiresAt }: StoredEntitlement) =>
    tier === 'premium' &&
    clock.now() >= Math.min(toMs(verifiedAt) + RECHECK_MS, expiresAt ? toMs(expiresAt) : Infinity);

  return {
    /** Asks the store only when its last word is an hour old or the paid period is over. */
    async current(profileId: string): Promise<Entitlement> {
      const stored = await findEntitlement(db, profileId);
      return present(stored && isDue(stored) ? await recheck(stored) : stored);
    },

    /** The check at launch, which always asks the store. */
    async check(profileId: string): Promise<Entitlement> {
      const stored = await findEntitlement(db, profileId);
      const checked = stored && (await recheck(stored));
      if (checked !== stored) {
        await bus.publish(profileChanged, { profileId });
      }
      return present(checked);
    },

    async redeem(profileId: string, receipt: string): Promise<Entitlement> {
      const verdict = await verdictOn(receipt, profileId);
      if (!verdict) {
        const message = "We couldn't confirm the purchase. Try Restore in a moment";
        throw new ApiError(503, 'store_unavailable', message);
      }
      if (verdict.status === 'refused') {
        throw new ApiError(400, 'receipt_refused', verdict.reason);
      }
      const entitlement = statusFrom(verdict);
      await saveEntitlement(db, { ...entitlement, profileId, receipt });
      await bus.publish(profileChanged, { profileId });
      return entitlement;
    },

    async endTestPurchase(profileId: string): Promise<Entitlement> {
      const stored = await findEntitlement(db, profileId);
      if (stored && stored.source !== TEST_PURCHASE_SOURCE) {
        const message = 'Cancel this subscription in the store where it was bought';
        throw new ApiError(409, 'not_a_test_purchase', message);
      }
      await deleteEntitlement(db, profileId);
      await bus.publish(profileChanged, { profileId });
      return present(undefined);
    },
  };
}

export type Entitlements = ReturnType<typeof createEntitlements>;
