import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { ReportActions } from '../../components/reviewer/ReportActions';
import { ReportDetails } from '../../components/reviewer/ReportDetails';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { type ReportDecision, useReportDecision } from '../../hooks/reviewerDecisions';
import { useOpenReports } from '../../hooks/reviewerLists';
import type { ScreenProps } from '../../navigation/routes';

/** Reads its report from the queue, which the report leaves once any reviewer has resolved it. */
export function ReviewerReportScreen({ navigation, route }: ScreenProps<'ReviewerReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = useOpenReports();
  const mutation = useReportDecision(reportId);
  if (!query.data) return <QueryFallbackScreen query={query} title={t('reviewer.report.title')} />;

  const returnToQueue = () => navigation.goBack();
  const report = query.data.find(({ id }) => id === reportId);
  if (!report) {
    return (
      <Screen header={<ScreenHeader title={t('reviewer.report.title')} />}>
        <EmptyState
          icon={CircleCheck}
          title={t('reviewer.report.resolvedTitle')}
          message={t('reviewer.report.resolvedText')}
        >
          <Button label={t('reviewer.report.returnToQueue')} onPress={returnToQueue} />
        </EmptyState>
      </Screen>
    );
  }

  const decideReport = (decision: ReportDecision) => mutation.mutate(decision, { onSuccess: returnToQueue });
  return (
    <Screen
      header={
        <ScreenHeader
          overline={joinWithDots(t('reviewer.report.title'), formatTimeAgo(report.createdAt))}
          title={t(`reviewer.reports.subjects.${report.subjectType}`)}
        />
      }
      footer={<ReportActions report={report} isSubmitting={mutation.isPending} onDecide={decideReport} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <ReportDetails report={report} />
      </ScrollBody>
    </Screen>
  );
}
