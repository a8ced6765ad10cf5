import type { Profile } from '@stargazing/core/schemas';
import { useSession } from '@store/session';

/** The signed-in person's profile. It is kept with the session, so it is there offline too. */
export function useProfile(): Profile {
  const profile = useSession(session => session.profile);
  if (!profile) {
    throw new Error('useProfile is for screens that need a signed-in person');
  }
  return profile;
}
