import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RequestSummary } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { joinWithDots } from '../../format/text';
import { formatDateTime, formatDay, formatShortDateTime } from '../../format/time';
import { useCurrentUser } from '../../stores/session';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Card, CARD_PADDING } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FieldTitle } from './FieldTitle';
import { StageProgress } from './StageProgress';
import { StatusTag } from './StatusTag';

/** What waits for the customer, if anything. */
function getPrompt(request: RequestSummary, t: TFunction): { title: string; action: string } | null {
  if (request.offerCount > 0) {
    return {
      title: t('requests.list.offerCount', { count: request.offerCount }),
      action: t('requests.list.compare'),
    };
  }
  if (request.hasPendingPrice)
    return { title: t('requests.list.pricePending'), action: t('requests.list.review') };
  if (request.status === 'done')
    return { title: t('requests.list.confirmPending'), action: t('requests.list.review') };
  if (request.status === 'closed' && !request.isRated) {
    return { title: t('requests.list.ratingPending'), action: t('requests.list.rate') };
  }
  return null;
}

/** A row of a customer's requests or of a provider's jobs. */
export function RequestCard({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isCustomer = useCurrentUser()?.role === 'customer';
  const prompt = isCustomer ? getPrompt(request, t) : null;
  const { status, counterpartName, createdAt, totalPrice } = request;
  const arrivalAt = status === 'accepted' || status === 'on_the_way' ? request.expectedArrivalAt : null;
  return (
    <Card
      variant={prompt ? 'outlined' : 'default'}
      onPress={() => navigation.navigate('Request', { requestId: request.id })}
    >
      <FieldTitle field={request.field}>
        <StatusTag status={status} />
      </FieldTitle>
      <Text variant="secondary" numberOfLines={2}>
        {request.description || t('requests.content.hidden')}
      </Text>
      <StageProgress status={status} />
      <Row wraps justify="space-between">
        <Text variant="caption">
          {counterpartName ? joinWithDots(counterpartName, formatDay(createdAt)) : formatDateTime(createdAt)}
        </Text>
        {arrivalAt && (
          <Text variant="caption" color="text">
            {t('requests.list.arrives', { time: formatShortDateTime(arrivalAt) })}
          </Text>
        )}
        {!isCustomer && request.hasPendingPrice && (
          <Text variant="caption" color="warning">
            {t('provider.job.pricePendingTitle')}
          </Text>
        )}
        {totalPrice !== null && status !== 'cancelled' && (
          <Text weight="bold">{formatMoney(totalPrice)}</Text>
        )}
      </Row>
      {prompt && (
        <Row justify="space-between" style={[styles.prompt, { backgroundColor: colors.accentFill }]}>
          <Text weight="semibold">{prompt.title}</Text>
          <Row gap="xs">
            <Text variant="secondary" weight="semibold" color="accent">
              {prompt.action}
            </Text>
            <Icon icon={ChevronRight} size={16} color="accent" />
          </Row>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    margin: -CARD_PADDING,
    marginTop: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
