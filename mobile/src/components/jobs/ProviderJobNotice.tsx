import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest, PriceChangeResponse } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { ArrivalCard } from '../requests/ArrivalCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface ProviderJobProps {
  request: ParticipantRequest;
  onAnnounceDelay(): void;
}

function CancellationNotice({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { cancelledBy, cancelReason, acceptedOffer, isInspectionFeeOwed } = request;
  return (
    <Notice icon={CircleX} title={t(`provider.job.cancelledBy.${cancelledBy ?? 'reviewer'}`)}>
      <Quote text={cancelReason} />
      {acceptedOffer && isInspectionFeeOwed && (
        <DetailRow
          label={t('provider.job.feeOwed')}
          value={formatMoney(acceptedOffer.inspectionFee)}
          valueColor="accent"
        />
      )}
    </Notice>
  );
}

function PendingPriceCard({ change }: { change: PriceChangeResponse }) {
  const { t } = useTranslation();
  return (
    <Card variant="accent" testID="pending-price">
      <Column gap="none">
        <Text variant="overline" color="accent">
          {t('provider.price.pending')}
        </Text>
        <Text variant="amount">{formatMoney(change.amount)}</Text>
        <Quote text={change.reason} />
      </Column>
      <Divider color="accentBorder" />
      <DetailRow label={t('requests.price.totalWithFee')} value={formatMoney(change.totalPrice)} />
    </Card>
  );
}

/** The one thing that the provider most needs to know or do now. */
export function ProviderJobNotice({ request, onAnnounceDelay }: ProviderJobProps) {
  const { t } = useTranslation();
  const { status, finalPrice, reopenReason, allowedActions } = request;
  const latestPrice = request.priceChanges.at(-1);

  if (status === 'cancelled') return <CancellationNotice request={request} />;
  if (status === 'done') {
    return (
      <Notice
        tone="accent"
        icon={Hourglass}
        title={t('provider.job.waitingTitle')}
        message={t('provider.job.waitingText')}
      />
    );
  }
  if (latestPrice?.status === 'pending') return <PendingPriceCard change={latestPrice} />;
  if (latestPrice?.status === 'rejected' && allowedActions.includes('propose_price')) {
    const title = t('provider.price.rejectedTitle', { amount: formatMoney(latestPrice.amount) });
    const message =
      finalPrice === null
        ? t('provider.price.rejectedText')
        : t('provider.price.earlierPriceStays', { amount: formatMoney(finalPrice) });
    return <Notice tone="warning" icon={CircleX} title={title} message={message} />;
  }
  if (status === 'in_progress' && reopenReason) {
    return (
      <Notice
        tone="warning"
        icon={RotateCcw}
        title={t('provider.job.reopenedTitle')}
        message={t('provider.job.reopenedText')}
      >
        <Quote text={reopenReason} />
      </Notice>
    );
  }
  return (
    <ArrivalCard request={request}>
      {allowedActions.includes('announce_delay') && (
        <Button isCompact variant="secondary" label={t('provider.delay.action')} onPress={onAnnounceDelay} />
      )}
    </ArrivalCard>
  );
}
