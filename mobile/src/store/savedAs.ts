import type { z } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import { deviceStorage } from '@services/device/deviceStorage';

/**
 * Options for zustand's `persist` that keep the schema's fields on the device. A saved copy that
 * does not fit the schema is ignored.
 */
export function savedAs<State extends Saved, Saved extends object = State>(
  name: string,
  schema: z.ZodType<Saved>
): PersistOptions<State, Saved> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    partialize: state => schema.parse(state),
    merge: (saved, initial) => ({ ...initial, ...schema.safeParse(saved).data }),
  };
}
