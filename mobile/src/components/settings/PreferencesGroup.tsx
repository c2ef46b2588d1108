import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useLocationNames } from '../../hooks/locations';
import { changeLanguage } from '../../services/language';
import { usePreferencesStore } from '../../stores/preferences';
import { useCurrentUser } from '../../stores/session';
import { ListRow } from '../ui/ListRow';
import { OptionRow } from './OptionRow';
import { SettingsGroup } from './SettingsGroup';

const LANGUAGES = ['ar', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCurrentUser()?.role;
  const { language, theme, location } = usePreferencesStore();
  const { getAreaName } = useLocationNames();
  return (
    <SettingsGroup title={t('settings.preferencesGroup')}>
      {role !== 'reviewer' && (
        <ListRow
          icon={MapPin}
          title={t('auth.location.title')}
          value={getAreaName(location?.areaId)}
          onPress={() => navigation.navigate('Location')}
        />
      )}
      <OptionRow
        icon={Languages}
        title={t('settings.language.title')}
        hint={t('settings.language.hint')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={language}
        onChange={(value) => void changeLanguage(value)}
      />
      <OptionRow
        icon={SunMoon}
        title={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => void usePreferencesStore.setState({ theme: value })}
      />
      {(role === 'customer' || role === 'provider') && (
        <>
          <ListRow
            icon={Bell}
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={Ban}
            title={t('settings.blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </>
      )}
    </SettingsGroup>
  );
}
