import { useTranslation } from 'react-i18next';

import type { OfferStatus, RequestStatus } from '../../api/schema';
import { Tag, type Tone } from '../ui/Tag';

interface OfferOutcomeTagProps {
  offerStatus: OfferStatus;
  requestStatus: RequestStatus;
}

const TONES: Record<OfferStatus, Tone> = {
  pending: 'accent',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
};

/** The server also declines an offer when its request ends, so the request's status gives the cause. */
function getOutcome({ offerStatus, requestStatus }: OfferOutcomeTagProps) {
  if (offerStatus !== 'declined' || requestStatus === 'open') return offerStatus;
  return requestStatus === 'cancelled' || requestStatus === 'expired' ? requestStatus : 'taken';
}

/** The state of an offer, for the provider who sent it. */
export function OfferOutcomeTag(props: OfferOutcomeTagProps) {
  const { t } = useTranslation();
  return <Tag tone={TONES[props.offerStatus]} label={t(`provider.offers.outcome.${getOutcome(props)}`)} />;
}
