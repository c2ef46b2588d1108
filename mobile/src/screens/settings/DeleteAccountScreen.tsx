import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockingJobs } from '../../components/settings/BlockingJobs';
import { DeletionSummary } from '../../components/settings/DeletionSummary';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useBlockingJobs, useDeleteAccount } from '../../hooks/accountDeletion';
import { openPublicPage } from '../../services/links';
import { useCurrentUser } from '../../stores/session';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useBlockingJobs();
  const isProvider = useCurrentUser()?.role === 'provider';
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.deletion.action');
  if (!query.data) {
    return (
      <QueryFallbackScreen
        title={title}
        query={query}
        skeleton={<SkeletonRows count={5} />}
        errorTitle={t('common.loadErrors.account')}
      />
    );
  }

  const isBlocked = query.data.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button variant="danger" label={title} isDisabled={isBlocked} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {isBlocked ? (
          <BlockingJobs jobs={query.data} isProvider={isProvider} />
        ) : (
          <Text color="textSecondary">
            {t(isProvider ? 'settings.deletion.providerIntro' : 'settings.deletion.intro')}
          </Text>
        )}
        <DeletionSummary />
        <Button
          isCompact
          variant="link"
          label={t('settings.deletion.details')}
          onPress={() => openPublicPage('account-deletion')}
        />
      </ScrollBody>
      {isSheetOpen && (
        <ConfirmSheet
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmText')}
          confirmLabel={title}
          isDestructive
          isSubmitting={deleteAccount.isPending}
          onConfirm={() => deleteAccount.mutate(undefined, { onError: () => setIsSheetOpen(false) })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
