import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isSubmitting?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    isDestructive,
    isSubmitting,
    children,
    ...sheetProps
  } = props;
  const { t } = useTranslation();
  const variant = isDestructive ? 'danger' : 'primary';
  const buttons = (
    <Row align="stretch">
      <Button grows variant={variant} label={confirmLabel} isLoading={isSubmitting} onPress={onConfirm} />
      <Button
        grows
        variant="secondary"
        label={cancelLabel ?? t('common.notNow')}
        onPress={sheetProps.onClose}
      />
    </Row>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
