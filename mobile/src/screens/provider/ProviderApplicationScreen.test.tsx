import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProviderUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { buildApplicationValues } from '../../forms/providerForm';
import { saveApplicationDraft } from '../../stores/applicationDraft';
import { ProviderApplicationScreen } from './ProviderApplicationScreen';

const APPLICANT = buildProviderUser({ providerStatus: null });

function renderDraft(completedStepCount: number, values = {}, userId = APPLICANT.id) {
  saveApplicationDraft({
    userId,
    completedStepCount,
    values: { ...buildApplicationValues(APPLICANT), ...values },
  });
  renderScreen(ProviderApplicationScreen, { user: APPLICANT });
}

test('stays on a step until it is valid', async () => {
  renderDraft(1);

  await pressButton('Continue');

  expect(await screen.findByText('Choose at least one field.')).toBeOnTheScreen();
});

test('ignores the draft of another user', async () => {
  renderDraft(0, { displayName: 'Rami Hamdan' }, 'provider-2');

  expect(await screen.findByLabelText('Name that customers see')).toHaveDisplayValue('Samer Odeh');
});

test('selects every area of the city at once', async () => {
  renderDraft(2);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'All areas' }));

  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Ras al-Ain' })).toBeChecked());
});

test('opens the first invalid step on submission', async () => {
  renderDraft(5, { fields: ['plumbing'] });

  await pressButton('Submit application');

  expect(await screen.findByText('Verify your identity')).toBeOnTheScreen();
});

test('uploads the ID photo again when the server no longer has it', async () => {
  fakeApi.stubError('PUT /me/provider', 422, 'validation_failed', { identityPhoto: 'unknown path' });
  fakeApi.stubRoute('POST /media', { path: '/media/photo-1' });
  renderDraft(5, {
    fields: ['plumbing'],
    identityPhoto: [{ id: 'photo-1', uri: 'file:///id.jpg', path: '/media/photo-1' }],
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Submit application' }));

  await waitFor(() =>
    expect(fakeApi.getCalls('POST /media')).toMatchObject([{ body: { id: 'photo-1', purpose: 'identity' } }]),
  );
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
