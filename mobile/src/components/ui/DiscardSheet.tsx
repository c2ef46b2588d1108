import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Row } from './Stack';
import { Text } from './Text';

/** Asks whether to discard unsaved input. Closing it keeps the input. */
export function DiscardSheet({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  const buttons = (
    <Row align="stretch">
      <Button grows variant="danger" label={t('common.discard.confirm')} onPress={onDiscard} />
      <Button grows variant="secondary" label={t('common.discard.keep')} onPress={onKeep} />
    </Row>
  );
  return (
    <SheetFrame title={t('common.discard.title')} onClose={onKeep} footer={buttons}>
      <Text color="textSecondary">{t('common.discard.text')}</Text>
    </SheetFrame>
  );
}
