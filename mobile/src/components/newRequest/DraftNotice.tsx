import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestDraft } from '../../forms/requestDraft';
import type { DraftStatus } from '../../hooks/useRequestForm';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface DraftNoticeProps {
  status: DraftStatus;
  onRestore(previous: RequestDraft): void;
  onDiscard(): void;
}

export function DraftNotice({ status, onRestore, onDiscard }: DraftNoticeProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (status.kind === 'replaced') {
    const { previous, text } = status;
    return (
      <Notice icon={History} title={t('compose.draft.replaced')}>
        <Text variant="secondary" numberOfLines={2}>
          {text}
        </Text>
        <Button
          isCompact
          variant="secondary"
          label={t('compose.draft.restore')}
          onPress={() => onRestore(previous)}
        />
      </Notice>
    );
  }
  if (status.kind === 'new') return null;
  return (
    <Row>
      <Column grows>
        <Hint icon={History} text={t('compose.draft.restored')} />
      </Column>
      <Button
        isCompact
        variant="link"
        label={t('compose.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('compose.draft.discardTitle')}
          message={t('compose.draft.discardMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
