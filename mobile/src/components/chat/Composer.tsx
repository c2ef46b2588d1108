import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ThreadResponse } from '../../api/schema';
import { countCharacters } from '../../format/text';
import { LIMITS } from '../../forms/limits';
import { enqueueMessage } from '../../services/queue';
import { showErrorToast } from '../../services/toasts';
import { appendToChatDraft, setChatDraft, useChatDraft } from '../../stores/chatDrafts';
import { TOUCH_TARGET } from '../../theme/layout';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Stack';

const PHOTOS_PER_SELECTION = 4;
/** About five lines. Longer text scrolls inside the input. */
const MAX_INPUT_HEIGHT = 132;

export function Composer({ thread }: { thread: ThreadResponse }) {
  const { t } = useTranslation();
  const { requestId, providerId } = thread;
  const draft = useChatDraft(thread);
  const picker = usePhotoPicker({
    limit: PHOTOS_PER_SELECTION,
    onPick: (photo) =>
      void enqueueMessage({ requestId, providerId, text: null }, photo).catch(showErrorToast),
  });
  const length = countCharacters(draft);
  const isTooLong = length > LIMITS.messageLength;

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
      <Row align="flex-end">
        <IconButton icon={Camera} variant="round" label={t('chat.addPhoto')} onPress={picker.openPicker} />
        <Input
          multiline
          aria-label={t('chat.messageLabel')}
          placeholder={t('chat.placeholder')}
          value={draft}
          onChangeText={(text) => setChatDraft(thread, text)}
          hasError={isTooLong}
          frameStyle={styles.frame}
          style={styles.input}
        />
        <IconButton
          icon={Send}
          isDirectional
          variant="accent"
          label={t('chat.send')}
          isDisabled={length === 0 || isTooLong}
          onPress={sendText}
        />
      </Row>
      {isTooLong && (
        <Hint tone="danger" text={t('common.form.tooLong', { maxLength: LIMITS.messageLength })} />
      )}
      {picker.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingTop: 10, paddingBottom: 10 },
});
