import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSwitchToCustomer } from '../../hooks/application';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SwitchRoleButton() {
  const { t } = useTranslation();
  const switchToCustomer = useSwitchToCustomer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="link"
        label={t('application.switchRole.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('application.switchRole.title')}
          message={t('application.switchRole.text')}
          confirmLabel={t('application.switchRole.confirm')}
          isSubmitting={switchToCustomer.isPending}
          onConfirm={() => switchToCustomer.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
