import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import { SERVICE_FIELDS } from '../../api/serviceFields';
import { PillGroup } from '../ui/PillGroup';

interface FieldPillsProps {
  fields?: ServiceField[];
  value: ServiceField | null;
  onChange(field: ServiceField): void;
}

export function FieldPills({ fields = SERVICE_FIELDS, value, onChange }: FieldPillsProps) {
  const { t } = useTranslation();
  const options = fields.map((field) => ({ value: field, label: t(`common.fields.${field}`) }));
  return <PillGroup label={t('compose.field')} options={options} value={value} onChange={onChange} />;
}
