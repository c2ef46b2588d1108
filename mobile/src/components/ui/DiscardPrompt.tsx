import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Hint } from './Hint';
import { Row } from './Stack';

/** The footer of a sheet that asks whether to discard typed text. */
export function DiscardPrompt({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Hint tone="danger" text={t('common.discard.text')} />
      <Row align="stretch">
        <Button grows variant="danger" label={t('common.discard.confirm')} onPress={onDiscard} />
        <Button grows variant="secondary" label={t('common.discard.keep')} onPress={onKeep} />
      </Row>
    </>
  );
}
