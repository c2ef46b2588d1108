import type { TFunction } from 'i18next';

import type { ServiceField } from '../../api/schema';
import { SERVICE_FIELDS } from '../../api/serviceFields';
import type { PillOption } from '../ui/PillGroup';

export function buildFieldOptions(
  t: TFunction,
  fields: ServiceField[] = SERVICE_FIELDS,
): PillOption<ServiceField>[] {
  return fields.map((field) => ({ value: field, label: t(`common.fields.${field}`) }));
}
