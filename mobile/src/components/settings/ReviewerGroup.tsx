import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function ReviewerGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.reviewerGroup')}>
      <ListRow
        icon={ScrollText}
        title={t('reviewer.audit.title')}
        onPress={() => navigation.navigate('AuditLog')}
      />
      <ListRow
        icon={UserRoundX}
        title={t('reviewer.customers.title')}
        onPress={() => navigation.navigate('SuspendedCustomers')}
      />
    </SettingsGroup>
  );
}
