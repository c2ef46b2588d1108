import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** While `hasUnsavedInput` is true, leaving the screen first shows the returned sheet. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeep={() => setBlockedAction(null)}
    />
  );
}
