import { create } from 'zustand';

/** The sent fraction of each upload, by photo id. */
export const useUploadProgressStore = create<Partial<Record<string, number>>>()(() => ({}));
