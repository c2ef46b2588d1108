import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import { ReportActions } from '../../components/reviewer/ReportActions';
import { ReportDetails } from '../../components/reviewer/ReportDetails';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { type ReportDecision, useReport, useReportDecision } from '../../hooks/reviewerDecisions';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewerReportScreen({ navigation, route }: ScreenProps<'ReviewerReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const query = useReport(reportId);
  const mutation = useReportDecision(reportId);
  const report = query.data;
  const returnToQueue = () => navigation.goBack();

  // A report that was erased with an account is 404.
  if (isNotFoundError(query.error) || (report && report.status !== 'open')) {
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
  if (!report) {
    return (
      <QueryFallbackScreen
        title={t('reviewer.report.title')}
        query={query}
        skeleton={<SkeletonCards count={2} />}
        errorTitle={t('common.loadErrors.report')}
      />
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
