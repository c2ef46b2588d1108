import { isNotFoundError } from '../../api/errors';
import { RequestFallbackScreen } from '../../components/offers/RequestFallbackScreen';
import { useRequest } from '../../hooks/requests';
import { BidderRequestScreen } from './BidderRequestScreen';
import { ProviderJobScreen } from './ProviderJobScreen';

export function ProviderRequestScreen({ requestId }: { requestId: string }) {
  const query = useRequest(requestId);
  const request = query.data;
  if (!request || isNotFoundError(query.error)) return <RequestFallbackScreen query={query} />;
  return request.view === 'participant' ? (
    <ProviderJobScreen request={request} />
  ) : (
    <BidderRequestScreen request={request} />
  );
}
