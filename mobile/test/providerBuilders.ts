import type { BidderRequest, InboxItem, ProviderAccount } from '../src/api/schema';
import { buildPublicProfile } from './browseBuilders';
import { buildRequestDetailBase, CREATED_AT, REQUEST_BASE } from './builders';

export function buildProviderAccount(overrides: Partial<ProviderAccount> = {}): ProviderAccount {
  return {
    ...buildPublicProfile({ bio: 'Leaks and heaters' }),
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
    ...buildRequestDetailBase(),
    view: 'bidder',
    customerFirstName: 'Layla',
    allowedActions: ['send_offer', 'hide_request'],
    ownOffer: null,
    hasThread: false,
    ...overrides,
  };
}
