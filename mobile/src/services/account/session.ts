import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Profile, SignedIn } from '@stargazing/core/schemas';
import { DEFAULT_PREFERENCES, setPreferences, usePreferences } from '@store/preferences';
import { NO_SESSION, useSession } from '@store/session';
import { useUnsentSignOuts } from '@store/unsentSignOuts';
import { forgetQueries, queryClient } from '../queryClient';

export type SignOutReason = 'signedOut' | 'expired' | 'deleted';

const NOTICES: Record<SignOutReason, string | null> = {
  signedOut: null,
  expired: 'Your session has ended. Sign in again.',
  deleted: 'Your account has been deleted.',
};

const signOutHooks = new Set<(reason: SignOutReason) => unknown>();

/** Registers clean-up to run once a session has ended. By then, requests carry no token. */
export function onSignOut(hook: (reason: SignOutReason) => unknown): () => void {
  signOutHooks.add(hook);
  return () => void signOutHooks.delete(hook);
}

/** Reads the session and preferences from the device. Background tasks must await this too. */
export async function restoreSession(): Promise<void> {
  const stores = [useSession, usePreferences, useUnsentSignOuts];
  const unread = stores.filter(store => !store.persist.hasHydrated());
  await Promise.all(unread.map(store => store.persist.rehydrate()));
  const { profile } = useSession.getState();
  if (profile) {
    adoptPreferences(profile);
  }
}

/** The last person's choices hold on Sign-in, and for them if they return, but for no one else. */
function adoptPreferences({ id, darkMode }: Profile): void {
  const { ownerId } = usePreferences.getState();
  if (ownerId !== null && ownerId !== id) {
    setPreferences({ detailLevel: DEFAULT_PREFERENCES.detailLevel });
  }
  setPreferences({ ownerId: id, darkMode });
}

export function keepProfile(fromServer: Profile): void {
  const profile = { ...fromServer, ...useSession.getState().unsentChoices };
  adoptPreferences(profile);
  useSession.setState({ profile });
}

export async function beginSession({ token, profile }: SignedIn): Promise<void> {
  // If the last session's record was lost, its saved replies are still here.
  await forgetQueries();
  setPreferences({ onboarded: true });
  if (profile) {
    adoptPreferences(profile);
  }
  useSession.setState({ ...NO_SESSION, token, profile });
  // Nothing was saved to the device while signed out.
  void queryClient.invalidateQueries();
}

export async function endSession(reason: SignOutReason): Promise<void> {
  useSession.setState({ ...NO_SESSION, notice: NOTICES[reason] });
  await Promise.allSettled([forgetQueries(), ...[...signOutHooks].map(async hook => hook(reason))]);
  if (reason === 'deleted') {
    // Sign-in is on screen by now, perhaps in a dark field, so its look stays until the app closes.
    const { darkMode, redLight } = usePreferences.getState();
    setPreferences({ ...DEFAULT_PREFERENCES, darkMode, redLight, onboarded: true });
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  }
}
