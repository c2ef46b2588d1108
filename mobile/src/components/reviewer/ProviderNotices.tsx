import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import { Notice } from '../ui/Notice';

interface ProviderNoticesProps {
  account: ProviderAccount;
  wasDecidedByOther: boolean;
}

export function ProviderNotices({ account, wasDecidedByOther }: ProviderNoticesProps) {
  const { t } = useTranslation();
  return (
    <>
      {wasDecidedByOther && (
        <Notice
          icon={Users}
          tone="accent"
          title={t('reviewer.provider.conflictTitle')}
          message={t('reviewer.provider.conflictText')}
        />
      )}
      {account.status === 'rejected' && (
        <Notice
          icon={CircleX}
          tone="warning"
          title={t('reviewer.provider.rejectReason')}
          message={account.rejectReason}
        />
      )}
      {account.status === 'suspended' && (
        <Notice
          icon={Ban}
          tone="danger"
          title={t('reviewer.provider.suspensionReason')}
          message={account.suspensionReason}
        />
      )}
    </>
  );
}
