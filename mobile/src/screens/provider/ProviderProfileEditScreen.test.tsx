import { screen } from '@testing-library/react-native';

import { buildProviderUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { buildProviderAccount } from '../../../test/providerBuilders';
import { renderPushedScreen } from '../../../test/renderPushedScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { ProviderProfileEditScreen } from './ProviderProfileEditScreen';

beforeEach(async () => {
  fakeApi.stubRoute('GET /me/provider', buildProviderAccount());
  await renderPushedScreen(ProviderProfileEditScreen, { user: buildProviderUser() });
  await fillField('Bio (optional)', 'Call 0599123456');
});

test('shows the stored bio and explains its masking', async () => {
  fakeApi.stubRoute('PATCH /me/provider', buildProviderAccount({ bio: 'Call •••' }));

  await pressButton('Save');

  expect(await screen.findByText('We hid contact details in your text')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Call •••')).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  await pressButton('Save');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio (optional)')).toHaveDisplayValue('Call 0599123456');
});
