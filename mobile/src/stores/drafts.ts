import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { type RequestDraft, requestDraftSchema } from '../forms/requestDraft';
import { buildPersistOptions } from './persistence';

const draftsSchema = z.object({ draftsByUserId: z.record(z.string(), requestDraftSchema.optional()) });

type DraftsState = z.infer<typeof draftsSchema>;

/** Keyed by user id, because a 401 keeps the drafts and another user may sign in next. */
export const useDraftsStore = create<DraftsState>()(
  persist((): DraftsState => ({ draftsByUserId: {} }), buildPersistOptions('drafts', draftsSchema)),
);

export function getDraft(userId: string): RequestDraft | undefined {
  return useDraftsStore.getState().draftsByUserId[userId];
}

/** An undefined `draft` deletes the stored one. */
export function setDraft(userId: string, draft: RequestDraft | undefined): void {
  useDraftsStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: { ...draftsByUserId, [userId]: draft },
  }));
}
