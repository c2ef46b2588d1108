import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import type { RequestControl } from '../../hooks/useRequestForm';
import { FieldPills } from '../requests/FieldPills';
import { Hint } from '../ui/Hint';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FieldSelectorProps {
  control: RequestControl;
  /** Every field by default. */
  fields?: ServiceField[];
}

export function FieldSelector({ control, fields }: FieldSelectorProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'field' });
  return (
    <Column gap="sm">
      <Text variant="overline">{t('compose.field')}</Text>
      <FieldPills fields={fields} value={value} onChange={onChange} />
      {error?.message ? <Hint tone="danger" text={error.message} /> : null}
    </Column>
  );
}
