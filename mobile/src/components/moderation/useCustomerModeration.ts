import type { RequestView } from '../../hooks/requests';
import { useModerationMenu } from './useModerationMenu';

/** A provider's report and block items. A null `customerName` is a deleted account, which cannot be blocked. */
export function useCustomerModeration(request: RequestView, customerName: string | null) {
  return useModerationMenu({
    report: { subjectType: 'request', subjectId: request.id },
    block: customerName === null ? undefined : { userId: request.customerId, name: customerName },
  });
}
