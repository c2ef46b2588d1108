import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '../ui/OverflowMenu';
import { SuspendSheet } from './DecisionSheets';
import type { ProviderActionsProps } from './ProviderActions';

/** Suspends an applicant, whose footer is taken by Approve and Reject. */
export function SuspendMenu({ account, mutation }: ProviderActionsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      <OverflowMenu
        items={[{ title: t('reviewer.suspend.action'), icon: Ban, isDestructive: true, onPress: openSheet }]}
      />
      {isSheetOpen && (
        <SuspendSheet
          name={account.displayName}
          userKind="applicant"
          isSubmitting={mutation.isPending}
          onConfirm={(reason) => mutation.mutate({ action: 'suspend', reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
