import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApplicationValues } from '../../forms/providerForm';
import { PhotoField } from '../photos/PhotoField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function IdentityField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ApplicationValues, 'identityPhoto'>({ name: 'identityPhoto' });
  return (
    <>
      <Text color="textSecondary">{t('application.identity.text')}</Text>
      <PhotoField
        label={t('application.identity.label')}
        purpose="identity"
        limit={1}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Notice
        tone="accent"
        icon={Lock}
        title={t('application.identity.privacyTitle')}
        message={t('application.identity.privacyText')}
      />
    </>
  );
}
