import CircleOff from 'lucide-react-native/icons/circle-off';
import { useTranslation } from 'react-i18next';

import type { BidderRequest } from '../../api/schema';
import { Notice } from '../ui/Notice';

type EndReason = 'taken' | 'cancelled' | 'expired' | 'declined' | 'unavailable';

/** Why the provider cannot send an offer, or null while they can. */
export function getBiddingEndReason({ status, declinedAt, allowedActions }: BidderRequest): EndReason | null {
  if (allowedActions.includes('send_offer') || allowedActions.includes('revise_offer')) return null;
  if (status === 'cancelled' || status === 'expired') return status;
  if (status !== 'open') return 'taken';
  return declinedAt ? 'declined' : 'unavailable';
}

export function BiddingEndedNotice({ reason }: { reason: EndReason }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={CircleOff}
      title={t(`provider.request.ended.${reason}.title`)}
      message={t(`provider.request.ended.${reason}.text`)}
    />
  );
}
