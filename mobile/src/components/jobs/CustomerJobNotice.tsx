import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { ArrivalCard } from '../requests/ArrivalCard';
import { DetailRow } from '../ui/DetailRow';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';
import { CancelRequestButton } from './CancelRequestButton';
import { PriceDecisionCard } from './PriceDecisionCard';

const CANCELLATION_TITLES = {
  customer: 'requests.ended.cancelledByYou',
  provider: 'requests.ended.cancelledByProvider',
  reviewer: 'requests.ended.cancelledByReviewer',
} as const;

function CancellationNotice({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { cancelledBy, cancelReason, acceptedOffer, isInspectionFeeOwed } = request;
  return (
    <Notice icon={CircleX} title={t(CANCELLATION_TITLES[cancelledBy ?? 'reviewer'])}>
      <Quote text={cancelReason} />
      {acceptedOffer && isInspectionFeeOwed && (
        <DetailRow
          label={t('requests.ended.feeOwed')}
          value={formatMoney(acceptedOffer.inspectionFee)}
          valueColor="accent"
        />
      )}
      {acceptedOffer && !isInspectionFeeOwed && <Hint text={t('requests.ended.nothingOwed')} />}
    </Notice>
  );
}

/** The one thing that the customer most needs to know or decide now. */
export function CustomerJobNotice({ request, onCancel }: { request: ParticipantRequest; onCancel(): void }) {
  const { t } = useTranslation();
  const { status, finalPrice, reopenReason } = request;
  const latestPrice = request.priceChanges.at(-1);

  if (status === 'cancelled') return <CancellationNotice request={request} />;
  if (status === 'expired')
    return (
      <Notice
        icon={Hourglass}
        title={t('requests.ended.expiredTitle')}
        message={t('requests.ended.expiredText')}
      />
    );
  if (status === 'done')
    return (
      <Notice
        tone="accent"
        icon={CircleCheck}
        title={t('requests.job.doneTitle')}
        message={t('requests.job.doneText')}
      />
    );
  if (latestPrice && request.allowedActions.includes('decide_price')) {
    return <PriceDecisionCard key={latestPrice.id} request={request} change={latestPrice} />;
  }
  if (latestPrice?.status === 'rejected' && finalPrice === null) {
    const title = t('requests.price.rejectedTitle', { amount: formatMoney(latestPrice.amount) });
    return (
      <Notice tone="warning" icon={Hourglass} title={title} message={t('requests.price.rejectedText')}>
        <CancelRequestButton onPress={onCancel} />
      </Notice>
    );
  }
  if (status === 'in_progress' && reopenReason) {
    return (
      <Notice tone="warning" icon={RotateCcw} title={t('requests.job.reopenedTitle')}>
        <Quote text={reopenReason} />
      </Notice>
    );
  }
  return <ArrivalCard request={request} />;
}
