import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const unsentSignOutsSchema = z.object({ tokens: z.array(z.string()) });

/** Sessions that have ended on this device, but that the server has yet to hear about. */
export const useUnsentSignOuts = create<z.infer<typeof unsentSignOutsSchema>>()(
  persist(() => ({ tokens: [] as string[] }), savedAs('unsentSignOuts', unsentSignOutsSchema))
);
