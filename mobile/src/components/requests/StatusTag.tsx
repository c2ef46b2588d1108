import { useTranslation } from 'react-i18next';

import type { RequestStatus } from '../../api/schema';
import { Tag, type Tone } from '../ui/Tag';

const FINAL_TONES: Partial<Record<RequestStatus, Tone>> = {
  closed: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function StatusTag({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`requests.status.${status}`)} tone={FINAL_TONES[status] ?? 'accent'} />;
}
