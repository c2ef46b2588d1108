import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReceivedOffer } from '../../api/schema';
import { formatMoney, formatMoneyRange } from '../../format/money';
import { formatName } from '../../format/names';
import { getReliabilityLabels } from '../../format/reliability';
import { joinWithDots } from '../../format/text';
import { formatDuration } from '../../format/time';
import { useDeclineOffer } from '../../hooks/receivedOffers';
import { isWideEstimate, type OfferCriterion } from '../../services/offerComparison';
import { spacing } from '../../theme/layout';
import { ChatButton } from '../chat/ChatButton';
import { RatingLine } from '../providers/RatingLine';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Hint } from '../ui/Hint';
import { OverflowMenu } from '../ui/OverflowMenu';
import { PressableScale } from '../ui/PressableScale';
import { Quote } from '../ui/Quote';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AcceptOfferSheet } from './AcceptOfferSheet';

interface OfferCardProps {
  offer: ReceivedOffer;
  leadingCriteria: OfferCriterion[];
  canAccept: boolean;
}

function Term({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="secondary" weight="bold" color="text">
        {value}
      </Text>
    </Column>
  );
}

export function OfferCard({ offer, leadingCriteria, canAccept }: OfferCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const declineOffer = useDeclineOffer(offer);
  const [isAccepting, setIsAccepting] = useState(false);
  const { provider } = offer;
  const reliabilityLabels = getReliabilityLabels(provider);
  const openProfile = () => navigation.navigate('ProviderProfile', { providerId: provider.id });
  return (
    <Card testID="offer" style={styles.card}>
      <Row gap="none" style={styles.header}>
        <PressableScale onPress={openProfile} style={styles.provider}>
          <Avatar name={provider.displayName} />
          <Column gap="none" grows>
            <Row wraps gap="xs">
              <Text variant="cardTitle" style={styles.name}>
                {formatName(provider.displayName)}
              </Text>
              {leadingCriteria.map((criterion) => (
                <Tag key={criterion} tone="accent" label={t(`requests.offers.sort.${criterion}`)} />
              ))}
            </Row>
            <RatingLine provider={provider} />
          </Column>
        </PressableScale>
        <OverflowMenu
          variant="plain"
          items={[
            { title: t('requests.offers.viewProfile'), icon: UserRound, onPress: openProfile },
            canAccept && {
              title: t('requests.offers.decline'),
              icon: CircleX,
              isDestructive: true,
              onPress: () => declineOffer.mutate(),
            },
          ]}
        />
      </Row>
      {reliabilityLabels.length > 0 && <Text variant="caption">{joinWithDots(...reliabilityLabels)}</Text>}
      <Divider />
      <Row wraps justify="space-between">
        <Term label={t('requests.price.inspectionFee')} value={formatMoney(offer.inspectionFee)} />
        <Term label={t('requests.price.estimate')} value={formatMoneyRange(offer.estMin, offer.estMax)} />
        <Term label={t('requests.offers.arrivesIn')} value={formatDuration(offer.arrivalMinutes)} />
      </Row>
      <Quote text={offer.note} numberOfLines={2} />
      {isWideEstimate(offer) && <Hint tone="warning" text={t('requests.offers.wideEstimate')} />}
      <Divider />
      <Row wraps justify="space-between">
        <Column gap="none">
          <Text variant="caption">{t('requests.price.maxTotal')}</Text>
          <Text variant="title" color="accent" style={styles.total}>
            {formatMoney(offer.maxTotal)}
          </Text>
        </Column>
        <Row>
          <ChatButton variant="round" requestId={offer.requestId} providerId={provider.id} />
          {canAccept && (
            <Button isCompact label={t('requests.offers.accept')} onPress={() => setIsAccepting(true)} />
          )}
        </Row>
      </Row>
      {isAccepting && <AcceptOfferSheet offer={offer} onClose={() => setIsAccepting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  // The menu's touch target overlaps the card's padding.
  header: { marginEnd: -spacing.md },
  provider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { marginEnd: spacing.xs },
  total: { lineHeight: 26 },
});
