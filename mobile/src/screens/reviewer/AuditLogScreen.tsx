import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { AuditEntryCard } from '../../components/reviewer/AuditEntryCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAuditLog } from '../../hooks/reviewerLists';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const query = useAuditLog();
  return (
    <Screen
      header={<ScreenHeader overline={t('reviewer.audit.overline')} title={t('reviewer.audit.title')} />}
    >
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.auditLog')}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('reviewer.audit.emptyTitle')}
            message={t('reviewer.audit.emptyText')}
          />
        }
      />
    </Screen>
  );
}
