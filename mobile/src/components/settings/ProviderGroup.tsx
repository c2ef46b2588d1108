import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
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
