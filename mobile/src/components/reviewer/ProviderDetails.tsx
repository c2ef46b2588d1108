import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import { formatName } from '../../format/names';
import { formatPhone } from '../../format/phone';
import { formatDateWithYear } from '../../format/time';
import { useLocationNames } from '../../hooks/locations';
import { useServiceAreaNames } from '../../hooks/useServiceAreaNames';
import { RatingLine } from '../providers/RatingLine';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

export function ProviderDetails({ account }: { account: ProviderAccount }) {
  const { t } = useTranslation();
  const { getCityName } = useLocationNames();
  const areaNames = useServiceAreaNames(account);
  return (
    <Card>
      <DetailRow label={t('auth.onboarding.name')} value={formatName(account.displayName)} />
      <DetailRow label={t('reviewer.provider.city')} value={getCityName(account.cityId)} />
      <DetailRow label={t('reviewer.provider.areas')} value={areaNames} />
      {account.phone && <DetailRow label={t('reviewer.provider.phone')} value={formatPhone(account.phone)} />}
      {account.approvedAt && (
        <DetailRow label={t('reviewer.provider.approvedAt')} value={formatDateWithYear(account.approvedAt)} />
      )}
      <Divider />
      {account.ratingCount > 0 && <RatingLine provider={account} showsJobCount />}
      <Text variant="secondary">{account.bio || t('reviewer.provider.noBio')}</Text>
    </Card>
  );
}
