import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceField } from '../../api/schema';
import type { Conversation } from '../../hooks/assistant';
import { spacing } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { PillGroup } from '../ui/PillGroup';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SuggestedField } from './SuggestedField';

interface SuggestionCardProps {
  conversation: Conversation;
  field: ServiceField;
  onUse(): void;
}

export function SuggestionCard({ conversation, field, onUse }: SuggestionCardProps) {
  const { t } = useTranslation();
  const { suggestion, description, answerIndexes, chooseField, toggleAnswer } = conversation;
  // With a null field, the only question asks for the field, which is now chosen.
  const questions = suggestion?.field ? suggestion.questions : [];
  return (
    <Card testID="suggestion" style={styles.card}>
      <SuggestedField field={field} isSuggested={field === suggestion?.field} onChange={chooseField} />
      <Divider />
      <Column gap="none">
        <Text variant="overline">{t('assistant.description')}</Text>
        <Text aria-live="polite">{description}</Text>
      </Column>
      {questions.length > 0 && <Divider />}
      {questions.map(({ text, options }, questionIndex) => (
        <Column key={text} gap="sm">
          <Text variant="secondary">{text}</Text>
          <PillGroup
            label={text}
            options={options.map((label, value) => ({ label, value }))}
            value={answerIndexes[questionIndex] ?? null}
            onChange={(answerIndex) => toggleAnswer(questionIndex, answerIndex)}
          />
        </Column>
      ))}
      <Button isCompact label={t('assistant.useThis')} onPress={onUse} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
