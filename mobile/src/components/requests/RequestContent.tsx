import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../format/time';
import { useLocationNames } from '../../hooks/locations';
import type { RequestView } from '../../hooks/requests';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { FieldTitle } from './FieldTitle';
import { StatusTag } from './StatusTag';

interface RequestContentProps {
  request: RequestView;
  /** Passed for the customer. The provider sees the address with the customer's contact details. */
  addressText?: string | null;
}

/** What the customer sent. */
export function RequestContent({ request, addressText }: RequestContentProps) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  return (
    <Card>
      <FieldTitle field={request.field}>
        {request.view === 'participant' && <StatusTag status={request.status} />}
      </FieldTitle>
      <Text selectable>{request.description || t('requests.content.hidden')}</Text>
      <PhotoGrid paths={request.photos} />
      <Divider />
      <DetailRow label={t('requests.content.area')} value={getAreaName(request.areaId)} />
      {addressText ? <DetailRow label={t('requests.content.address')} value={addressText} /> : null}
      {request.preferredAt && (
        <DetailRow label={t('requests.content.preferredTime')} value={formatDateTime(request.preferredAt)} />
      )}
      <DetailRow label={t('requests.content.sentAt')} value={formatDateTime(request.createdAt)} />
    </Card>
  );
}
