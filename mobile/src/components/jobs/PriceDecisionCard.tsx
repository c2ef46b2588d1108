import { useTranslation } from 'react-i18next';

import type { ParticipantRequest, PriceChangeResponse } from '../../api/schema';
import { formatMoney, formatMoneyRange } from '../../format/money';
import { useApprovePrice, useRejectPrice } from '../../hooks/customerActions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Quote } from '../ui/Quote';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PriceDecisionCard({
  request,
  change,
}: {
  request: ParticipantRequest;
  change: PriceChangeResponse;
}) {
  const { t } = useTranslation();
  const approvePrice = useApprovePrice(request.id, change.id);
  const rejectPrice = useRejectPrice(request.id, change.id);
  const { acceptedOffer, finalPrice } = request;
  return (
    <Card variant="accent" testID="price-decision">
      <Column gap="none">
        <Text variant="overline" color="accent">
          {t(finalPrice === null ? 'requests.price.afterInspection' : 'requests.price.newPrice')}
        </Text>
        <Text variant="amount">{formatMoney(change.amount)}</Text>
        <Quote text={change.reason} />
      </Column>
      <Divider color="accentBorder" />
      {acceptedOffer && (
        <DetailRow
          label={t('requests.price.offerEstimate')}
          value={formatMoneyRange(acceptedOffer.estMin, acceptedOffer.estMax)}
        />
      )}
      {finalPrice !== null && (
        <DetailRow label={t('requests.price.agreedPrice')} value={formatMoney(finalPrice)} />
      )}
      <DetailRow
        label={t('requests.price.totalWithFee')}
        value={formatMoney(change.totalPrice)}
        valueColor="accent"
      />
      <Row>
        <Button
          grows
          isCompact
          label={t('requests.price.approve')}
          isLoading={approvePrice.isPending}
          isDisabled={rejectPrice.isPending}
          onPress={() => approvePrice.mutate()}
        />
        <Button
          grows
          isCompact
          variant="secondary"
          label={t('requests.price.reject')}
          isLoading={rejectPrice.isPending}
          isDisabled={approvePrice.isPending}
          onPress={() => rejectPrice.mutate()}
        />
      </Row>
    </Card>
  );
}
