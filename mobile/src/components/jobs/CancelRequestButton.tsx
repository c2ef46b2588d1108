import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function CancelRequestButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return <Button isCompact variant="danger" label={t('requests.cancel.action')} onPress={onPress} />;
}
