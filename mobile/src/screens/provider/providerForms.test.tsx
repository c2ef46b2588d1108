import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { buildOffer, buildProviderUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { buildBidderRequest, buildProviderAccount } from '../../../test/providerBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { invalidateRequest } from '../../api/queryClient';
import { buildApplicationValues } from '../../forms/providerForm';
import { navigationRef } from '../../navigation/navigationRef';
import { saveApplicationDraft } from '../../stores/applicationDraft';
import { OfferFormScreen } from './OfferFormScreen';
import { ProviderApplicationScreen } from './ProviderApplicationScreen';
import { ProviderProfileEditScreen } from './ProviderProfileEditScreen';

const APPLICANT = buildProviderUser({ providerStatus: null });

/** Puts a screen below `Form`, so that `Form` can go back. */
async function renderPushedForm(Form: ComponentType<never>, params?: object) {
  renderScreen(Form, { params, user: buildProviderUser(), otherRoutes: ['Tabs'] });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'UnderTest', params }] }));
}

describe('the offer form', () => {
  beforeEach(async () => {
    const request = buildBidderRequest({ ownOffer: buildOffer(), allowedActions: ['revise_offer'] });
    fakeApi.stubRoute('GET /requests/request-1', request);
    await renderPushedForm(OfferFormScreen, { requestId: 'request-1' });
    await fillField('Inspection fee', '٣٠');
  });

  test('previews the total of the fee and the estimate', async () => {
    expect(await screen.findByText(/₪130\.00 – 230\.00/)).toBeOnTheScreen();
  });

  test('sends a revision that replaces the pending offer, and goes back', async () => {
    fakeApi.stubRoute('POST /offers', buildOffer({ id: 'offer-2' }));

    await pressButton('Send offer');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs'));
    expect(fakeApi.getCalls('POST /offers')).toMatchObject([
      { body: { inspectionFee: 30, estMax: 200, replacesOfferId: 'offer-1' } },
    ]);
  });

  test('keeps the input when the server rejects the offer', async () => {
    fakeApi.stubError('POST /offers', 409, 'offer_not_pending');

    await pressButton('Send offer');

    expect(await screen.findByText('This offer was changed or withdrawn.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inspection fee')).toHaveDisplayValue('٣٠');
  });

  test('asks before it discards typed input', async () => {
    await pressButton('Back');
    expect(navigationRef.getCurrentRoute()?.name).toBe('UnderTest');

    await pressButton('Leave');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs'));
  });

  test('replaces its button with an explanation when the request is taken', async () => {
    fakeApi.stubRoute(
      'GET /requests/request-1',
      buildBidderRequest({ status: 'accepted', allowedActions: [] }),
    );

    await act(() => invalidateRequest('request-1'));

    expect(await screen.findByText('The customer chose another provider')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send offer' })).toBeNull();
  });
});

describe('the application', () => {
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
      expect(fakeApi.getCalls('POST /media')).toMatchObject([
        { body: { id: 'photo-1', purpose: 'identity' } },
      ]),
    );
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('the profile form', () => {
  beforeEach(async () => {
    fakeApi.stubRoute('GET /me/provider', buildProviderAccount());
    await renderPushedForm(ProviderProfileEditScreen);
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
});
