import type { Tier } from '@stargazing/core/schemas';
import { useEffect, useEffectEvent } from 'react';
import { refreshEntitlement } from '@services/premium/entitlement';
import { useEntitlement } from './useEntitlement';

/** A reply for another tier means that Premium was bought or ended elsewhere, so it is checked. */
export function useTierCheck(tierOfReply: Tier | undefined): void {
  const { entitlement } = useEntitlement();
  const check = useEffectEvent(() => {
    if (tierOfReply && entitlement && tierOfReply !== entitlement.tier) {
      void refreshEntitlement();
    }
  });
  useEffect(() => check(), [tierOfReply]);
}
