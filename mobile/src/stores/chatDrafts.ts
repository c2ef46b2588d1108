import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ThreadResponse } from '../api/schema';
import { buildPersistOptions } from './persistence';
import { useSessionStore } from './session';

const chatDraftsSchema = z.object({ textByKey: z.record(z.string(), z.string()) });

type ChatDrafts = z.infer<typeof chatDraftsSchema>;
type ThreadKey = Pick<ThreadResponse, 'requestId' | 'providerId'>;

export const useChatDraftStore = create<ChatDrafts>()(
  persist((): ChatDrafts => ({ textByKey: {} }), buildPersistOptions('chat-drafts', chatDraftsSchema)),
);

/** Includes the user, because drafts outlive a 401 and another account can sign in next. */
function buildKey({ requestId, providerId }: ThreadKey): string {
  return `${useSessionStore.getState().user?.id}/${requestId}/${providerId}`;
}

export function useChatDraft(thread: ThreadKey): string {
  return useChatDraftStore(({ textByKey }) => textByKey[buildKey(thread)] ?? '');
}

export function setChatDraft(thread: ThreadKey, text: string): void {
  const textByKey = { ...useChatDraftStore.getState().textByKey, [buildKey(thread)]: text };
  if (!text) delete textByKey[buildKey(thread)];
  useChatDraftStore.setState({ textByKey });
}

export function appendToChatDraft(thread: ThreadKey, text: string): void {
  const draft = useChatDraftStore.getState().textByKey[buildKey(thread)];
  setChatDraft(thread, draft ? `${draft}\n${text}` : text);
}

export function deleteChatDrafts(userId: string): void {
  const entries = Object.entries(useChatDraftStore.getState().textByKey);
  const otherEntries = entries.filter(([key]) => !key.startsWith(`${userId}/`));
  useChatDraftStore.setState({ textByKey: Object.fromEntries(otherEntries) });
}
