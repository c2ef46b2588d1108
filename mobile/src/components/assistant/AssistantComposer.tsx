import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { countCharacters } from '../../format/text';
import { LIMITS } from '../../forms/limits';
import type { Conversation } from '../../hooks/assistant';
import { joinSentences } from '../../services/assistantDescription';
import { MessageInput } from '../ui/MessageInput';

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

  const sendMessage = () => {
    conversation.sendMessage(message);
    setText('');
    Keyboard.dismiss();
  };
  return (
    <MessageInput
      aria-label={t('assistant.inputLabel')}
      placeholder={t(conversation.status === 'idle' ? 'assistant.placeholder' : 'assistant.followUp')}
      value={text}
      onChangeText={setText}
      error={isTooLong ? t('assistant.tooLong', { maxLength: LIMITS.assistantTextLength }) : undefined}
      isSending={conversation.status === 'pending'}
      sendLabel={t('assistant.send')}
      onSend={sendMessage}
    />
  );
}
