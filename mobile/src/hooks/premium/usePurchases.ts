import type { Entitlement } from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { changeEntitlement, type PurchaseAction } from '@services/premium/entitlement';
import { haptics } from '@services/haptics';
import { describeError } from '@services/requestError';

const NOT_PREMIUM: Partial<Record<PurchaseAction, string>> = {
  buy: 'The purchase did not go through.',
  restore: 'This account has no subscription to restore.',
};

/** Buys, restores or ends Premium, one at a time. `onDone` runs only while the screen is open. */
export function usePurchases(onDone?: (entitlement: Entitlement) => void) {
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: changeEntitlement,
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
