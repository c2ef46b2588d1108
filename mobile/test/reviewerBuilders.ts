import { buildProviderSummary, CREATED_AT } from './builders';
import type { ProviderAccount, QueuedReport } from '../src/api/schema';

export function buildApplication(overrides: Partial<ProviderAccount> = {}): ProviderAccount {
  return {
    ...buildProviderSummary({ ratingAverage: null, ratingCount: 0, jobsDone: 0 }),
    bio: 'Plumber for six years',
    fields: ['plumbing'],
    cityId: 'nablus',
    areaIds: ['nablus-rafidia'],
    portfolio: [],
    approvedAt: null,
    phone: '+970599123456',
    status: 'pending',
    rejectReason: null,
    suspensionReason: null,
    identityPhoto: '/media/identity-1',
    submittedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildQueuedReport(overrides: Partial<QueuedReport> = {}): QueuedReport {
  return {
    id: 'report-1',
    subjectType: 'review',
    subjectId: 'review-1',
    reason: 'abuse',
    note: null,
    status: 'open',
    createdAt: CREATED_AT,
    reportedUser: { id: 'customer-1', displayName: 'Layla Khalil', role: 'customer', isSuspended: false },
    content: { text: 'A liar and a thief', photos: [], stars: 1, reply: null },
    ...overrides,
  };
}
