import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse } from '../../api/schema';
import { useModerationMenu } from '../moderation/useModerationMenu';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface MessageMenu {
  openMenu(message: MessageResponse): void;
  sheets: ReactNode;
}

/** The actions on a received message. The caller renders `sheets`. */
export function useMessageMenu(): MessageMenu {
  const { t } = useTranslation();
  const [message, setMessage] = useState<MessageResponse>();
  const [isOpen, setIsOpen] = useState(false);
  const moderation = useModerationMenu({
    report: message && { subjectType: 'message', subjectId: message.id },
  });

  const openMenu = (selectedMessage: MessageResponse) => {
    setMessage(selectedMessage);
    setIsOpen(true);
  };
  const actionRows = moderation.menuItems.map((item) => (
    <ListRow
      key={item.title}
      {...item}
      trailing={null}
      onPress={() => {
        setIsOpen(false);
        item.onPress();
      }}
    />
  ));
  const sheets = (
    <>
      {isOpen && (
        <Sheet title={t('chat.messageOptions')} onClose={() => setIsOpen(false)} footer={actionRows}>
          {message?.text ? (
            <Text selectable color="textSecondary">
              {message.text}
            </Text>
          ) : null}
        </Sheet>
      )}
      {moderation.sheet}
    </>
  );
  return { openMenu, sheets };
}
