import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isSubmitting?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isSubmitting,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const variant = isDestructive ? 'danger' : 'primary';
  const confirmButton = (
    <Button grows variant={variant} label={confirmLabel} isLoading={isSubmitting} onPress={onConfirm} />
  );
  return (
    <Sheet {...sheetProps} footer={confirmButton} cancelLabel={cancelLabel ?? t('common.notNow')}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
