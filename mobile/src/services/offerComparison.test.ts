import { buildReceivedOffer } from '../../test/builders';
import { getLeadingCriteria, isWideEstimate, selectLatestOffers, sortOffers } from './offerComparison';

const cheapest = buildReceivedOffer(
  { id: 'cheapest', maxTotal: 180, arrivalMinutes: 120 },
  { ratingAverage: null, ratingCount: 0 },
);
const fastest = buildReceivedOffer(
  { id: 'fastest', maxTotal: 280, arrivalMinutes: 20 },
  { ratingAverage: 4.5 },
);
const bestRated = buildReceivedOffer(
  { id: 'bestRated', maxTotal: 250, arrivalMinutes: 45 },
  { ratingAverage: 4.9 },
);
const offers = [fastest, bestRated, cheapest];

test.each([
  ['total', [cheapest, bestRated, fastest]],
  ['arrival', [fastest, bestRated, cheapest]],
  ['rating', [bestRated, fastest, cheapest]],
])('sortOffers orders by %s', (criterion, expected) => {
  expect(sortOffers(offers, criterion)).toEqual(expected);
});

test('each offer leads in the criterion that it wins', () => {
  expect(offers.map((offer) => getLeadingCriteria(offer, offers))).toEqual([
    ['arrival'],
    ['rating'],
    ['total'],
  ]);
});

test('a single offer leads in nothing', () => {
  expect(getLeadingCriteria(cheapest, [cheapest])).toEqual([]);
});

test('a withdrawn offer does not take the lead', () => {
  expect(getLeadingCriteria(bestRated, [{ ...cheapest, status: 'withdrawn' }, bestRated, fastest])).toContain(
    'total',
  );
});

test.each([
  [100, 300, false],
  [100, 300.01, true],
  [33.3, 99.9, false],
])('an estimate of %d to %d has isWideEstimate=%s', (estMin, estMax, expected) => {
  expect(isWideEstimate({ estMin, estMax })).toBe(expected);
});

test('selectLatestOffers drops the offer that a revision replaced', () => {
  const revised = buildReceivedOffer({ id: 'revised' });

  expect(selectLatestOffers([revised, buildReceivedOffer({ status: 'withdrawn' })])).toEqual([revised]);
});
