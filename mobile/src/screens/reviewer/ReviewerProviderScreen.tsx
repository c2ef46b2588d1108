import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { IdentityPhoto } from '../../components/reviewer/IdentityPhoto';
import { ProviderActions } from '../../components/reviewer/ProviderActions';
import { ProviderDetails } from '../../components/reviewer/ProviderDetails';
import { ProviderNotices } from '../../components/reviewer/ProviderNotices';
import { ProviderTags } from '../../components/reviewer/ProviderTags';
import { SuspendMenu } from '../../components/reviewer/SuspendMenu';
import { Hint } from '../../components/ui/Hint';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { formatName } from '../../format/names';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import {
  isAlreadyDecidedError,
  useProviderAccount,
  useProviderDecision,
} from '../../hooks/reviewerDecisions';
import type { ScreenProps } from '../../navigation/routes';

function AccountSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={20} />
      <Skeleton height={220} />
      <Skeleton height={160} />
    </SkeletonGroup>
  );
}

export function ReviewerProviderScreen({ route }: ScreenProps<'ReviewerProvider'>) {
  const { t } = useTranslation();
  const query = useProviderAccount(route.params.providerId);
  const mutation = useProviderDecision(route.params.providerId);
  const account = query.data;
  if (!account || isNotFoundError(query.error)) {
    return (
      <QueryFallbackScreen
        title={t('reviewer.provider.account')}
        query={query}
        skeleton={<AccountSkeleton />}
        errorTitle={t('common.loadErrors.profile')}
      />
    );
  }

  const overline = account.approvedAt
    ? t('reviewer.provider.account')
    : joinWithDots(t('reviewer.provider.application'), formatTimeAgo(account.submittedAt));
  return (
    <Screen
      header={
        <ScreenHeader overline={overline} title={formatName(account.displayName)}>
          {account.status === 'pending' && <SuspendMenu account={account} mutation={mutation} />}
        </ScreenHeader>
      }
      footer={<ProviderActions key={account.status} account={account} mutation={mutation} />}
    >
      {/* The key scrolls back to the notices when the status changes. */}
      <ScrollBody key={account.status} onRefresh={query.refetch}>
        <ProviderTags account={account} />
        <ProviderNotices account={account} wasDecidedByOther={isAlreadyDecidedError(mutation.error)} />
        <IdentityPhoto path={account.identityPhoto} />
        <ProviderDetails account={account} />
        <SectionHeader title={t('reviewer.provider.portfolio')} />
        {account.portfolio.length > 0 ? (
          <PhotoGrid paths={account.portfolio} columnCount={4} />
        ) : (
          <Hint text={t('reviewer.provider.noPortfolio')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
