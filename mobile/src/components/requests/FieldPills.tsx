import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import { PillGroup } from '../ui/PillGroup';
import { buildFieldOptions } from './fieldOptions';

interface FieldPillsProps {
  /** Every field by default. */
  fields?: ServiceField[];
  value: ServiceField | null;
  onChange(field: ServiceField): void;
}

export function FieldPills({ fields, value, onChange }: FieldPillsProps) {
  const { t } = useTranslation();
  return (
    <PillGroup
      label={t('compose.field')}
      options={buildFieldOptions(t, fields)}
      value={value}
      onChange={onChange}
    />
  );
}
