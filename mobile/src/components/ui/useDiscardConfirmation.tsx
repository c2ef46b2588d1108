import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** While `hasUnsavedInput` is true, leaving the screen first shows the returned sheet. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('provider.discard.title')}
      message={t('provider.discard.text')}
      confirmLabel={t('provider.discard.confirm')}
      cancelLabel={t('provider.discard.keep')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
