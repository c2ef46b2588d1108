import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import { FIELD_ICONS } from '../requests/fieldIcons';
import { FieldPills } from '../requests/FieldPills';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SuggestedFieldProps {
  field: ServiceField;
  /** False if the user chose the field. */
  isSuggested: boolean;
  onChange(field: ServiceField): void;
}

export function SuggestedField({ field, isSuggested, onChange }: SuggestedFieldProps) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const selectField = (nextField: ServiceField) => {
    onChange(nextField);
    setIsChanging(false);
  };
  return (
    <Row gap="md">
      <IconTile icon={FIELD_ICONS[field]} size={44} tone="accent" />
      <Column gap="none" grows>
        <Text variant="overline">{t(isSuggested ? 'assistant.suggestedField' : 'compose.field')}</Text>
        <Text variant="cardTitle">{t(`common.fields.${field}`)}</Text>
      </Column>
      <Button isCompact variant="link" label={t('assistant.change')} onPress={() => setIsChanging(true)} />
      {isChanging && (
        <Sheet title={t('assistant.chooseField')} onClose={() => setIsChanging(false)}>
          <FieldPills value={field} onChange={selectField} />
        </Sheet>
      )}
    </Row>
  );
}
