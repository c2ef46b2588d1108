import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DateTimeSheetProps {
  /** The platform's inline date and time control. */
  children: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export function DateTimeSheet({ children, onConfirm, onCancel }: DateTimeSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('compose.time.title')}
      confirmLabel={t('compose.time.save')}
      onConfirm={onConfirm}
      onClose={onCancel}
    >
      {children}
    </ConfirmSheet>
  );
}
