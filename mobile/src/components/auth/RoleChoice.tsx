import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/schema';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export type SelectableRole = Exclude<Role, 'reviewer'>;

const ROLES = [
  { role: 'customer', icon: House },
  { role: 'provider', icon: Wrench },
] as const;

interface RoleChoiceProps {
  value: Role | null;
  onChange(role: SelectableRole): void;
}

export function RoleChoice({ value, onChange }: RoleChoiceProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="overline">{t('auth.onboarding.role')}</Text>
      <Row align="stretch" role="radiogroup" aria-label={t('auth.onboarding.role')}>
        {ROLES.map(({ role, icon }) => (
          <ChoiceCard
            key={role}
            icon={icon}
            title={t(`auth.onboarding.${role}`)}
            description={t(`auth.onboarding.${role}Text`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Row>
    </Column>
  );
}
