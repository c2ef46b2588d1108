import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { requireAccount } from '../../navigation/signInFlow';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** The body of a private tab, for a guest. */
export function GuestState(props: { icon: LucideIcon; title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState {...props}>
      <Button label={t('common.signIn')} onPress={() => requireAccount()} />
    </EmptyState>
  );
}
