import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProviderUser, buildUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderPushedScreen } from '../../../test/renderPushedScreen';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { buildApplicationValues } from '../../forms/providerForm';
import { saveApplicationDraft, useApplicationDraftStore } from '../../stores/applicationDraft';
import { EditAccountScreen } from './EditAccountScreen';

const APPLICANT = buildProviderUser({ providerStatus: 'pending', canChangeRole: true });

test("locks an approved provider's name", async () => {
  renderScreen(EditAccountScreen, { user: buildProviderUser() });

  expect(await screen.findByLabelText('Name')).toHaveProp('readOnly', true);
});

test('warns an applicant that a change of role deletes the application', async () => {
  renderScreen(EditAccountScreen, { user: APPLICANT });

  fireEvent.press(await screen.findByRole('radio', { name: /I need a repair/ }));

  expect(screen.getByText(/deletes your application/)).toBeOnTheScreen();
});

test("saves a reviewer's name without a phone", async () => {
  renderScreen(EditAccountScreen, { user: buildUser({ role: 'reviewer', phone: null }) });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Nour');

  await pressButton('Save');

  expect(fakeApi.getCalls('PATCH /me').map(({ body }) => body)).toEqual([{ displayName: 'Nour' }]);
});

test('shows a rejected phone number beside its field', async () => {
  fakeApi.stubError('PATCH /me', 422, 'validation_failed', { phone: 'invalid' });
  renderScreen(EditAccountScreen);

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0502345678');
  await pressButton('Save');

  expect(await screen.findByText(/starts with 059 or 056/)).toBeOnTheScreen();
});

test('discards the application draft when an applicant becomes a customer', async () => {
  fakeApi.stubRoute('PATCH /me', buildUser({ id: APPLICANT.id }));
  saveApplicationDraft({
    userId: APPLICANT.id,
    completedStepCount: 1,
    values: buildApplicationValues(APPLICANT),
  });
  await renderPushedScreen(EditAccountScreen, { user: APPLICANT });
  fireEvent.press(await screen.findByRole('radio', { name: /I need a repair/ }));

  await pressButton('Save');

  await waitFor(() => expect(useApplicationDraftStore.getState().draft).toBeNull());
});

test('asks before it discards a change of role', async () => {
  await renderPushedScreen(EditAccountScreen, { user: APPLICANT });
  fireEvent.press(await screen.findByRole('radio', { name: /I need a repair/ }));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});
