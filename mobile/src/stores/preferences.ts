import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { buildPersistOptions } from './persistence';

const preferencesSchema = z.object({
  language: z.enum(['ar', 'en']),
  theme: z.enum(['system', 'light', 'dark']),
  location: z.object({ cityId: z.string(), areaId: z.string() }).nullable(),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type Location = NonNullable<Preferences['location']>;

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ language: 'ar', theme: 'system', location: null }),
    buildPersistOptions('preferences', preferencesSchema),
  ),
);
