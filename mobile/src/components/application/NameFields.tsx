import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ApplicationValues, PROVIDER_KINDS } from '../../forms/providerForm';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Hint } from '../ui/Hint';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const KIND_ICONS = { craftsperson: Wrench, shop: Store };

export function NameFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  const { field } = useController({ control, name: 'kind' });
  return (
    <>
      <Column gap="sm">
        <Text variant="overline">{t('application.kind.label')}</Text>
        <Row align="stretch" role="radiogroup" aria-label={t('application.kind.label')}>
          {PROVIDER_KINDS.map((kind) => (
            <ChoiceCard
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`common.providerKinds.${kind}`)}
              description={t(`application.kind.${kind}`)}
              isSelected={field.value === kind}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </Row>
      </Column>
      <Column gap="sm">
        <TextField
          control={control}
          name="displayName"
          label={t('application.name.label')}
          autoComplete="name"
        />
        <Hint text={t('application.name.hint')} />
      </Column>
    </>
  );
}
