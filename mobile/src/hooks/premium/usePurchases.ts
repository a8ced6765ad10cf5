import type { Entitlement } from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { billing, endTestPurchase, keepEntitlement } from '@services/billing';
import { haptics } from '@services/haptics';
import { describeError } from '@services/requestError';

const requests = {
  buy: () => billing.purchase(),
  restore: () => billing.restore(),
  endTest: endTestPurchase,
};

type PurchaseAction = keyof typeof requests;

const NOT_PREMIUM: Partial<Record<PurchaseAction, string>> = {
  buy: 'The purchase did not go through.',
  restore: 'This account has no subscription to restore.',
};

/** Buys, restores or ends Premium, one at a time. `onDone` runs only while the screen is open. */
export function usePurchases(onDone?: (entitlement: Entitlement) => void) {
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (action: PurchaseAction) => requests[action]().then(keepEntitlement),
    onSuccess: ({ tier }) => tier === 'premium' && haptics.success(),
  });

  return {
    /** Props for the button that starts an action. */
    button: (action: PurchaseAction) => ({
      onPress: () => mutate(action, { onSuccess: onDone }),
      busy: isPending && variables === action,
      disabled: isPending,
    }),
    failure: error && describeError(error),
    notice: variables && data?.tier === 'free' ? NOT_PREMIUM[variables] : undefined,
  };
}
