import { screen } from '@testing-library/react-native';

import { buildThread, THREAD_KEY } from '../../../test/chatBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { ChatButton } from './ChatButton';

test('shows the unread count', async () => {
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([buildThread({ unreadCount: 3 })]));

  renderScreen(() => <ChatButton {...THREAD_KEY} />);

  expect(await screen.findByRole('button', { name: /^Chat \(\D?3\D?\)$/ })).toBeOnTheScreen();
});
