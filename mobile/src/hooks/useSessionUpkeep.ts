import { errorSchema } from '@stargazing/core/schemas';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { profileQuery, refreshProfile } from '@services/profile';
import { pruneSavedQueries } from '@services/queryClient';
import { socket, useSocketStatus } from '@services/socket';
import { useSession } from '@store/session';
import { useEntitlement } from './useEntitlement';

/** Late enough that reading every saved reply does not slow the launch. */
const PRUNE_AFTER_MS = 20_000;

/** What runs for as long as someone is signed in: the socket, and profile and tier checks. */
export function useSessionUpkeep(): void {
  const token = useSession(session => session.token);
  useQuery(profileQuery);
  useEntitlement();

  useEffect(() => {
    if (!token) {
      return;
    }
    socket.start(token);
    const pruning = setTimeout(pruneSavedQueries, PRUNE_AFTER_MS);
    const stops = [
      onlineManager.subscribe(() => socket.reconnect()),
      focusManager.subscribe(focused => {
        if (focused && useSocketStatus.getState() === 'closed') {
          socket.reconnect();
        }
      }),
      // Only a 401 ends a session, so a refused socket prompts a request that would get one.
      socket.subscribe('error', errorSchema.pick({ code: true }), ({ code }) => {
        if (code === 'unauthorized') {
          void refreshProfile();
        }
      }),
    ];
    return () => {
      stops.forEach(stop => stop());
      clearTimeout(pruning);
      socket.stop();
    };
  }, [token]);
}
