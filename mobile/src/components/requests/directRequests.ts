import type { ParticipantRequest } from '../../api/schema';

/** True if a direct request can get no offer: its provider has declined it or is suspended. */
export function needsAnotherProvider({ declinedAt, isProviderSuspended }: ParticipantRequest): boolean {
  return declinedAt !== null || isProviderSuspended;
}
