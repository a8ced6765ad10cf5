import type { Profile } from '@stargazing/core/schemas';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in person's profile. It is kept with the session, so it is there offline too. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) {
    throw new Error('useProfile is for screens that need a signed-in person');
  }
  return profile;
}
