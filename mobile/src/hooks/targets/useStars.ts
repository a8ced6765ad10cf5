import { useCallback } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { haptics } from '@services/haptics';
import { setStarred, starsOf, useStarredTargets } from '@store/starredTargets';

/** The ids of the person's starred targets, oldest first. */
export function useStars() {
  const profileId = useProfile().id;
  return {
    starred: useStarredTargets(stars => starsOf(stars, profileId)),
    star: useCallback(
      (id: string, isStarred: boolean) => {
        haptics.select();
        setStarred(profileId, id, isStarred);
      },
      [profileId]
    ),
  };
}
