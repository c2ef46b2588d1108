import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { applicationDraftSchema } from '../forms/providerForm';
import { buildPersistOptions } from './persistence';

const draftSchema = z.object({
  userId: z.string(),
  completedStepCount: z.number(),
  values: applicationDraftSchema,
});
const storeSchema = z.object({ draft: draftSchema.nullable() });

type ApplicationDraft = z.infer<typeof draftSchema>;
type ApplicationDraftState = z.infer<typeof storeSchema>;

export const useApplicationDraftStore = create<ApplicationDraftState>()(
  persist(
    (): ApplicationDraftState => ({ draft: null }),
    buildPersistOptions('application-draft', storeSchema),
  ),
);

/** A draft outlives an expired session, so it can belong to another user. */
export function useApplicationDraft(userId: string): ApplicationDraft | null {
  return useApplicationDraftStore(({ draft }) => (draft?.userId === userId ? draft : null));
}

export function saveApplicationDraft(draft: ApplicationDraft): void {
  useApplicationDraftStore.setState({ draft });
}

export function clearApplicationDraft(): void {
  useApplicationDraftStore.setState({ draft: null });
}
