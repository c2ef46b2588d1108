import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { ReportCard } from '../../components/reviewer/ReportCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOpenReports } from '../../hooks/reviewerLists';

export function ReportsScreen() {
  const { t } = useTranslation();
  const query = useOpenReports();
  return (
    <Screen
      header={<ScreenHeader isTab overline={t('reviewer.queueOverline')} title={t('common.tabs.Reports')} />}
    >
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.reports')}
        renderItem={(report) => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon={Flag}
            title={t('reviewer.reports.emptyTitle')}
            message={t('reviewer.reports.emptyText')}
          />
        }
      />
    </Screen>
  );
}
