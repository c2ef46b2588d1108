import { useTranslation } from 'react-i18next';

import type { RequestStatus } from '../../api/schema';
import { StepProgress } from '../ui/StepProgress';
import { isJobStage, JOB_STAGES } from './stages';

export function StageProgress({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  if (!isJobStage(status)) return null;
  return (
    <StepProgress
      label={t('requests.progress')}
      completedCount={JOB_STAGES.indexOf(status) + 1}
      stepCount={JOB_STAGES.length}
    />
  );
}
