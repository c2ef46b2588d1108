import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/schema';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { useHideRequest } from '../../hooks/inbox';
import { useLocationNames } from '../../hooks/locations';
import { OfferOutcomeTag } from '../offers/OfferOutcomeTag';
import { FieldTitle } from '../requests/FieldTitle';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { DeclineRequestSheet } from './DeclineRequestSheet';
import { PreferredTimeHint } from './PreferredTimeHint';

function InboxSummary({ item }: { item: InboxItem }) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const { offerStatus, photoCount, preferredAt } = item;
  return (
    <Column gap="xs">
      <FieldTitle field={item.field}>
        <Row wraps gap="xs">
          {item.mode === 'direct' && <Tag tone="accent" label={t('provider.inbox.direct')} />}
          {offerStatus && <OfferOutcomeTag offerStatus={offerStatus} requestStatus={item.status} />}
        </Row>
      </FieldTitle>
      <Text numberOfLines={3}>{item.description}</Text>
      <Text variant="caption">
        {joinWithDots(
          getAreaName(item.areaId),
          formatTimeAgo(item.createdAt),
          photoCount > 0 && t('common.photoCount', { count: photoCount }),
        )}
      </Text>
      <PreferredTimeHint preferredAt={preferredAt} />
    </Column>
  );
}

export function InboxCard({ item }: { item: InboxItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hideRequest = useHideRequest(item.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const isDirect = item.mode === 'direct';
  const openRequest = () => navigation.navigate('Request', { requestId: item.id });
  return (
    <Card testID="inbox-item" variant={isDirect ? 'outlined' : 'default'}>
      <PressableScale onPress={openRequest}>
        <InboxSummary item={item} />
      </PressableScale>
      {item.offerStatus === 'pending' ? (
        <Button isCompact variant="secondary" label={t('provider.inbox.viewOffer')} onPress={openRequest} />
      ) : (
        <Row align="stretch">
          <Button
            grows
            isCompact
            label={t('provider.inbox.sendOffer')}
            onPress={() => navigation.navigate('OfferForm', { requestId: item.id })}
          />
          <Button
            grows
            isCompact
            variant="secondary"
            label={t(isDirect ? 'provider.decline.action' : 'provider.inbox.hide')}
            isLoading={hideRequest.isPending}
            onPress={() => (isDirect ? setIsDeclining(true) : hideRequest.mutate())}
          />
        </Row>
      )}
      {isDeclining && <DeclineRequestSheet requestId={item.id} onClose={() => setIsDeclining(false)} />}
    </Card>
  );
}
