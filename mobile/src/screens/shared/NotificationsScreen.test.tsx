import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotification, NOTIFICATION_SETTINGS, THREAD_KEY } from '../../../test/chatBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import type { NotificationResponse } from '../../api/schema';
import { en } from '../../i18n/en';
import { navigationRef } from '../../navigation/navigationRef';
import { NotificationSettingsScreen } from '../settings/NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

function openList(...notifications: NotificationResponse[]) {
  fakeApi.stubRoute('GET /notifications', buildPage(notifications));
  fakeApi.stubRoute('GET /notifications/unread-count', { unreadCount: notifications.length });
  fakeApi.stubRoute('POST /notifications/read', { unreadCount: 0 });
  fakeApi.stubRoute('POST /notifications/notification-1/read', { unreadCount: 0 });
  renderScreen(NotificationsScreen, { otherRoutes: ['Request', 'Chat', 'Tabs'] });
}

test('an empty list says what will appear', async () => {
  openList();

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test.each<[Partial<NotificationResponse>, string, object]>([
  [{ type: 'offer_received' }, 'Request', { requestId: 'request-1' }],
  [{ type: 'message_received' }, 'Chat', THREAD_KEY],
  [{ type: 'application_approved', category: null, requestId: null }, 'Tabs', { screen: 'Inbox' }],
])('a tap on %j opens %s and reads it', async (overrides, name, params) => {
  const notification = buildNotification(overrides);
  openList(notification);

  fireEvent.press(await screen.findByText(en.notifications.types[notification.type]));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  await waitFor(() => expect(fakeApi.getCalls('POST /notifications/notification-1/read')).toHaveLength(1));
});

test('Mark all as read removes the unread marks', async () => {
  openList(buildNotification());
  await screen.findByLabelText('Unread');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

describe('settings', () => {
  beforeEach(async () => {
    fakeApi.stubRoute('GET /me/notification-settings', NOTIFICATION_SETTINGS);
    renderScreen(NotificationSettingsScreen);
    await screen.findByLabelText('Messages');
  });

  test('a switch saves only its own setting', async () => {
    fakeApi.stubRoute('PATCH /me/notification-settings', { ...NOTIFICATION_SETTINGS, email: false });

    fireEvent(screen.getByLabelText('Email'), 'valueChange', false);

    await waitFor(() => expect(fakeApi.getCalls('PATCH /me/notification-settings')).toHaveLength(1));
    expect(fakeApi.getCalls('PATCH /me/notification-settings')[0]?.body).toEqual({ email: false });
  });

  test('a switch that could not be saved returns to its value, with the cause', async () => {
    fireEvent(screen.getByLabelText('Messages'), 'valueChange', false);

    expect(await screen.findByText(en.errors.network_error)).toBeOnTheScreen();
    await waitFor(() => expect(screen.UNSAFE_getByProps({ title: 'Messages' }).props.isOn).toBe(true));
  });
});
