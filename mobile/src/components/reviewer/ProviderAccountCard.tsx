import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { useLocationNames } from '../../hooks/locations';
import { UserSummary } from '../moderation/UserSummary';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProviderTags } from './ProviderTags';

export function ProviderAccountCard({ account }: { account: ProviderAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCityName } = useLocationNames();
  const activityLabel = account.approvedAt
    ? t('common.rating.jobCount', { count: account.jobsDone })
    : formatTimeAgo(account.submittedAt);
  return (
    <Card
      testID="application"
      onPress={() => navigation.navigate('ReviewerProvider', { providerId: account.id })}
    >
      <UserSummary
        name={account.displayName}
        detail={joinWithDots(getCityName(account.cityId), activityLabel)}
      >
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </UserSummary>
      <ProviderTags account={account} />
    </Card>
  );
}
