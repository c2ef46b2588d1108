import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, buildOffer, buildProviderUser, CREATED_AT } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { buildPriceChange } from '../../../test/priceBuilders';
import { buildBidderRequest } from '../../../test/providerBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { invalidateRequest } from '../../api/queryClient';
import type { RequestView } from '../../hooks/requests';
import { ProviderRequestScreen } from './ProviderRequestScreen';

const STAGE_ROUTE = 'POST /requests/request-1/stage';
const INSPECTING_JOB = buildJob({
  status: 'inspecting',
  nextStage: 'price_set',
  allowedActions: ['advance_stage'],
});
const REJECTED_JOB = buildJob({
  status: 'price_set',
  nextStage: 'in_progress',
  allowedActions: ['propose_price'],
  priceChanges: [buildPriceChange({ status: 'rejected' })],
});

function renderRequest(request: RequestView) {
  fakeApi.stubRoute('GET /requests/request-1', request);
  renderScreen(() => <ProviderRequestScreen requestId="request-1" />, { user: buildProviderUser() });
}

async function enterPrice(amount: string, reason?: string) {
  await fillField('Repair price, without the fee', amount);
  if (reason) await fillField('Reason for this price', reason);
}

describe('the request of a bidder', () => {
  test.each([
    ['accepted', 'The customer chose another provider'],
    ['cancelled', 'This request was cancelled'],
    ['expired', 'This request has expired'],
  ] as const)('explains a request with status %s', async (status, expectedText) => {
    renderRequest(
      buildBidderRequest({ status, allowedActions: [], ownOffer: buildOffer({ status: 'declined' }) }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send an offer' })).toBeNull();
  });

  test('leads back to the inbox once the request has ended', async () => {
    renderRequest(buildBidderRequest({ status: 'cancelled', allowedActions: [] }));

    expect(await screen.findByRole('button', { name: 'Open the inbox' })).toBeOnTheScreen();
  });

  test('explains a request that becomes 404 while on screen', async () => {
    renderRequest(buildBidderRequest());
    await screen.findByRole('button', { name: 'Send an offer' });

    fakeApi.stubError('GET /requests/request-1', 404, 'not_found');
    await act(() => invalidateRequest('request-1'));

    expect(await screen.findByText('This request is no longer available')).toBeOnTheScreen();
  });

  test('withdraws the offer after a confirmation', async () => {
    fakeApi.stubRoute('POST /offers/offer-1/withdraw', () => {
      const ownOffer = buildOffer({ status: 'withdrawn' });
      fakeApi.stubRoute('GET /requests/request-1', buildBidderRequest({ ownOffer }));
      return ownOffer;
    });
    renderRequest(
      buildBidderRequest({ ownOffer: buildOffer(), allowedActions: ['revise_offer', 'withdraw_offer'] }),
    );

    await pressButton('More options');
    await pressButton('Withdraw offer');
    await pressButton('Yes, withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('the price sheet', () => {
  test.each(['100', '٢٠٠'])('asks no reason for %s, a bound of the estimate', async (amount) => {
    renderRequest(INSPECTING_JOB);
    await pressButton('Set the price');

    await enterPrice(amount);

    expect(await screen.findByText('Within your estimate, so it applies at once.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reason for this price')).toBeNull();
  });

  test.each(['99.99', '200.01'])('requires a reason for %s, outside the estimate', async (amount) => {
    renderRequest(INSPECTING_JOB);
    await pressButton('Set the price');

    await enterPrice(amount);
    await pressButton('Ask for approval');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
    expect(fakeApi.getCalls(STAGE_ROUTE)).toEqual([]);
  });

  test('does not send a reason that was typed for an earlier amount', async () => {
    renderRequest(INSPECTING_JOB);
    await pressButton('Set the price');
    await enterPrice('350', 'Corroded pipe');

    await enterPrice('150');
    await pressButton('Set price');

    await waitFor(() => expect(fakeApi.getCalls(STAGE_ROUTE)).toHaveLength(1));
    expect(fakeApi.getCalls(STAGE_ROUTE)[0]?.body).toEqual({ status: 'price_set', price: 150, reason: '' });
  });

  test('sends an edited proposal under a new id after a network error', async () => {
    renderRequest(REJECTED_JOB);
    await pressButton('Propose a new price');
    await enterPrice('300', 'Cheaper pipe');
    await pressButton('Ask for approval');
    await screen.findByText(/No connection/);

    await enterPrice('280');
    await pressButton('Ask for approval');

    const calls = fakeApi.getCalls('POST /requests/request-1/price-changes');
    expect(new Set(calls.map(({ body }) => (body as { id: string }).id)).size).toBe(2);
  });

  test('retries a proposal with the same id and input after a network error', async () => {
    const route = 'POST /requests/request-1/price-changes';
    renderRequest(REJECTED_JOB);
    await pressButton('Propose a new price');
    await enterPrice('300', 'Cheaper pipe');
    await pressButton('Ask for approval');
    await screen.findByText(/No connection/);

    await pressButton('Ask for approval');

    await waitFor(() => expect(fakeApi.getCalls(route)).toHaveLength(2));
    const [firstCall, secondCall] = fakeApi.getCalls(route);
    expect(firstCall?.body).toEqual({ id: expect.any(String), amount: 300, reason: 'Cheaper pipe' });
    expect(secondCall?.body).toEqual(firstCall?.body);
  });
});

describe('the job', () => {
  test('disables the stage button while a price is pending', async () => {
    renderRequest({
      ...REJECTED_JOB,
      pendingPrice: 350,
      priceChanges: [buildPriceChange()],
    });

    expect(await screen.findByRole('button', { name: 'Start work' })).toBeDisabled();
  });

  test('replaces the stage button with a new proposal when the first price is rejected', async () => {
    renderRequest(REJECTED_JOB);

    expect(await screen.findByRole('button', { name: 'Propose a new price' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start work' })).toBeNull();
  });

  test('says that the agreed price stays when a later one is rejected', async () => {
    renderRequest({ ...REJECTED_JOB, finalPrice: 150, totalPrice: 200 });

    expect(await screen.findByText(/The agreed price of .*150\.00.* stays/)).toBeOnTheScreen();
  });

  test('shows an error and keeps the stage when the call gets no response', async () => {
    renderRequest(buildJob({ nextStage: 'on_the_way', allowedActions: ['advance_stage'] }));

    await pressButton("I'm on my way");

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "I'm on my way" })).toBeOnTheScreen();
  });

  test('requires a reason for a delay', async () => {
    renderRequest(buildJob({ expectedArrivalAt: CREATED_AT, allowedActions: ['announce_delay'] }));

    await pressButton("I'll be late");
    await pressButton('Tell the customer');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('counts an edited delay from the arrival time that was first shown', async () => {
    const job = buildJob({ expectedArrivalAt: CREATED_AT, allowedActions: ['announce_delay'] });
    renderRequest(job);
    await pressButton("I'll be late");
    fireEvent.press(screen.getByRole('radio', { name: 'Checkpoint' }));
    await pressButton('Tell the customer');
    fakeApi.stubRoute('GET /requests/request-1', { ...job, expectedArrivalAt: '2030-01-01T10:00:00Z' });
    await act(() => invalidateRequest('request-1'));

    fireEvent.press(screen.getByRole('radio', { name: '15 min' }));
    await pressButton('Tell the customer');

    expect(fakeApi.getCalls('POST /requests/request-1/delay')).toMatchObject([
      { body: { minutes: 30, previousArrivalAt: CREATED_AT } },
      { body: { minutes: 15, previousArrivalAt: CREATED_AT } },
    ]);
  });

  test('explains the masking of a review reply', async () => {
    const review = {
      id: 'review-1',
      requestId: 'request-1',
      providerId: 'provider-1',
      stars: 4,
      comment: null,
      reply: null,
      isHidden: false,
      createdAt: CREATED_AT,
    };
    fakeApi.stubRoute('PUT /reviews/review-1/reply', { ...review, reply: 'Call •••' });
    renderRequest(buildJob({ status: 'closed', review, allowedActions: ['reply_to_review'] }));
    await pressButton('Reply to the review');

    await fillField('Your reply', 'Call 0599123456');
    await pressButton('Post reply');

    expect(await screen.findByText('We hid contact details in your text')).toBeOnTheScreen();
  });
});
