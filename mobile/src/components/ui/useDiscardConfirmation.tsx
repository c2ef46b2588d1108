import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

/** While `hasUnsavedInput` is true, leaving the screen first shows the returned sheet. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  const closeSheet = () => setBlockedAction(null);
  return (
    <Sheet
      title={t('common.discard.title')}
      onClose={closeSheet}
      footer={<DiscardPrompt onDiscard={() => navigation.dispatch(blockedAction)} onKeep={closeSheet} />}
    />
  );
}
