import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import { useAvailability } from '../../hooks/ownProvider';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function UnavailableNotice({ provider }: { provider: ProviderAccount }) {
  const { t } = useTranslation();
  const { setAvailable, isPending } = useAvailability(provider);
  return (
    <Notice
      tone="accent"
      icon={Moon}
      title={t('provider.availability.offTitle')}
      message={t('provider.availability.offText')}
    >
      <Button
        isCompact
        label={t('provider.availability.turnOn')}
        isLoading={isPending}
        onPress={() => setAvailable(true)}
      />
    </Notice>
  );
}
