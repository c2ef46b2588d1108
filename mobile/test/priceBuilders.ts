import type { PriceChangeResponse } from '../src/api/schema';
import { CREATED_AT } from './builders';

export function buildPriceChange(overrides: Partial<PriceChangeResponse> = {}): PriceChangeResponse {
  return {
    id: 'change-1',
    amount: 350,
    totalPrice: 400,
    reason: 'Corroded pipe',
    status: 'pending',
    createdAt: CREATED_AT,
    decidedAt: null,
    ...overrides,
  };
}
