import type { BidderRequest, InboxItem, ProviderAccount } from '../src/api/schema';
import { buildProviderSummary, CREATED_AT, REQUEST_BASE } from './builders';

export function buildProviderAccount(overrides: Partial<ProviderAccount> = {}): ProviderAccount {
  return {
    ...buildProviderSummary(),
    bio: 'Leaks and heaters',
    fields: ['plumbing'],
    cityId: 'nablus',
    areaIds: ['nablus-rafidia'],
    portfolio: [],
    approvedAt: CREATED_AT,
    phone: '+970599123456',
    status: 'approved',
    rejectReason: null,
    suspensionReason: null,
    identityPhoto: '/media/identity-1',
    submittedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    ...REQUEST_BASE,
    customerFirstName: 'Layla',
    photoCount: 0,
    preferredAt: null,
    offerStatus: null,
    ...overrides,
  };
}

export function buildBidderRequest(overrides: Partial<BidderRequest> = {}): BidderRequest {
  return {
    ...REQUEST_BASE,
    view: 'bidder',
    customerId: 'customer-1',
    customerFirstName: 'Layla',
    cityId: 'nablus',
    photos: [],
    preferredAt: null,
    expiresAt: '2027-01-13T10:00:00Z',
    declinedAt: null,
    isHidden: false,
    allowedActions: ['send_offer', 'hide_request'],
    ownOffer: null,
    hasThread: false,
    ...overrides,
  };
}
