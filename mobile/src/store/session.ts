import { profileChangesSchema, profileSchema } from '@stargazing/core/schemas';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const displayChoicesSchema = profileChangesSchema.pick({
  units: true,
  clock: true,
  darkMode: true,
});

const savedSessionSchema = z.object({
  token: z.string().nullable(),
  /** Null with a token means that the person has yet to choose a display name. */
  profile: profileSchema.nullable(),
  /** Choices that already show in `profile`, but that the server has yet to accept. */
  unsentChoices: displayChoicesSchema,
});

export type DisplayChoices = z.infer<typeof displayChoicesSchema>;

export interface Session extends z.infer<typeof savedSessionSchema> {
  /** Why the last session ended, for Sign-in to show. */
  notice: string | null;
}

export const NO_SESSION: Session = { token: null, profile: null, unsentChoices: {}, notice: null };

export const useSession = create<Session>()(
  persist(() => NO_SESSION, savedAs('session', savedSessionSchema))
);
