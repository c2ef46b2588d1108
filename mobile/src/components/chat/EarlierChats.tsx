import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatName } from '../../format/names';
import { useThreads } from '../../hooks/chat';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChatButton } from './ChatButton';

/** The customer's read-only threads with the providers who did not get the job. */
export function EarlierChats({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const threads = useThreads(request.id).data?.filter(
    ({ providerId }) => providerId !== request.provider?.id,
  );
  if (!threads?.length) return null;
  return (
    <Card testID="earlier-chats">
      <SectionHeader title={t('requests.contact.earlierChats')} />
      {threads.map(({ providerId, counterpartName }) => (
        <Row key={providerId} justify="space-between">
          <Text weight="semibold" numberOfLines={2}>
            {formatName(counterpartName)}
          </Text>
          <ChatButton requestId={request.id} providerId={providerId} />
        </Row>
      ))}
    </Card>
  );
}
