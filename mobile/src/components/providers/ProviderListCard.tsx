import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderCard } from '../../api/schema';
import { formatName } from '../../format/names';
import { getReliabilityLabels } from '../../format/reliability';
import { spacing, TOUCH_TARGET } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Card, CARD_PADDING } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { FavouriteButton } from './FavouriteButton';
import { RatingLine } from './RatingLine';

interface ProviderListCardProps {
  provider: ProviderCard;
  /** For a list that is not of one field. */
  showsFields?: boolean;
}

export function ProviderListCard({ provider, showsFields }: ProviderListCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShop = provider.kind === 'shop';
  const labels = showsFields
    ? provider.fields.map((field) => t(`common.fields.${field}`))
    : getReliabilityLabels(provider);
  return (
    <View testID="provider">
      <Card onPress={() => navigation.navigate('ProviderProfile', { providerId: provider.id })}>
        <Row gap="md" style={styles.identity}>
          <Avatar name={provider.displayName} />
          <Column gap="none" grows>
            <Row gap="xs">
              <Text variant="cardTitle" numberOfLines={2}>
                {formatName(provider.displayName)}
              </Text>
              <Icon icon={BadgeCheck} size={16} color="accent" />
            </Row>
            <RatingLine provider={provider} showsJobCount />
          </Column>
        </Row>
        {provider.bio ? (
          <Text variant="secondary" numberOfLines={2}>
            {provider.bio}
          </Text>
        ) : null}
        {(labels.length > 0 || isShop || !provider.available) && (
          <Row wraps gap="xs">
            {!provider.available && <Tag tone="warning" label={t('browse.provider.unavailable')} />}
            {isShop && <Tag icon={Store} label={t('common.providerKinds.shop')} />}
            {labels.map((label) => (
              <Tag key={label} label={label} />
            ))}
          </Row>
        )}
      </Card>
      {/* Beside the card, since a screen reader cannot reach a control inside another. */}
      <View style={styles.heart}>
        <FavouriteButton provider={provider} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { paddingEnd: TOUCH_TARGET - spacing.sm },
  heart: { position: 'absolute', top: CARD_PADDING, end: spacing.xs },
});
