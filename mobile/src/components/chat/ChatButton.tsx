import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { useThread } from '../../hooks/chat';
import { IconButton } from '../ui/IconButton';

interface ChatButtonProps {
  requestId: string;
  providerId: string;
  variant?: 'square' | 'round';
}

export function ChatButton({ requestId, providerId, variant }: ChatButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thread = useThread(requestId, providerId).data;
  return (
    <IconButton
      icon={MessageCircle}
      variant={variant}
      label={t('requests.contact.chat')}
      badgeCount={thread?.unreadCount}
      onPress={() => navigation.navigate('Chat', { requestId, providerId })}
    />
  );
}
