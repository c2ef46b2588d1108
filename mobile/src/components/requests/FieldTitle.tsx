import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceField } from '../../api/schema';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FIELD_ICONS } from './fieldIcons';

/** The first row of a request's card. `children` is a tag at its end. */
export function FieldTitle({ field, children }: { field: ServiceField; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Row wraps justify="space-between">
      <Row>
        <Icon icon={FIELD_ICONS[field]} size={18} />
        <Text variant="cardTitle">{t(`common.fields.${field}`)}</Text>
      </Row>
      {children}
    </Row>
  );
}
