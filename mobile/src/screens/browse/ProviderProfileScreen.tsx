import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import { useModerationMenu } from '../../components/moderation/useModerationMenu';
import { DirectRequestButton } from '../../components/providers/DirectRequestButton';
import { FavouriteButton } from '../../components/providers/FavouriteButton';
import { ProfileSkeleton } from '../../components/providers/ProfileSkeleton';
import { ProfileSummary } from '../../components/providers/ProfileSummary';
import { PublicReviewCard } from '../../components/reviews/PublicReviewCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { PagedList } from '../../components/ui/PagedList';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatName } from '../../format/names';
import { useProviderProfile, useProviderReviews } from '../../hooks/providers';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../stores/session';

/** The scroll offset at which the summary's name has left the screen. */
const NAME_SCROLL_OFFSET = 40;

export function ProviderProfileScreen({ navigation, route }: ScreenProps<'ProviderProfile'>) {
  const { providerId } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const profileQuery = useProviderProfile(providerId);
  const reviewsQuery = useProviderReviews(providerId);
  const [isScrolledPastName, setIsScrolledPastName] = useState(false);
  const provider = profileQuery.data;
  const name = formatName(provider?.displayName ?? null);
  const { menuItems, sheet } = useModerationMenu({
    report: { subjectType: 'profile', subjectId: providerId },
    block: { userId: providerId, name },
  });

  if (isNotFoundError(profileQuery.error)) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('browse.profile.goneTitle')}
          message={t('browse.profile.goneText')}
        >
          <Button variant="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!provider)
    return (
      <QueryFallbackScreen
        query={profileQuery}
        skeleton={<ProfileSkeleton />}
        errorTitle={t('common.loadErrors.profile')}
      />
    );

  const isForCustomer = !user || user.role === 'customer';
  const previewTitle = user?.id === providerId ? t('browse.profile.preview') : undefined;
  return (
    <Screen
      header={
        <ScreenHeader title={isScrolledPastName ? name : previewTitle}>
          <FavouriteButton provider={provider} />
          {isForCustomer && <OverflowMenu items={menuItems} />}
        </ScreenHeader>
      }
      footer={isForCustomer && <DirectRequestButton provider={provider} />}
    >
      <PagedList
        query={reviewsQuery}
        header={<ProfileSummary provider={provider} />}
        renderItem={(review) => <PublicReviewCard review={review} />}
        skeleton={<SkeletonCards count={2} />}
        errorTitle={t('common.loadErrors.reviews')}
        empty={<Text variant="secondary">{t('browse.profile.noReviews')}</Text>}
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastName(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
        onRefresh={() => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()])}
      />
      {sheet}
    </Screen>
  );
}
