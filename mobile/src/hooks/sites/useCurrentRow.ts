import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { nowAndOnReturn } from '@services/connectivity';
import { PositionError } from '@services/position/position';
import { followPosition } from '@services/sites/currentRow';
import { useLocations } from './useLocations';
import { usePositionAccess } from './usePositionAccess';

/** Keeps the Current row where the device is. A device with no access leaves it as it is. */
export function useCurrentRow() {
  const access = usePositionAccess();
  const { data: sites } = useLocations();
  const canFollow = access === 'granted' && sites !== undefined;
  const { mutate, isPending, error } = useMutation({ mutationFn: followPosition });

  useEffect(() => (canFollow ? nowAndOnReturn(mutate) : undefined), [canFollow, mutate]);

  return {
    canAsk: access === 'unasked',
    isLocating: canFollow && isPending && !sites.some(site => site.isCurrent),
    hasNoFix: canFollow && error instanceof PositionError,
    locate(): void {
      if (canFollow) {
        mutate();
      }
    },
  };
}
