import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatShortDateTime } from '../../format/time';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Shown until the provider arrives. `children` is a control at its end. */
export function ArrivalCard({ request, children }: { request: ParticipantRequest; children?: ReactNode }) {
  const { t } = useTranslation();
  const { status, expectedArrivalAt, delayReason } = request;
  if (!expectedArrivalAt || (status !== 'accepted' && status !== 'on_the_way')) return null;
  return (
    <Card variant="accent" testID="arrival">
      <Row wraps justify="space-between">
        <Column gap="none">
          <Text variant="overline" color="accent">
            {t(delayReason ? 'requests.job.newArrival' : 'requests.job.arrival')}
          </Text>
          <Text variant="screenTitle">{formatShortDateTime(expectedArrivalAt)}</Text>
        </Column>
        {children}
      </Row>
      {delayReason && (
        <Text variant="secondary">
          {t('requests.job.delayedBy', { reason: t(`requests.delayReasons.${delayReason}`) })}
        </Text>
      )}
    </Card>
  );
}
