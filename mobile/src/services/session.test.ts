import { buildUser } from '../../test/builders';
import { THREAD_KEY } from '../../test/chatBuilders';
import { getAdapters } from '../adapters/registry';
import { buildEmptyDraft } from '../forms/requestDraft';
import { setChatDraft, useChatDraftStore } from '../stores/chatDrafts';
import { getDraft, setDraft } from '../stores/drafts';
import { useSessionStore } from '../stores/session';
import { signOut } from './session';

const DRAFT = { ...buildEmptyDraft(null), description: 'Unsent' };

describe("a sign-out after another account's session expired", () => {
  beforeEach(async () => {
    for (const id of ['expired-user', 'current-user']) {
      useSessionStore.setState({ token: id, user: buildUser({ id }) });
      setDraft(id, DRAFT);
      setChatDraft(THREAD_KEY, `Text of ${id}`);
    }
    await signOut();
  });

  test("deletes only the current user's request draft", () => {
    expect([getDraft('expired-user'), getDraft('current-user')]).toEqual([DRAFT, undefined]);
  });

  test("deletes only the current user's chat drafts", () => {
    expect(Object.values(useChatDraftStore.getState().textByKey)).toEqual(['Text of expired-user']);
  });

  test("deletes only the current user's photos", () => {
    expect(jest.mocked(getAdapters().files.deleteUserFiles).mock.calls).toEqual([['current-user']]);
  });
});
