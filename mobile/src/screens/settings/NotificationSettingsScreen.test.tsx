import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NOTIFICATION_SETTINGS } from '../../../test/chatBuilders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { en } from '../../i18n/en';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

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
