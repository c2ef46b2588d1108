import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOffer, buildProviderUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { buildBidderRequest } from '../../../test/providerBuilders';
import { renderPushedScreen } from '../../../test/renderPushedScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { invalidateRequest } from '../../api/queryClient';
import { navigationRef } from '../../navigation/navigationRef';
import { OfferFormScreen } from './OfferFormScreen';

beforeEach(async () => {
  const request = buildBidderRequest({ ownOffer: buildOffer(), allowedActions: ['revise_offer'] });
  fakeApi.stubRoute('GET /requests/request-1', request);
  await renderPushedScreen(OfferFormScreen, {
    user: buildProviderUser(),
    params: { requestId: 'request-1' },
  });
  await fillField('Inspection fee', '٣٠');
});

test('previews the total of the fee and the estimate', async () => {
  expect(await screen.findByText(/₪130\.00 – 230\.00/)).toBeOnTheScreen();
});

test('sends a revision that replaces the pending offer', async () => {
  fakeApi.stubRoute('POST /offers', buildOffer({ id: 'offer-2' }));

  await pressButton('Send offer');

  await screen.findByText('Your offer was sent');
  expect(fakeApi.getCalls('POST /offers')).toMatchObject([
    { body: { inspectionFee: 30, estMax: 200, replacesOfferId: 'offer-1' } },
  ]);
});

test('goes back once the offer is sent', async () => {
  fakeApi.stubRoute('POST /offers', buildOffer({ id: 'offer-2' }));

  await pressButton('Send offer');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs'));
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
