import { WEEKLY_FIT_ALLOWANCE } from '@stargazing/core/schemas';
import { toMs } from '@stargazing/core/time';
import { useQuery } from '@tanstack/react-query';
import { format as formatDate } from 'date-fns/format';
import { useState } from 'react';
import { isTestPurchase } from '@services/premium/billing';
import { entitlementQuery } from '@services/premium/entitlement';
import { describeError } from '@services/requestError';
import { useEntitlement } from './useEntitlement';
import { useFitUsed } from './useFitUsed';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { usePurchases } from './usePurchases';

export function useSubscriptionScreen() {
  const format = useFormatter();
  const now = useNow();
  const check = useQuery({ ...entitlementQuery, refetchOnMount: 'always' });
  const { entitlement, isPremium, isPaused } = useEntitlement();
  const [confirmingEnd, setConfirmingEnd] = useState(false);
  const purchases = usePurchases(() => setConfirmingEnd(false));
  const used = useFitUsed(now, { enabled: isPremium, staleTime: 0 });
  const consequence = isPremium
    ? 'Premium holds for 72 hours after it was last checked.'
    : isPaused
      ? 'Premium has not been checked for over 72 hours, so it is paused until you connect.'
      : 'This is your last known plan.';

  return {
    ...purchases,
    loadError: check.error,
    recheck: () => check.refetch(),
    checking: check.isFetching,
    confirmingEnd,
    setConfirmingEnd,
    plan: entitlement && {
      isPremium,
      isTest: isTestPurchase(entitlement),
      checked: format.age(entitlement.verifiedAt, now),
      paidUntil: entitlement.expiresAt && formatDate(toMs(entitlement.expiresAt), 'd MMM yyyy'),
      allowance: used === null ? '–' : `${used} of ${WEEKLY_FIT_ALLOWANCE}`,
      warning: check.error && { title: describeError(check.error), message: consequence },
    },
  };
}
