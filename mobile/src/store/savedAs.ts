import type { z } from 'zod';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';
import { deviceStorage } from '@services/device/deviceStorage';

/** zustand writes on every change, even of a field that is not saved. This skips the repeats. */
function storageOfChanges(): StateStorage {
  let saved: string | null = null;
  return {
    ...deviceStorage,
    async getItem(key) {
      saved = await deviceStorage.getItem(key);
      return saved;
    },
    async setItem(key, value) {
      if (value !== saved) {
        saved = value;
        await deviceStorage.setItem(key, value);
      }
    },
  };
}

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
    storage: createJSONStorage(storageOfChanges),
    partialize: state => schema.parse(state),
    merge: (saved, initial) => ({ ...initial, ...schema.safeParse(saved).data }),
  };
}
