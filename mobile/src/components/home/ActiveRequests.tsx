import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequestList } from '../../hooks/requests';
import { spacing } from '../../theme/layout';
import { RequestCard } from '../requests/RequestCard';
import { PressableScale } from '../ui/PressableScale';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const VISIBLE_REQUEST_COUNT = 3;

export function ActiveRequests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useRequestList('active').data ?? [];
  if (requests.length === 0) return null;
  const seeAllLink = (
    <PressableScale
      hitSlop={spacing.lg}
      onPress={() => navigation.navigate('Tabs', { screen: 'MyRequests' })}
    >
      <Text variant="caption" weight="semibold" color="accent">
        {t('browse.home.seeAll')}
      </Text>
    </PressableScale>
  );
  return (
    <Column>
      <SectionHeader title={t('browse.home.activeRequests')} trailing={seeAllLink} />
      {requests.slice(0, VISIBLE_REQUEST_COUNT).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Column>
  );
}
