import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRequest, buildUser } from '../../../test/builders';
import { buildMessage, THREAD_KEY } from '../../../test/chatBuilders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen, signInAs } from '../../../test/renderScreen';
import { getAdapters } from '../../adapters/registry';
import { QueuedOffers } from '../../components/queue/QueuedOffers';
import { QueuedRequests } from '../../components/queue/QueuedRequests';
import { navigationRef } from '../../navigation/navigationRef';
import { useSessionStore } from '../../stores/session';
import { changeLanguage } from '../language';
import { signOut } from '../session';
import { startQueue } from './activeQueue';
import { readStoredItems } from './storage';
import { enqueueFavourite, enqueueMessage, enqueueOffer, enqueueRequest, getQueueItem } from '.';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => undefined) }));

const REQUEST = {
  id: 'request-1',
  field: 'plumbing',
  description: 'The sink leaks',
  addressText: 'Rafidia',
} as const;
const OFFER = { requestId: 'request-1', inspectionFee: 50, estMin: 100, estMax: 200, arrivalMinutes: 45 };
const PHOTO = { id: 'photo-1', uri: 'photo-1.jpg' };
const MESSAGE_ROUTE = 'POST /requests/request-1/messages';

let stopQueue: () => void;

const sendText = (text: string) => enqueueMessage({ ...THREAD_KEY, text });
const getBodies = (route: string) => fakeApi.getCalls(route).map(({ body }) => body);
const waitUntilEmpty = () => waitFor(async () => expect(await readStoredItems('customer-1')).toEqual([]));

/** Discards everything in memory, as a restart or a new sign-in does. */
function restartQueue() {
  stopQueue();
  useSessionStore.setState({ token: null, user: null });
  signInAs(buildUser());
  stopQueue = startQueue();
}

async function queueOffline(enqueue: () => Promise<unknown>) {
  onlineManager.setOnline(false);
  await enqueue();
}

beforeEach(() => {
  signInAs(buildUser());
  stopQueue = startQueue();
  fakeApi.stubRoute('POST /requests', buildRequest());
  fakeApi.stubRoute('POST /media', { path: '/media/photo-1' });
  fakeApi.stubRoute(MESSAGE_ROUTE, buildMessage());
});
afterEach(() => stopQueue());

