import type { OfferResponse, ReceivedOffer } from '../api/schema';

export const OFFER_CRITERIA = ['total', 'arrival', 'rating'] as const;
export type OfferCriterion = (typeof OFFER_CRITERIA)[number];

const WIDE_ESTIMATE_RATIO = 3;

/** Negative when the first offer is the better one. */
const COMPARATORS: Record<OfferCriterion, (first: ReceivedOffer, second: ReceivedOffer) => number> = {
  total: (first, second) => first.maxTotal - second.maxTotal,
  arrival: (first, second) => first.arrivalMinutes - second.arrivalMinutes,
  rating: (first, second) =>
    (second.provider.ratingAverage ?? 0) - (first.provider.ratingAverage ?? 0) ||
    second.provider.ratingCount - first.provider.ratingCount,
};

export function sortOffers(offers: ReceivedOffer[], criterion: OfferCriterion): ReceivedOffer[] {
  return [...offers].sort(
    (first, second) => COMPARATORS[criterion](first, second) || COMPARATORS.total(first, second),
  );
}

/** The criteria in which no pending offer beats `offer` and at least one is worse. */
export function getLeadingCriteria(offer: ReceivedOffer, offers: ReceivedOffer[]): OfferCriterion[] {
  const pendingOffers = offers.filter(({ status }) => status === 'pending');
  return OFFER_CRITERIA.filter((criterion) => {
    const differences = pendingOffers.map((other) => COMPARATORS[criterion](offer, other));
    return (
      differences.every((difference) => difference <= 0) && differences.some((difference) => difference < 0)
    );
  });
}

export function isWideEstimate({ estMin, estMax }: Pick<OfferResponse, 'estMin' | 'estMax'>): boolean {
  // Compared in agorot, since three times a decimal amount is inexact.
  return Math.round(estMax * 100) > WIDE_ESTIMATE_RATIO * Math.round(estMin * 100);
}

/** Each provider's latest offer. `offers` is newest first. */
export function selectLatestOffers(offers: ReceivedOffer[]): ReceivedOffer[] {
  return offers.filter((offer) => offers.find(({ providerId }) => providerId === offer.providerId) === offer);
}
