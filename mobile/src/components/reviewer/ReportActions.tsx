import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedReport } from '../../api/schema';
import type { ReportDecision } from '../../hooks/reviewerDecisions';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Stack';
import { SuspendSheet } from './DecisionSheets';

interface ReportActionsProps {
  report: QueuedReport;
  isSubmitting: boolean;
  onDecide(decision: ReportDecision): void;
}

export function ReportActions({ report, isSubmitting, onDecide }: ReportActionsProps) {
  const { t } = useTranslation();
  const [action, setAction] = useState<ReportDecision['action'] | null>(null);
  const { displayName, role, isSuspended } = report.reportedUser;
  const canSuspend = !isSuspended && displayName !== null && role !== 'reviewer';
  const sheetProps = { isSubmitting, onClose: () => setAction(null) };
  return (
    <>
      {report.content && <Button label={t('reviewer.hide.action')} onPress={() => setAction('hide')} />}
      <Row align="stretch">
        <Button
          grows
          variant="secondary"
          label={t('reviewer.dismiss.action')}
          onPress={() => setAction('dismiss')}
        />
        {canSuspend && (
          <Button
            grows
            variant="danger"
            label={t('reviewer.report.suspendUser')}
            onPress={() => setAction('suspend')}
          />
        )}
      </Row>
      {action === 'hide' && (
        <ConfirmSheet
          {...sheetProps}
          title={t('reviewer.hide.title')}
          message={t(`reviewer.hide.messages.${report.subjectType}`)}
          confirmLabel={t('reviewer.hide.action')}
          isDestructive
          onConfirm={() => onDecide({ action })}
        />
      )}
      {action === 'dismiss' && (
        <ConfirmSheet
          {...sheetProps}
          title={t('reviewer.dismiss.title')}
          message={t('reviewer.dismiss.message')}
          confirmLabel={t('reviewer.dismiss.action')}
          onConfirm={() => onDecide({ action })}
        />
      )}
      {action === 'suspend' && (
        <SuspendSheet
          {...sheetProps}
          name={displayName}
          userKind={role === 'provider' ? 'provider' : 'customer'}
          onConfirm={(reason) => onDecide({ action, reason })}
        >
          {report.subjectType !== 'profile' && (
            <Hint tone="warning" text={t('reviewer.suspend.contentHidden')} />
          )}
        </SuspendSheet>
      )}
    </>
  );
}
