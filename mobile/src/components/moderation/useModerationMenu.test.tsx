import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { navigationRef } from '../../navigation/navigationRef';
import { OverflowMenu } from '../ui/OverflowMenu';
import { useModerationMenu } from './useModerationMenu';

function Menu() {
  const { menuItems, sheet } = useModerationMenu({
    report: { subjectType: 'message', subjectId: 'message-1' },
    block: { userId: 'provider-1', name: 'Samer' },
  });
  return (
    <>
      <OverflowMenu items={menuItems} />
      {sheet}
    </>
  );
}

async function selectMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name);
}

async function submitReport() {
  await selectMenuItem('Report message');
  fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Advertises a shop ');
  await pressButton('Send report');
}

beforeEach(() => fakeApi.stubRoute('GET /blocks', buildPage([])));

test('sends the subject, the reason and the trimmed note', async () => {
  fakeApi.stubRoute('POST /reports', {});
  renderScreen(Menu);

  await submitReport();

  await screen.findByText('Report sent');
  expect(fakeApi.getCalls('POST /reports').map(({ body }) => body)).toEqual([
    { subjectType: 'message', subjectId: 'message-1', reason: 'spam', note: 'Advertises a shop' },
  ]);
});

test('requires a reason for a report', async () => {
  renderScreen(Menu);

  await selectMenuItem('Report message');
  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('keeps the note when the report fails', async () => {
  fakeApi.stubError('POST /reports', 503, 'service_unavailable');
  renderScreen(Menu);

  await submitReport();

  await screen.findByText(/briefly unavailable/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(/Advertises a shop/);
});

test('blocks only after the confirmation', async () => {
  fakeApi.stubRoute('PUT /blocks/provider-1', {});
  renderScreen(Menu);

  await selectMenuItem('Block');
  await screen.findByText('Pending offers between you end.');
  expect(fakeApi.getCalls('PUT /blocks/provider-1')).toHaveLength(0);
  await pressButton('Block');

  await waitFor(() => expect(fakeApi.getCalls('PUT /blocks/provider-1')).toHaveLength(1));
});

test('unblocks a user who is on a later page of the blocks', async () => {
  fakeApi.stubRoute('GET /blocks', ({ query }) =>
    query.cursor ? buildPage([{ id: 'provider-1' }]) : buildPage([{ id: 'provider-2' }], 'page-2'),
  );
  fakeApi.stubRoute('DELETE /blocks/provider-1', {});
  renderScreen(Menu);

  await selectMenuItem('Unblock');
  await pressButton('Unblock');

  expect(await screen.findByText('User unblocked')).toBeOnTheScreen();
});

test('sends a guest to Sign-in', async () => {
  renderScreen(Menu, { user: null, otherRoutes: ['SignIn'] });

  await selectMenuItem('Report message');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});
