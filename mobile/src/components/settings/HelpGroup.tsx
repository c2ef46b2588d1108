import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { openPublicPage } from '../../services/links';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

const PAGES = [
  { page: 'support', icon: LifeBuoy, titleKey: 'settings.support' },
  { page: 'terms', icon: FileText, titleKey: 'auth.onboarding.terms' },
  { page: 'privacy', icon: Shield, titleKey: 'auth.onboarding.privacy' },
] as const;

export function HelpGroup() {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.helpGroup')}>
      {PAGES.map(({ page, icon, titleKey }) => (
        <ListRow
          key={page}
          icon={icon}
          title={t(titleKey)}
          trailing={<Icon icon={ArrowUpRight} size={18} color="textTertiary" />}
          onPress={() => openPublicPage(page)}
        />
      ))}
    </SettingsGroup>
  );
}
