import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const starredTargetsSchema = z.object({
  /** Whose they are. They are shown to no one else, even if a sign-out was cut short. */
  profileId: z.string().nullable(),
  ids: z.array(z.string()),
});

type StarredTargets = z.infer<typeof starredTargetsSchema>;

export const NO_STARS: StarredTargets = { profileId: null, ids: [] };

export const useStarredTargets = create<StarredTargets>()(
  persist(() => NO_STARS, savedAs('starred-targets', starredTargetsSchema))
);

export const starsOf = (stars: StarredTargets, profileId: string): string[] =>
  stars.profileId === profileId ? stars.ids : NO_STARS.ids;

export function setStarred(profileId: string, id: string, isStarred: boolean): void {
  useStarredTargets.setState(stars => {
    const others = starsOf(stars, profileId).filter(other => other !== id);
    return { profileId, ids: isStarred ? [...others, id] : others };
  });
}
