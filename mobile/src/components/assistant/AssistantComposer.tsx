import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { countCharacters } from '../../format/text';
import { LIMITS } from '../../forms/limits';
import type { Conversation } from '../../hooks/assistant';
import { joinSentences } from '../../services/assistantDescription';
import { spacing } from '../../theme/layout';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Stack';

interface AssistantComposerProps {
  conversation: Conversation;
  initialText?: string;
}

export function AssistantComposer({ conversation, initialText = '' }: AssistantComposerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const message = text.trim();
  const totalLength = countCharacters(joinSentences(conversation.description, message));
  const isTooLong = message !== '' && totalLength > LIMITS.assistantTextLength;
  const canSend = message !== '' && !isTooLong && conversation.status !== 'pending';

  const sendMessage = () => {
    if (!canSend) return;
    conversation.sendMessage(message);
    setText('');
    Keyboard.dismiss();
  };
  return (
    <>
      {isTooLong && (
        <Hint tone="danger" text={t('assistant.tooLong', { maxLength: LIMITS.assistantTextLength })} />
      )}
      <Row>
        <Input
          aria-label={t('assistant.inputLabel')}
          placeholder={t(conversation.status === 'idle' ? 'assistant.placeholder' : 'assistant.followUp')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendMessage}
          returnKeyType="send"
          hasError={isTooLong}
          frameStyle={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          isDirectional
          variant="accent"
          label={t('assistant.send')}
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: spacing.lg, borderRadius: spacing.xl },
});
