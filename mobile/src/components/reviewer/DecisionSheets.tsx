import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ReasonSheet } from '../ui/ReasonSheet';

interface DecisionSheetProps {
  isSubmitting: boolean;
  onClose(): void;
}

interface ReasonedDecisionProps extends DecisionSheetProps {
  onConfirm(reason: string): void;
}

interface SuspendSheetProps extends ReasonedDecisionProps {
  name: string | null;
  userKind: 'customer' | 'applicant' | 'provider';
  children?: ReactNode;
}

const REJECT_REASONS = ['unreadableId', 'nameMismatch', 'missingDetails'] as const;
const SUSPEND_REASONS = ['abuse', 'fraud', 'complaints'] as const;

export function RejectSheet(props: ReasonedDecisionProps) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      {...props}
      title={t('reviewer.reject.title')}
      message={t('reviewer.reject.message')}
      confirmLabel={t('reviewer.reject.confirm')}
      suggestions={REJECT_REASONS.map((reason) => t(`reviewer.reject.reasons.${reason}`))}
      isDestructive
    />
  );
}

export function SuspendSheet({ name, userKind, ...props }: SuspendSheetProps) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      {...props}
      title={t('reviewer.suspend.title', { name: isolateText(formatName(name)) })}
      message={t(`reviewer.suspend.${userKind}Message`)}
      confirmLabel={t('reviewer.suspend.action')}
      suggestions={SUSPEND_REASONS.map((reason) => t(`reviewer.suspend.reasons.${reason}`))}
      isDestructive
    />
  );
}

export function ReinstateSheet({
  name,
  ...props
}: DecisionSheetProps & { name: string | null; onConfirm(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('reviewer.reinstate.title', { name: isolateText(formatName(name)) })}
      message={t('reviewer.reinstate.message')}
      confirmLabel={t('reviewer.reinstate.action')}
    />
  );
}
