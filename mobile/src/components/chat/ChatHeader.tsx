import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest, ThreadResponse } from '../../api/schema';
import { formatName } from '../../format/names';
import { joinWithDots } from '../../format/text';
import type { RequestView } from '../../hooks/requests';
import { callPhone } from '../../services/links';
import { useModerationMenu } from '../moderation/useModerationMenu';
import { IconButton } from '../ui/IconButton';
import { OverflowMenu } from '../ui/OverflowMenu';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ChatHeaderProps {
  thread: ThreadResponse;
  request?: RequestView;
  job?: ParticipantRequest;
}

export function ChatHeader({ thread, request, job }: ChatHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestId, counterpartId, counterpartName } = thread;
  const moderation = useModerationMenu({
    block: counterpartName === null ? undefined : { userId: counterpartId, name: counterpartName },
  });
  const phone = counterpartId === thread.providerId ? job?.provider?.phone : job?.customer.phone;
  const requestItem = {
    title: t('chat.viewRequest'),
    icon: ClipboardList,
    onPress: () => navigation.navigate('Request', { requestId }, { pop: true }),
  };
  return (
    <>
      <ScreenHeader
        title={formatName(counterpartName)}
        overline={
          request &&
          joinWithDots(t(`common.fields.${request.field}`), job && t(`requests.status.${job.status}`))
        }
      >
        {phone && (
          <IconButton icon={Phone} label={t('requests.contact.call')} onPress={() => callPhone(phone)} />
        )}
        <OverflowMenu items={[requestItem, ...moderation.menuItems]} />
      </ScreenHeader>
      {moderation.sheet}
    </>
  );
}
