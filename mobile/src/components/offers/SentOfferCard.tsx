import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SentOffer } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { useLocationNames } from '../../hooks/locations';
import { FieldTitle } from '../requests/FieldTitle';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OfferOutcomeTag } from './OfferOutcomeTag';

export function SentOfferCard({ offer }: { offer: SentOffer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAreaName } = useLocationNames();
  return (
    <Card testID="sent-offer" onPress={() => navigation.navigate('Request', { requestId: offer.requestId })}>
      <FieldTitle field={offer.field}>
        <OfferOutcomeTag offerStatus={offer.status} requestStatus={offer.requestStatus} />
      </FieldTitle>
      <Text variant="secondary" numberOfLines={2}>
        {offer.description || t('requests.content.hidden')}
      </Text>
      <Divider />
      <Row wraps justify="space-between">
        <Text variant="caption">
          {joinWithDots(getAreaName(offer.areaId), formatTimeAgo(offer.createdAt))}
        </Text>
        <Row>
          <Text variant="caption">{t('requests.price.maxTotal')}</Text>
          <Text weight="bold">{formatMoney(offer.maxTotal)}</Text>
        </Row>
      </Row>
    </Card>
  );
}
