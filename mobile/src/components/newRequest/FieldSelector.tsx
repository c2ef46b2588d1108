import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import type { RequestControl } from '../../hooks/useRequestForm';
import { buildFieldOptions } from '../requests/fieldOptions';
import { PillField } from '../ui/PillField';

interface FieldSelectorProps {
  control: RequestControl;
  /** Every field by default. */
  fields?: ServiceField[];
}

export function FieldSelector({ control, fields }: FieldSelectorProps) {
  const { t } = useTranslation();
  return (
    <PillField
      control={control}
      name="field"
      label={t('compose.field')}
      options={buildFieldOptions(t, fields)}
    />
  );
}
