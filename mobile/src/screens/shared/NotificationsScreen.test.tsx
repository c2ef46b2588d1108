import { screen, waitFor } from '@testing-library/react-native';

import { buildNotification, THREAD_KEY } from '../../../test/chatBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { NotificationResponse } from '../../api/schema';
import { en } from '../../i18n/en';
import { navigationRef } from '../../navigation/navigationRef';
import { NotificationsScreen } from './NotificationsScreen';

function renderList(...notifications: NotificationResponse[]) {
  fakeApi.stubRoute('GET /notifications', buildPage(notifications));
  fakeApi.stubRoute('GET /notifications/unread-count', { unreadCount: notifications.length });
  fakeApi.stubRoute('POST /notifications/read', { unreadCount: 0 });
  fakeApi.stubRoute('POST /notifications/notification-1/read', { unreadCount: 0 });
  renderScreen(NotificationsScreen, { otherRoutes: ['Request', 'Chat', 'Tabs'] });
}

test('an empty list says what will appear', async () => {
  renderList();

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test.each<[Partial<NotificationResponse>, string, object]>([
  [{ type: 'offer_received' }, 'Request', { requestId: 'request-1' }],
  [{ type: 'message_received' }, 'Chat', THREAD_KEY],
  [{ type: 'application_approved', category: null, requestId: null }, 'Tabs', { screen: 'Inbox' }],
])('a tap on %j opens %s', async (overrides, name, params) => {
  const notification = buildNotification(overrides);
  renderList(notification);

  await pressButton(new RegExp(en.notifications.types[notification.type]));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test('a tap marks the notification as read', async () => {
  renderList(buildNotification());

  await pressButton(/New offer/);

  await waitFor(() => expect(fakeApi.getCalls('POST /notifications/notification-1/read')).toHaveLength(1));
});

test('Mark all as read removes the unread marks', async () => {
  renderList(buildNotification());
  await screen.findByLabelText('Unread');

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});
