import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import type { ProviderDecision, useProviderDecision } from '../../hooks/reviewerDecisions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { ReinstateSheet, RejectSheet, SuspendSheet } from './DecisionSheets';

export interface ProviderActionsProps {
  account: ProviderAccount;
  mutation: ReturnType<typeof useProviderDecision>;
}

/** The footer's buttons. Key it by `account.status`, so that a change of status closes the open sheet. */
export function ProviderActions({ account, mutation }: ProviderActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const sheetProps = { isSubmitting: mutation.isPending, onClose: () => setIsSheetOpen(false) };

  if (account.status === 'pending') {
    const decideApplication = (decision: ProviderDecision) =>
      mutation.mutate(decision, { onSuccess: () => navigation.goBack() });
    return (
      <Row align="stretch">
        <Button
          grows
          label={t('reviewer.provider.approve')}
          isLoading={mutation.isPending && mutation.variables.action === 'approve'}
          onPress={() => decideApplication({ action: 'approve' })}
        />
        <Button
          grows
          variant="danger"
          label={t('reviewer.reject.action')}
          isDisabled={mutation.isPending}
          onPress={openSheet}
        />
        {isSheetOpen && (
          <RejectSheet
            {...sheetProps}
            onConfirm={(reason) => decideApplication({ action: 'reject', reason })}
          />
        )}
      </Row>
    );
  }
  if (account.status === 'suspended') {
    return (
      <>
        <Button label={t('reviewer.reinstate.action')} onPress={openSheet} />
        {isSheetOpen && (
          <ReinstateSheet
            {...sheetProps}
            name={account.displayName}
            onConfirm={() => mutation.mutate({ action: 'reinstate' })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button variant="danger" label={t('reviewer.suspend.action')} onPress={openSheet} />
      {isSheetOpen && (
        <SuspendSheet
          {...sheetProps}
          name={account.displayName}
          userKind={account.approvedAt ? 'provider' : 'applicant'}
          onConfirm={(reason) => mutation.mutate({ action: 'suspend', reason })}
        />
      )}
    </>
  );
}
