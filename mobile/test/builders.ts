import type {
  OfferResponse,
  ParticipantRequest,
  ProviderSummary,
  ReceivedOffer,
  RequestSummary,
  UserResponse,
} from '../src/api/schema';

export const CREATED_AT = '2027-01-10T10:00:00Z';

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'customer-1',
    role: 'customer',
    displayName: 'Layla Khalil',
    email: 'layla@example.com',
    phone: '+970569123456',
    cityId: 'nablus',
    areaId: 'nablus-rafidia',
    locale: 'en',
    isOnboarded: true,
    isSuspended: false,
    suspensionReason: null,
    canChangeRole: false,
    providerStatus: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildProviderUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return buildUser({
    id: 'provider-1',
    role: 'provider',
    displayName: 'Samer Odeh',
    providerStatus: 'approved',
    ...overrides,
  });
}

export function buildProviderSummary(overrides: Partial<ProviderSummary> = {}): ProviderSummary {
  return {
    id: 'provider-1',
    displayName: 'Samer Odeh',
    kind: 'craftsperson',
    available: true,
    ratingAverage: 4.9,
    ratingCount: 64,
    jobsDone: 71,
    withinEstimatePercent: 96,
    onTimePercent: 92,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<OfferResponse> = {}): OfferResponse {
  return {
    id: 'offer-1',
    requestId: 'request-1',
    providerId: 'provider-1',
    inspectionFee: 50,
    estMin: 100,
    estMax: 200,
    maxTotal: 250,
    arrivalMinutes: 45,
    note: null,
    status: 'pending',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReceivedOffer(
  overrides: Partial<OfferResponse> = {},
  provider: Partial<ProviderSummary> = {},
): ReceivedOffer {
  const offer = buildOffer(overrides);
  return { ...offer, provider: buildProviderSummary({ id: offer.providerId, ...provider }) };
}

export const REQUEST_BASE = {
  id: 'request-1',
  field: 'plumbing',
  description: 'Water is leaking under the sink',
  areaId: 'nablus-rafidia',
  mode: 'open',
  status: 'open',
  createdAt: CREATED_AT,
} as const;

/** What the participant's and the bidder's views share. */
export function buildRequestDetailBase() {
  return {
    ...REQUEST_BASE,
    customerId: 'customer-1',
    cityId: 'nablus',
    photos: [],
    preferredAt: null,
    expiresAt: '2027-01-13T10:00:00Z',
    declinedAt: null,
    isHidden: false,
  };
}

export function buildRequestSummary(overrides: Partial<RequestSummary> = {}): RequestSummary {
  return {
    ...REQUEST_BASE,
    counterpartName: null,
    offerCount: 0,
    totalPrice: null,
    hasPendingPrice: false,
    isRated: false,
    expectedArrivalAt: null,
    ...overrides,
  };
}

export function buildRequest(overrides: Partial<ParticipantRequest> = {}): ParticipantRequest {
  return {
    ...buildRequestDetailBase(),
    view: 'participant',
    allowedActions: ['cancel'],
    addressText: 'Near the hospital',
    lat: null,
    lng: null,
    customer: { displayName: 'Layla Khalil', phone: '+970569123456' },
    targetProviderId: null,
    targetProviderName: null,
    declineReason: null,
    notifiedCount: 3,
    offerCount: 0,
    provider: null,
    isProviderSuspended: false,
    acceptedOfferId: null,
    acceptedOffer: null,
    nextStage: null,
    expectedArrivalAt: null,
    delayReason: null,
    finalPrice: null,
    totalPrice: null,
    pendingPrice: null,
    pendingPriceChangeId: null,
    priceChanges: [],
    timeline: [{ status: 'open', occurredAt: CREATED_AT }],
    reopenReason: null,
    cancelledBy: null,
    cancelReason: null,
    isInspectionFeeOwed: false,
    review: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A request whose offer is accepted. */
export function buildJob(overrides: Partial<ParticipantRequest> = {}): ParticipantRequest {
  const status = overrides.status ?? 'accepted';
  return buildRequest({
    status,
    provider: { ...buildProviderSummary(), phone: '+970599123456' },
    acceptedOfferId: 'offer-1',
    acceptedOffer: buildOffer({ status: 'accepted' }),
    timeline: [{ status, occurredAt: CREATED_AT }],
    ...overrides,
  });
}
