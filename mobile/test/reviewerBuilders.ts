import type { ProviderAccount, QueuedReport } from '../src/api/schema';
import { CREATED_AT } from './builders';
import { buildProviderAccount } from './providerBuilders';

export function buildApplication(overrides: Partial<ProviderAccount> = {}): ProviderAccount {
  return buildProviderAccount({
    ratingAverage: null,
    ratingCount: 0,
    jobsDone: 0,
    approvedAt: null,
    status: 'pending',
    ...overrides,
  });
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
