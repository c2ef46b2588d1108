import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { buildPersistOptions } from './persistence';
import { useSessionStore } from './session';

const chatDraftsSchema = z.object({ textByKey: z.record(z.string(), z.string()) });

type ChatDrafts = z.infer<typeof chatDraftsSchema>;

export const useChatDraftStore = create<ChatDrafts>()(
  persist((): ChatDrafts => ({ textByKey: {} }), buildPersistOptions('chat-drafts', chatDraftsSchema)),
);

function setDraft(key: string, text: string): void {
  const textByKey = { ...useChatDraftStore.getState().textByKey, [key]: text };
  if (!text) delete textByKey[key];
  useChatDraftStore.setState({ textByKey });
}

/** The signed-in user's unsent text in one thread, and its setter. */
export function useChatDraft(requestId: string, providerId: string): [string, (text: string) => void] {
  const key = useSessionStore(({ user }) => `${user?.id}/${requestId}/${providerId}`);
  const draft = useChatDraftStore(({ textByKey }) => textByKey[key] ?? '');
  return [draft, (text) => setDraft(key, text)];
}

export function clearChatDrafts(): void {
  useChatDraftStore.setState({ textByKey: {} });
}
