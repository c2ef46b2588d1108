import Lock from 'lucide-react-native/icons/lock';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactValues } from '../../hooks/useContactForm';
import { Hint } from '../ui/Hint';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

interface ContactFieldsProps {
  control: Control<ContactValues>;
  isNameLocked?: boolean;
  hasPhone?: boolean;
}

export function ContactFields({ control, isNameLocked, hasPhone = true }: ContactFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm">
        <TextField
          control={control}
          name="displayName"
          label={t('auth.onboarding.name')}
          autoComplete="name"
          readOnly={isNameLocked}
        />
        {isNameLocked && <Hint icon={Lock} text={t('errors.name_locked')} />}
      </Column>
      {hasPhone && (
        <Column gap="sm">
          <TextField
            control={control}
            name="phone"
            label={t('auth.onboarding.phone')}
            placeholder="059XXXXXXX"
            inputMode="tel"
            autoComplete="tel"
          />
          <Hint icon={Lock} text={t('auth.onboarding.phoneHint')} />
        </Column>
      )}
    </>
  );
}
