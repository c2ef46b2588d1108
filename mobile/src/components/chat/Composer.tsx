import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { ThreadResponse } from '../../api/schema';
import { countCharacters } from '../../format/text';
import { LIMITS } from '../../forms/limits';
import { enqueueMessage } from '../../services/queue';
import { showErrorToast } from '../../services/toasts';
import { appendToChatDraft, setChatDraft, useChatDraft } from '../../stores/chatDrafts';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { MessageInput } from '../ui/MessageInput';

const PHOTOS_PER_SELECTION = 4;

export function Composer({ thread }: { thread: ThreadResponse }) {
  const { t } = useTranslation();
  const { requestId, providerId } = thread;
  const draft = useChatDraft(thread);
  const picker = usePhotoPicker({
    limit: PHOTOS_PER_SELECTION,
    onPick: (photo) =>
      void enqueueMessage({ requestId, providerId, text: null }, photo).catch(showErrorToast),
  });
  const isTooLong = countCharacters(draft) > LIMITS.messageLength;

  const sendText = () => {
    setChatDraft(thread, '');
    enqueueMessage({ requestId, providerId, text: draft.trim() }).catch((error: unknown) => {
      appendToChatDraft(thread, draft);
      showErrorToast(error);
    });
  };
  return (
    <>
      {thread.masksContacts && <Hint icon={ShieldCheck} text={t('chat.maskingNotice')} />}
      {picker.pendingCount > 0 && <Hint icon={Camera} text={t('chat.preparingPhoto')} />}
      <MessageInput
        aria-label={t('chat.messageLabel')}
        placeholder={t('chat.placeholder')}
        value={draft}
        onChangeText={(text) => setChatDraft(thread, text)}
        error={isTooLong ? t('common.form.tooLong', { maxLength: LIMITS.messageLength }) : undefined}
        sendLabel={t('chat.send')}
        onSend={sendText}
      >
        <IconButton icon={Camera} variant="round" label={t('chat.addPhoto')} onPress={picker.openPicker} />
      </MessageInput>
      {picker.sheet}
    </>
  );
}
