import { useMutation } from '@tanstack/react-query';
import { refreshEntitlement } from '@services/premium/entitlement';
import { useEntitlement } from './useEntitlement';

export function usePremiumPause() {
  const { isPaused } = useEntitlement();
  const { mutate, isPending } = useMutation({ mutationFn: refreshEntitlement });
  return { isPaused, recheck: () => mutate(), checking: isPending };
}
