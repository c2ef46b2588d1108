import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatName } from '../../format/names';
import { formatPhone } from '../../format/phone';
import { callPhone } from '../../services/links';
import { ChatButton } from '../chat/ChatButton';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** On a narrower screen the phone number would wrap. */
const MIN_WIDTH_FOR_AVATAR = 350;

interface ContactCardProps {
  requestId: string;
  providerId: string;
  contact: { displayName: string | null; phone: string | null };
  children?: ReactNode;
}

/** The other participant of a job. */
export function ContactCard({
  requestId,
  providerId,
  contact: { displayName, phone },
  children,
}: ContactCardProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsAvatar = width / fontScale >= MIN_WIDTH_FOR_AVATAR;
  return (
    <Card>
      <Row>
        <Row gap="md" grows>
          {showsAvatar && <Avatar name={displayName} />}
          <Column gap="none" grows>
            <Text variant="cardTitle" numberOfLines={2}>
              {formatName(displayName)}
            </Text>
            {phone && <Text variant="secondary">{formatPhone(phone)}</Text>}
          </Column>
        </Row>
        {phone && (
          <IconButton icon={Phone} label={t('requests.contact.call')} onPress={() => callPhone(phone)} />
        )}
        <ChatButton requestId={requestId} providerId={providerId} />
      </Row>
      {children}
    </Card>
  );
}
