import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildJob, buildReceivedOffer, buildRequest, CREATED_AT } from '../../../test/builders';
import { buildThread } from '../../../test/chatBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { buildPriceChange } from '../../../test/priceBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { ParticipantRequest, ReceivedOffer } from '../../api/schema';
import { CustomerRequestScreen } from './CustomerRequestScreen';

function renderRequest(request: ParticipantRequest, offers: ReceivedOffer[] = []): void {
  fakeApi.stubRoute('GET /requests/request-1', request);
  fakeApi.stubRoute('GET /requests/request-1/offers', buildPage(offers));
  renderScreen(() => <CustomerRequestScreen requestId="request-1" />);
}

test('says how many providers were notified', async () => {
  renderRequest(buildRequest({ notifiedCount: 3 }));

  expect(await screen.findByText('Sent to 3 providers')).toBeOnTheScreen();
});

test("offers the city's providers when nobody was notified", async () => {
  renderRequest(buildRequest({ notifiedCount: 0 }));

  expect(await screen.findByRole('button', { name: "Browse the city's providers" })).toBeOnTheScreen();
});

test.each([
  [null, 'Waiting for a reply'],
  [CREATED_AT, 'Find another provider'],
])('a direct request with declinedAt=%s is titled "%s"', async (declinedAt, expectedTitle) => {
  renderRequest(buildRequest({ mode: 'direct', targetProviderId: 'provider-1', declinedAt }));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('cancels an open request that has offers without asking for a reason', async () => {
  renderRequest(buildRequest({ offerCount: 1 }), [buildReceivedOffer()]);
  fakeApi.stubRoute(
    'POST /requests/request-1/cancel',
    buildRequest({ status: 'cancelled', cancelledBy: 'customer' }),
  );

  await pressButton('Cancel');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('You cancelled this request')).toBeOnTheScreen();
});

test('explains a withdrawn offer in place', async () => {
  renderRequest(buildRequest(), [buildReceivedOffer({ status: 'withdrawn' })]);

  expect(await screen.findByText(/Offer withdrawn by .*Samer Odeh/)).toBeOnTheScreen();
});

test('warns about a wide estimate', async () => {
  renderRequest(buildRequest({ offerCount: 1 }), [buildReceivedOffer({ estMin: 50, estMax: 400 })]);

  expect(await screen.findByText(/This estimate is very wide/)).toBeOnTheScreen();
});

test('shows an error when an acceptance has no connection', async () => {
  renderRequest(buildRequest({ offerCount: 1, allowedActions: ['accept_offer'] }), [buildReceivedOffer()]);

  await pressButton('Accept');
  await pressButton('Accept offer');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

test("dials the provider's local number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderRequest(buildJob());

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:0599123456');
});

test('lists the chats of providers who did not get the job', async () => {
  const otherThread = buildThread({ providerId: 'provider-2', counterpartName: 'Mahmoud Nasser' });
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([buildThread(), otherThread]));

  renderRequest(buildJob());

  const earlierChats = within(await screen.findByTestId('earlier-chats'));
  expect(earlierChats.getByText('Mahmoud Nasser')).toBeOnTheScreen();
  expect(earlierChats.queryByText('Samer Odeh')).toBeNull();
});

test('approves the price change that is on screen', async () => {
  renderRequest(
    buildJob({
      status: 'price_set',
      pendingPrice: 350,
      priceChanges: [buildPriceChange()],
      allowedActions: ['decide_price'],
    }),
  );
  fakeApi.stubRoute(
    'POST /price-changes/change-1/approve',
    buildJob({ status: 'price_set', finalPrice: 350, totalPrice: 400 }),
  );

  await pressButton('Approve');

  expect(await screen.findByText('Total, paid to the provider directly')).toBeOnTheScreen();
});

test.each<[string, Partial<ParticipantRequest>]>([
  ['a rejected price', { priceChanges: [buildPriceChange({ status: 'rejected' })] }],
  ['a suspended provider', { isProviderSuspended: true }],
])('the notice of %s opens the cancellation sheet', async (_name, overrides) => {
  renderRequest(buildJob({ status: 'price_set', ...overrides }));

  await pressButton('Cancel request');

  expect(await screen.findByText('Cancel this request?')).toBeOnTheScreen();
});

test('shows the fee that a cancelled job owes', async () => {
  renderRequest(buildJob({ status: 'cancelled', cancelledBy: 'customer', isInspectionFeeOwed: true }));

  expect(await screen.findByText('Inspection fee owed')).toBeOnTheScreen();
});

test('says that a reviewer cancelled the request', async () => {
  renderRequest(buildRequest({ status: 'cancelled', cancelledBy: 'reviewer', allowedActions: [] }));

  expect(await screen.findByText('Our reviewers cancelled this request')).toBeOnTheScreen();
});

test('a rating needs stars', async () => {
  renderRequest(buildJob({ status: 'closed', allowedActions: ['review'] }));

  await pressButton('Rate the provider');
  await pressButton('Send rating');

  expect(await screen.findByText('Choose a number of stars.')).toBeOnTheScreen();
});

test('a repost that is retried keeps its id', async () => {
  renderRequest(buildRequest({ status: 'expired', allowedActions: ['repost'] }));
  await pressButton('Post again');
  await screen.findByText(/No connection/);

  await pressButton('Post again');

  await waitFor(() => expect(fakeApi.getCalls('POST /requests')).toHaveLength(2));
  const [firstCall, secondCall] = fakeApi.getCalls('POST /requests');
  expect(secondCall.body.id).toBe(firstCall.body.id);
});

test.each(['Report profile', 'Block'])("offers %s for the job's provider", async (name) => {
  renderRequest(buildJob());

  await pressButton('More options');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
