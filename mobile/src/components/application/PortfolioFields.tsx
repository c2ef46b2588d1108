import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../forms/limits';
import type { ProfileValues } from '../../forms/providerForm';
import { PhotoField } from '../photos/PhotoField';
import { Hint } from '../ui/Hint';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

export function PortfolioFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  const { field, fieldState } = useController({ control, name: 'portfolio' });
  return (
    <>
      <Column gap="sm">
        <TextField
          control={control}
          name="bio"
          label={t('application.bio.label')}
          placeholder={t('application.bio.placeholder')}
          characterLimit={LIMITS.bioLength}
          multiline
        />
        <Hint text={t('application.bio.hint')} />
      </Column>
      <PhotoField
        label={t('application.portfolio.label')}
        purpose="portfolio"
        limit={LIMITS.portfolioPhotoCount}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