test('a request is sent with the paths of its photos, whose files are then deleted', async () => {
  expect(await enqueueRequest(REQUEST, [PHOTO])).toEqual({ status: 'sent', data: buildRequest() });

  expect(getBodies('POST /requests')).toEqual([{ ...REQUEST, photos: ['/media/photo-1'] }]);
  expect(getAdapters().files.deleteFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('an immediate rejection goes to the form and leaves it the photos', async () => {
  fakeApi.stubError('POST /requests', 409, 'too_many_open_requests');

  await expect(enqueueRequest(REQUEST, [PHOTO])).rejects.toMatchObject({ code: 'too_many_open_requests' });

  expect(getQueueItem(REQUEST.id)).toBeUndefined();
  expect(getAdapters().files.deleteFile).not.toHaveBeenCalled();
});

test('a request queued offline still waits after a restart, and is sent on reconnection', async () => {
  await queueOffline(() => enqueueRequest(REQUEST, []));

  restartQueue();
  renderScreen(QueuedRequests);
  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Your request was sent')).toBeOnTheScreen();
  expect(getBodies('POST /requests')).toHaveLength(1);
});

test('a send whose response was lost is repeated with the same id after a restart', async () => {
  fakeApi.stubRoute('POST /offers', () => Promise.reject(new TypeError('connection reset')));
  expect(await enqueueOffer(OFFER)).toEqual({ status: 'queued' });

  fakeApi.stubRoute('POST /offers', {});
  restartQueue();
  await waitUntilEmpty();

  const [firstBody, secondBody] = getBodies('POST /offers');
  expect(firstBody).toEqual({ ...OFFER, id: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test('a server error is retried after a backoff', async () => {
  fakeApi.stubError('POST /requests', 503, 'service_unavailable');
  await enqueueRequest(REQUEST, []);

  fakeApi.stubRoute('POST /requests', buildRequest());
  await waitUntilEmpty();

  expect(getBodies('POST /requests')).toHaveLength(2);
});

test('a message sent as the connection returns follows the queued ones', async () => {
  await queueOffline(() => Promise.all(['1', '2', '3'].map(sendText)));

  onlineManager.setOnline(true);
  await sendText('4');
  await waitUntilEmpty();

  expect(getBodies(MESSAGE_ROUTE)).toMatchObject(['1', '2', '3', '4'].map((text) => ({ text })));
});

test('a favourite changed offline is sent later', async () => {
  fakeApi.stubRoute('PUT /favourites/provider-1', {});
  await queueOffline(() => enqueueFavourite('provider-1', true));

  onlineManager.setOnline(true);
  await waitUntilEmpty();

  expect(fakeApi.getCalls('PUT /favourites/provider-1')).toHaveLength(1);
});

test("an item survives a 401 and is sent at the user's next sign-in", async () => {
  fakeApi.stubError(MESSAGE_ROUTE, 401, 'unauthorized');
  await sendText('Hello');
  await waitFor(() => expect(useSessionStore.getState().isExpired).toBe(true));

  fakeApi.stubRoute(MESSAGE_ROUTE, buildMessage());
  restartQueue();
  await waitUntilEmpty();

  expect(getBodies(MESSAGE_ROUTE)).toHaveLength(2);
});

test('sign-out deletes unsent items', async () => {
  await queueOffline(() => sendText('Hello'));

  await signOut();

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('mizan.queue'))).toEqual([]);
});

test('switching language twice leaves the queue intact', async () => {
  await queueOffline(() => enqueueRequest(REQUEST, [PHOTO]));

  for (const language of ['ar', 'en'] as const) {
    await changeLanguage(language);
    restartQueue();
  }

  await waitFor(() => expect(getQueueItem(REQUEST.id)).toMatchObject({ body: REQUEST, photos: [PHOTO] }));
});

test('a queued offer is shown on its own request only', async () => {
  await queueOffline(() => enqueueOffer(OFFER));
  await enqueueOffer({ ...OFFER, requestId: 'request-2' });

  renderScreen(() => <QueuedOffers requestId="request-1" />);

  expect(await screen.findAllByText('Your offer')).toHaveLength(1);
});

describe('a queued request whose photo is rejected', () => {
  beforeEach(async () => {
    fakeApi.stubError('POST /media', 422, 'invalid_image');
    await queueOffline(() => enqueueRequest(REQUEST, [PHOTO]));
    renderScreen(QueuedRequests, { otherRoutes: ['NewRequest'] });
    act(() => onlineManager.setOnline(true));
    await screen.findByText(/^Not sent. We couldn't read this photo/);
  });

  test('is not retried', async () => {
    await act(async () => restartQueue());
    await screen.findByText(/^Not sent/);

    expect(fakeApi.getCalls('POST /media')).toHaveLength(1);
  });

  test('can be sent without photos', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Send without photos' }));
    await waitUntilEmpty();

    expect(getBodies('POST /requests')).toEqual([{ ...REQUEST, photos: [] }]);
  });

  test('can be deleted after a confirmation', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await screen.findByText('Delete this request?');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await waitUntilEmpty();

    expect(getAdapters().files.deleteFile).toHaveBeenCalledWith(PHOTO.uri);
  });

  test('opens its form on Edit', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'NewRequest',
      params: { queueItemId: REQUEST.id },
    });
  });

  test('is replaced by an edit with its id', async () => {
    await act(() => enqueueRequest({ ...REQUEST, description: 'Edited' }, []));
    await waitUntilEmpty();

    expect(getBodies('POST /requests')).toMatchObject([{ description: 'Edited' }]);
  });

  test('stays if its edit is rejected too', async () => {
    fakeApi.stubError('POST /requests', 409, 'too_many_open_requests');

    await act(() => enqueueRequest({ ...REQUEST, description: 'Edited' }, []).catch(() => undefined));

    expect(getQueueItem(REQUEST.id)).toMatchObject({ body: REQUEST, errorCode: 'invalid_image' });
  });
});
