import { useTranslation } from 'react-i18next';

import type { ProviderAccount, ProviderStatus } from '../../api/schema';
import { Row } from '../ui/Stack';
import { Tag, type Tone } from '../ui/Tag';

const STATUS_TONES: Record<ProviderStatus, Tone> = {
  pending: 'accent',
  approved: 'success',
  rejected: 'warning',
  suspended: 'danger',
};

export function ProviderTags({ account: { status, kind, fields } }: { account: ProviderAccount }) {
  const { t } = useTranslation();
  return (
    <Row wraps gap="xs">
      <Tag label={t(`reviewer.status.${status}`)} tone={STATUS_TONES[status]} />
      <Tag label={t(`common.providerKinds.${kind}`)} />
      {fields.map((field) => (
        <Tag key={field} label={t(`common.fields.${field}`)} />
      ))}
    </Row>
  );
}
