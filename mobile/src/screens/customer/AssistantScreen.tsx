import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import type { ServiceField } from '../../api/schema';
import { AssistantBubble } from '../../components/assistant/AssistantBubble';
import { AssistantComposer } from '../../components/assistant/AssistantComposer';
import { AssistantReply } from '../../components/assistant/AssistantReply';
import { FIELD_ICONS } from '../../components/requests/fieldIcons';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { bodyStyles } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Column } from '../../components/ui/Stack';
import { useConversation } from '../../hooks/assistant';
import type { ScreenProps } from '../../navigation/routes';
import { requireAccount } from '../../navigation/signInFlow';
import { spacing } from '../../theme/layout';

const EXAMPLE_FIELDS = ['plumbing', 'electric', 'hvac'] as const;
const MAX_VISIBLE_MESSAGE_HEIGHT = 100;

export function AssistantScreen({ navigation, route }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const conversation = useConversation();
  const { messages, status, description } = conversation;

  // Scrolling to the last message instead of the end keeps the start of a long reply visible.
  const scrollView = useRef<ScrollView>(null);
  const [scrollY, setScrollY] = useState(0);
  const measureLastMessage = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScrollY(layout.y + Math.max(0, layout.height - MAX_VISIBLE_MESSAGE_HEIGHT));
  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollY });
  }, [scrollY, status]);

  // popTo returns to an open form, and otherwise replaces this screen with a new one.
  const fillForm = (field: ServiceField) =>
    requireAccount(() =>
      navigation.popTo('NewRequest', { prefill: { field, description } }, { merge: true }),
    );

  return (
    <Screen
      header={
        <ScreenHeader overline={t('assistant.overline')} title={t('assistant.title')}>
          {status !== 'idle' && (
            <IconButton icon={RotateCcw} label={t('assistant.startOver')} onPress={conversation.reset} />
          )}
        </ScreenHeader>
      }
      footer={<AssistantComposer conversation={conversation} initialText={route.params?.text} />}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[bodyStyles.content, styles.content]}
      >
        <AssistantBubble text={t('assistant.greeting')} />
        {messages.map((message, index) => (
          <AssistantBubble
            key={index}
            isFromUser
            text={message}
            onLayout={index === messages.length - 1 ? measureLastMessage : undefined}
          />
        ))}
        {status === 'idle' ? (
          <Column gap="none" style={styles.examples}>
            <SectionHeader title={t('assistant.examples.title')} />
            {EXAMPLE_FIELDS.map((field) => (
              <ListRow
                key={field}
                icon={FIELD_ICONS[field]}
                title={t(`assistant.examples.${field}`)}
                onPress={() => conversation.sendMessage(t(`assistant.examples.${field}`))}
              />
            ))}
          </Column>
        ) : (
          <AssistantReply conversation={conversation} onUse={fillForm} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  examples: { marginTop: spacing.md },
});
