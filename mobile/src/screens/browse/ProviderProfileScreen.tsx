import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import type { ProviderProfile } from '../../api/schema';
import { useModerationMenu } from '../../components/moderation/useModerationMenu';
import { FavouriteButton } from '../../components/providers/FavouriteButton';
import { ProfileSummary } from '../../components/providers/ProfileSummary';
import { PublicReviewCard } from '../../components/reviews/PublicReviewCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Hint } from '../../components/ui/Hint';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { PagedList } from '../../components/ui/PagedList';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatName } from '../../format/names';
import { useIsBlocked } from '../../hooks/moderation';
import { useProviderProfile, useProviderReviews } from '../../hooks/providers';
import type { ScreenProps } from '../../navigation/routes';
import { requireAccount } from '../../navigation/signInFlow';
import { useCurrentUser } from '../../stores/session';

function DirectRequestButton({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked(provider.id);
  const isDisabled = isBlocked || !provider.available;
  const prefill = {
    targetProviderId: provider.id,
    field: provider.fields.length === 1 ? provider.fields[0] : undefined,
  };
  return (
    <>
      {isDisabled && (
        <Hint
          tone="warning"
          text={t(isBlocked ? 'browse.profile.blockedHint' : 'browse.profile.unavailableHint')}
        />
      )}
      <Button
        label={t(provider.kind === 'shop' ? 'browse.profile.requestFromShop' : 'browse.profile.request')}
        isDisabled={isDisabled}
        onPress={() => requireAccount(() => navigation.navigate('NewRequest', { prefill }))}
      />
    </>
  );
}

export function ProviderProfileScreen({ route }: ScreenProps<'ProviderProfile'>) {
  const { providerId } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const profileQuery = useProviderProfile(providerId);
  const reviewsQuery = useProviderReviews(providerId);
  const provider = profileQuery.data;
  const { menuItems, sheet } = useModerationMenu({
    report: { subjectType: 'profile', subjectId: providerId },
    block: { userId: providerId, name: formatName(provider?.displayName ?? null) },
  });

  if (isNotFoundError(profileQuery.error)) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('browse.profile.goneTitle')}
          message={t('browse.profile.goneText')}
        />
      </Screen>
    );
  }
  if (!provider) return <QueryFallbackScreen query={profileQuery} />;

  const isForCustomer = !user || user.role === 'customer';
  return (
    <Screen
      header={
        <ScreenHeader title={user?.id === providerId ? t('browse.profile.preview') : undefined}>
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
        empty={<Text variant="secondary">{t('browse.profile.noReviews')}</Text>}
        onRefresh={() => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()])}
      />
      {sheet}
    </Screen>
  );
}
