import { create } from 'zustand';

/** Only `Sheet` writes it. */
export const useSheetStore = create<{ openCount: number }>()(() => ({ openCount: 0 }));
