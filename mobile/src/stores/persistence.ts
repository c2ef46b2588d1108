import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Options for zustand's `persist`. `schema` selects what is stored and validates it on reading, so
 * corrupt data leaves the defaults. `startApp` rehydrates the store.
 */
export function buildPersistOptions<State extends Stored, Stored>(
  name: string,
  schema: ZodType<Stored>,
): PersistOptions<State, Stored> {
  return {
    name: `mizan.${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize: (state) => schema.parse(state),
    merge: (stored, defaults) => ({ ...defaults, ...schema.safeParse(stored).data }),
  };
}
