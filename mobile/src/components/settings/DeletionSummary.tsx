import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../stores/session';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { SectionHeader } from '../ui/SectionHeader';

const ERASED_FOR_CUSTOMER = ['identity', 'requests', 'content', 'lists'] as const;
const ERASED_FOR_PROVIDER = ['identity', 'profile', 'content', 'lists'] as const;
const KEPT = ['reviews', 'jobs', 'decisions'] as const;

/** A short form of the server's account-deletion page. */
export function DeletionSummary() {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const erasedItems = user?.role === 'provider' ? ERASED_FOR_PROVIDER : ERASED_FOR_CUSTOMER;
  return (
    <>
      <Card>
        <SectionHeader title={t('settings.deletion.erasedTitle')} />
        {erasedItems.map((item) => (
          <IconLine key={item} icon={X} iconColor="danger" text={t(`settings.deletion.erased.${item}`)} />
        ))}
      </Card>
      <Card>
        <SectionHeader title={t('settings.deletion.keptTitle')} />
        {KEPT.map((item) => (
          <IconLine key={item} icon={Archive} text={t(`settings.deletion.kept.${item}`)} />
        ))}
        {user?.isSuspended && <IconLine icon={Archive} text={t('settings.deletion.kept.suspension')} />}
      </Card>
    </>
  );
}
