import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceField } from '../../api/schema';
import { SERVICE_FIELDS } from '../../api/serviceFields';
import { spacing } from '../../theme/layout';
import { FIELD_ICONS } from '../requests/fieldIcons';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function FieldGrid({ onSelect }: { onSelect(field: ServiceField): void }) {
  const { t } = useTranslation();
  return (
    <Row wraps align="stretch">
      {SERVICE_FIELDS.map((field) => (
        <Card key={field} onPress={() => onSelect(field)} style={styles.tile}>
          <Icon icon={FIELD_ICONS[field]} size={24} />
          <Text variant="secondary" weight="semibold" color="text" align="center">
            {t(`common.fields.${field}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.lg,
  },
});
