import type { ProviderProfile } from '../src/api/schema';
import { buildProviderSummary, CREATED_AT } from './builders';

export function buildPublicProfile(overrides: Partial<ProviderProfile> = {}): ProviderProfile {
  return {
    ...buildProviderSummary(),
    bio: 'Pipes and taps',
    fields: ['plumbing'],
    cityId: 'nablus',
    areaIds: ['nablus-rafidia'],
    portfolio: [],
    approvedAt: CREATED_AT,
    ...overrides,
  };
}
