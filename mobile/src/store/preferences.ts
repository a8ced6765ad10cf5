import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const preferencesSchema = z.object({
  /** Mirrors the profile's setting, so that it also holds before sign-in. */
  darkMode: z.boolean(),
  detailLevel: z.enum(['casual', 'observer', 'photographer']),
  onboarded: z.boolean(),
  /** The profile whose detail level this is. */
  ownerId: z.string().nullable().default(null),
  /** Belongs to the device: it stays on through signing out. */
  redLight: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type DetailLevel = Preferences['detailLevel'];

export const DEFAULT_PREFERENCES: Preferences = {
  darkMode: false,
  detailLevel: 'observer',
  onboarded: false,
  ownerId: null,
  redLight: false,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, savedAs('preferences', preferencesSchema))
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
