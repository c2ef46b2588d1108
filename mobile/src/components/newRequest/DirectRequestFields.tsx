import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import { formatName } from '../../format/names';
import { useProviderProfile } from '../../hooks/providers';
import type { RequestForm } from '../../hooks/useRequestForm';
import { RatingLine } from '../providers/RatingLine';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FieldSelector } from './FieldSelector';

/** The provider of a direct request, and the choice among that provider's fields. */
export function DirectRequestFields({ form, providerId }: { form: RequestForm; providerId: string }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const target = useController({ control, name: 'targetProviderId' });
  const field = useWatch({ control, name: 'field' });
  const { data: provider, error, isLoading } = useProviderProfile(providerId);
  const fields = provider?.fields;

  useEffect(() => {
    if (!fields || (field && fields.includes(field))) return;
    const onlyField = fields.length === 1 ? (fields[0] ?? null) : null;
    if (onlyField !== field) setValue('field', onlyField);
  }, [fields, field, setValue]);

  const isUnavailable = target.fieldState.invalid || isNotFoundError(error) || provider?.available === false;
  return (
    <>
      <Card variant="accent">
        <Row gap="md">
          <Avatar name={provider?.displayName ?? null} />
          <Column gap="none" grows>
            {isLoading ? (
              <Skeleton width="50%" />
            ) : (
              <Text variant="cardTitle">
                {provider ? formatName(provider.displayName) : t('compose.direct.chosenProvider')}
              </Text>
            )}
            {provider && <RatingLine provider={provider} />}
          </Column>
        </Row>
        {isUnavailable && <Hint tone="danger" text={t('errors.provider_unavailable')} />}
        <Button
          isCompact
          variant="secondary"
          icon={Users}
          label={t('compose.direct.sendToEveryone')}
          onPress={() => target.field.onChange(null)}
        />
      </Card>
      <FieldSelector control={control} fields={fields} />
    </>
  );
}
