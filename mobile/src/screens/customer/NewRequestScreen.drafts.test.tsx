import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import {
  DESCRIPTION,
  fillRequestForm,
  getDescriptionInput,
  renderRequestForm,
} from '../../../test/requestForm';
import { pressButton } from '../../../test/screenActions';
import { getAdapters } from '../../adapters/registry';
import { ApiError } from '../../api/errors';
import { buildEmptyDraft } from '../../forms/requestDraft';
import { navigationRef } from '../../navigation/navigationRef';
import { enqueueRequest, getQueueItem } from '../../services/queue';
import { getDraft, setDraft } from '../../stores/drafts';

jest.mock('../../services/queue', () => ({ enqueueRequest: jest.fn(), getQueueItem: jest.fn() }));

const enqueue = jest.mocked(enqueueRequest);
const USER_ID = buildUser().id;
const DRAFT = {
  ...buildEmptyDraft('nablus-rafidia'),
  field: 'carpentry' as const,
  description: 'The wardrobe door has come off',
  addressText: 'University Street',
};

beforeEach(() => {
  enqueue.mockReset().mockResolvedValue({ status: 'queued' });
});

test('stores typed text as a draft', async () => {
  await renderRequestForm();

  fillRequestForm();

  expect(getDraft(USER_ID)).toMatchObject({ field: 'plumbing', description: DESCRIPTION });
});

test("does not show another user's draft", async () => {
  setDraft('another-user', DRAFT);

  await renderRequestForm();

  expect(getDescriptionInput()).toHaveDisplayValue('');
});

test('keeps the draft of a request that the server rejects', async () => {
  enqueue.mockRejectedValue(new ApiError(409, 'too_many_open_requests', ''));
  setDraft(USER_ID, DRAFT);
  await renderRequestForm();

  await pressButton('Send request');

  expect(getDraft(USER_ID)).toEqual(DRAFT);
});

test('deletes the draft while the queue still waits for the server', async () => {
  enqueue.mockReturnValue(new Promise(() => undefined));
  setDraft(USER_ID, DRAFT);
  await renderRequestForm();

  await pressButton('Send request');

  expect(getDraft(USER_ID)).toBeUndefined();
});

test('empties the form on Start over', async () => {
  setDraft(USER_ID, DRAFT);
  await renderRequestForm();

  await pressButton('Start over');
  await pressButton('Delete');

  expect(getDescriptionInput()).toHaveDisplayValue('');
  expect(getDraft(USER_ID)).toBeUndefined();
});

test('keeps the text of the draft with a prefill that has none', async () => {
  setDraft(USER_ID, DRAFT);

  await renderRequestForm({ prefill: { field: 'general' } });

  expect(getDescriptionInput()).toHaveDisplayValue(DRAFT.description);
});

test("drops the draft's provider with a prefill for an open request", async () => {
  setDraft(USER_ID, { ...DRAFT, targetProviderId: 'p1' });
  await renderRequestForm({ prefill: { field: 'general' } });

  await pressButton('Send request');

  expect(enqueue.mock.lastCall?.[0]).toMatchObject({ mode: 'open' });
});

test('restores text that a prefill replaced', async () => {
  setDraft(USER_ID, DRAFT);
  await renderRequestForm({ prefill: { field: 'plumbing', description: DESCRIPTION } });

  await pressButton('Restore my earlier text');

  expect(getDescriptionInput()).toHaveDisplayValue(DRAFT.description);
});

test("keeps the address when the assistant's prefill reaches an open form", async () => {
  await renderRequestForm();
  fillRequestForm();

  act(() => navigationRef.setParams({ prefill: { description: `${DESCRIPTION}. It is urgent.` } }));

  expect(getDescriptionInput()).toHaveDisplayValue(/It is urgent/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Near the hospital');
});

test('uploads the photos again after the server rejects their paths', async () => {
  const uploadFile = jest.mocked(getAdapters().files.uploadFile);
  uploadFile.mockResolvedValue({ status: 200, body: JSON.stringify({ path: '/media/p1' }) });
  enqueue.mockRejectedValue(new ApiError(422, 'validation_failed', '', { photos: 'unknown path' }));
  setDraft(USER_ID, { ...DRAFT, photos: [{ id: 'p1', uri: 'file:///p1.jpg', path: '/media/p1' }] });
  await renderRequestForm();

  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  await waitFor(() => {
    expect(uploadFile).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('editing a queued request', () => {
  beforeEach(async () => {
    const body = { field: 'plumbing', description: DESCRIPTION, addressText: 'Old City' };
    jest.mocked(getQueueItem).mockReturnValue({ kind: 'request', body, photos: [] } as never);
    setDraft(USER_ID, DRAFT);
    await renderRequestForm({ queueItemId: 'q1' });
    await pressButton('Send request');
  });

  test("sends the item's values under its id", () => {
    expect(enqueue.mock.lastCall?.[0]).toMatchObject({
      id: 'q1',
      description: DESCRIPTION,
      addressText: 'Old City',
    });
  });

  test('leaves the stored draft unchanged', () => {
    expect(getDraft(USER_ID)).toEqual(DRAFT);
  });
});
