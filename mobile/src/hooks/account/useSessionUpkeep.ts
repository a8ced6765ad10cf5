import { nextEntitlementCheckIn } from '@stargazing/core/premium';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { entitlementQuery, refreshTierQueries } from '@services/premium/entitlement';
import { refreshProfile } from '@services/account/profile';
import { nowAndOnReturn } from '@services/connectivity';
import { recheckPositionAccess } from '@services/position/position';
import { pruneSavedQueries } from '@services/queryClient';
import { socket } from '@services/socket';
import { useSession } from '@store/session';
import { useEntitlement } from '@hooks/premium/useEntitlement';

/** Late enough that reading every saved reply does not slow the launch. */
const PRUNE_AFTER_MS = 20_000;

function useRefetchOnTierChange(): void {
  const { tier, entitlement } = useEntitlement();
  const knownTier = entitlement && tier;
  const lastTier = useRef(knownTier);

  useEffect(() => {
    if (lastTier.current && knownTier && lastTier.current !== knownTier) {
      refreshTierQueries();
    }
    lastTier.current = knownTier;
  }, [knownTier]);
}

/** What runs for as long as someone is signed in: the socket, and profile, tier and position checks. */
export function useSessionUpkeep(): void {
  const token = useSession(session => session.token);
  useQuery({
    ...entitlementQuery,
    refetchInterval: ({ state }) =>
      nextEntitlementCheckIn(state.data, Math.max(state.dataUpdatedAt, state.errorUpdatedAt)),
  });
  useRefetchOnTierChange();

  useEffect(() => {
    if (!token) {
      return;
    }
    // Only a 401 ends a session, so a refused socket prompts a request that would get one.
    socket.start(token, refreshProfile);
    const pruning = setTimeout(pruneSavedQueries, PRUNE_AFTER_MS);
    const stops = [
      onlineManager.subscribe(() => socket.reconnect()),
      focusManager.subscribe(isFocused => isFocused && socket.check()),
      nowAndOnReturn(refreshProfile),
      nowAndOnReturn(recheckPositionAccess),
    ];
    return () => {
      stops.forEach(stop => stop());
      clearTimeout(pruning);
      socket.stop();
    };
  }, [token]);
}
