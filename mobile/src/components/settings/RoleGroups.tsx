import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/schema';
import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function ProviderGroup({ user: { id, providerStatus } }: { user: UserResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (providerStatus === 'suspended') return null;
  return (
    <SettingsGroup title={t('settings.provider.group')}>
      {providerStatus === 'approved' ? (
        <>
          <ListRow
            icon={Wrench}
            title={t('settings.provider.edit')}
            description={t('settings.provider.editText')}
            onPress={() => navigation.navigate('ProviderProfileEdit')}
          />
          <ListRow
            icon={Eye}
            title={t('settings.provider.preview')}
            description={t('settings.provider.previewText')}
            onPress={() => navigation.navigate('ProviderProfile', { providerId: id })}
          />
        </>
      ) : (
        <ListRow
          icon={IdCard}
          title={t('settings.provider.application')}
          description={t(`settings.provider.applicationStatus.${providerStatus ?? 'none'}`)}
          onPress={() => navigation.navigate('ProviderApplication')}
        />
      )}
    </SettingsGroup>
  );
}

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
