import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

/** It keeps the sites that are left out of Compare, so that a new site is in. */
const choiceSchema = z.object({ leftOut: z.array(z.string()) });

export const ALL_SITES: z.infer<typeof choiceSchema> = { leftOut: [] };

export const useComparedSites = create<typeof ALL_SITES>()(
  persist(() => ALL_SITES, savedAs('compared-sites', choiceSchema))
);
