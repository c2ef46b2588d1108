import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/schema';
import { formatPhone } from '../../format/phone';
import { isolateLtr } from '../../format/text';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function IdentityCard({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.displayName} size={56} />
        <Column gap="none" grows>
          <Text variant="overline">{t(`settings.roles.${user.role ?? 'customer'}`)}</Text>
          <Text variant="cardTitle" weight="bold" numberOfLines={2}>
            {user.displayName}
          </Text>
          {user.phone && <Text variant="secondary">{formatPhone(user.phone)}</Text>}
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {user.email && isolateLtr(user.email)}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          size={18}
          label={t('settings.edit.title')}
          onPress={() => navigation.navigate('EditAccount')}
        />
      </Row>
    </Card>
  );
}
