import { useTranslation } from 'react-i18next';

import type { ReceivedOffer } from '../../api/schema';
import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { ChatButton } from '../chat/ChatButton';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Explains why an offer can no longer be accepted, and links to its chat. */
export function EndedOfferCard({ offer }: { offer: ReceivedOffer }) {
  const { t } = useTranslation();
  const name = isolateText(formatName(offer.provider.displayName));
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="secondary">
          {t(offer.status === 'withdrawn' ? 'requests.offers.withdrawn' : 'requests.offers.declined', {
            name,
          })}
        </Text>
        <ChatButton variant="round" requestId={offer.requestId} providerId={offer.providerId} />
      </Row>
    </Card>
  );
}
