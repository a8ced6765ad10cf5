import { profileChangesSchema, profileSchema } from '@stargazing/core/schemas';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const displayChoicesSchema = profileChangesSchema.pick({
  units: true,
  windUnit: true,
  clock: true,
  darkMode: true,
});

const awaitedCodeSchema = z.object({
  email: z.string(),
  sentAt: z.number(),
  /** Lets the server know a repeat of a right code, whose reply was lost. */
  clientId: z.string(),
});

const savedSessionSchema = z.object({
  token: z.string().nullable(),
  /** Null with a token means that the person has yet to choose a display name. */
  profile: profileSchema.nullable(),
  /** Choices that already show in `profile`, but that the server has yet to accept. */
  unsentChoices: displayChoicesSchema,
  /** Saved, since the system may close the app while the person reads their mail. */
  awaitedCode: awaitedCodeSchema.nullable().default(null),
  /** The account's deletion was asked for, and it is not known whether the server heard. */
  mayBeDeleted: z.boolean().default(false),
});

export type DisplayChoices = z.infer<typeof displayChoicesSchema>;

export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

export interface Session extends z.infer<typeof savedSessionSchema> {
  /** Why the last session ended, for Sign-in to show. */
  notice: string | null;
}

export const NO_SESSION: Session = {
  token: null,
  profile: null,
  unsentChoices: {},
  awaitedCode: null,
  mayBeDeleted: false,
  notice: null,
};

export const useSession = create<Session>()(
  persist(() => NO_SESSION, savedAs('session', savedSessionSchema))
);
