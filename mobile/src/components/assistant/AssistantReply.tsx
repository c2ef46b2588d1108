import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import type { Conversation } from '../../hooks/assistant';
import { getCandidateFields } from '../../services/assistantDescription';
import { FieldPills } from '../requests/FieldPills';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { AssistantBubble } from './AssistantBubble';
import { EmergencyNotice } from './EmergencyNotice';
import { SafetyAdvice } from './SafetyAdvice';
import { SuggestionCard } from './SuggestionCard';

interface AssistantReplyProps {
  conversation: Conversation;
  onUse(field: ServiceField): void;
}

/** The response to the last message. */
export function AssistantReply({ conversation, onUse }: AssistantReplyProps) {
  const { t } = useTranslation();
  const { status, suggestion, field, isHazard, chooseField, retry } = conversation;
  return (
    <>
      {isHazard && <SafetyAdvice />}
      {status === 'pending' && <AssistantBubble role="status" text={t('assistant.pending')} />}
      {status === 'error' && (
        <Notice icon={CloudOff} title={t('assistant.unavailable')} message={t('assistant.textKept')}>
          {!field && <FieldPills value={null} onChange={chooseField} />}
          <Button isCompact variant="link" label={t('common.retry')} onPress={retry} />
        </Notice>
      )}
      {suggestion && !field && (
        <>
          <AssistantBubble text={suggestion.questions[0]?.text ?? t('assistant.chooseField')} />
          <FieldPills fields={getCandidateFields(suggestion)} value={null} onChange={chooseField} />
        </>
      )}
      {field && status !== 'pending' && (
        <SuggestionCard conversation={conversation} field={field} onUse={() => onUse(field)} />
      )}
      {status === 'error' && !isHazard && <EmergencyNotice />}
    </>
  );
}
