import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SERVICE_FIELDS } from '../../api/serviceFields';
import type { ProfileValues } from '../../forms/providerForm';
import { FIELD_ICONS } from '../requests/fieldIcons';
import { Hint } from '../ui/Hint';
import { Column } from '../ui/Stack';
import { CheckboxPills } from './CheckboxPills';

export function ServiceFieldPicker() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileValues, 'fields'>({ name: 'fields' });
  return (
    <Column>
      <CheckboxPills
        label={t('application.steps.fields.label')}
        options={SERVICE_FIELDS.map((value) => ({
          value,
          label: t(`common.fields.${value}`),
          icon: FIELD_ICONS[value],
        }))}
        values={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Hint text={t('application.fields.hint')} />
    </Column>
  );
}
