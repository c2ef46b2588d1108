import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/schema';
import { openPublicPage } from '../../services/links';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';

export function SuspensionNotice({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const message = t(
    user.role === 'provider' ? 'settings.suspension.providerText' : 'settings.suspension.customerText',
  );
  return (
    <Notice icon={Ban} tone="danger" title={t('settings.suspension.title')} message={message}>
      <Quote text={user.suspensionReason} />
      <Button
        isCompact
        variant="secondary"
        label={t('settings.suspension.contactSupport')}
        onPress={() => openPublicPage('support')}
      />
    </Notice>
  );
}
