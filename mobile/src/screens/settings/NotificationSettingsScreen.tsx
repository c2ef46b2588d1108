import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import type { NotificationCategory, NotificationSettings } from '../../api/schema';
import { NOTIFICATION_ICONS } from '../../components/notifications/NotificationRow';
import { Hint } from '../../components/ui/Hint';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useNotificationSettings, useUpdateNotificationSetting } from '../../hooks/notifications';
import { useCurrentUser } from '../../stores/session';

/** Each role is shown the categories that it can receive. */
const CUSTOMER_CATEGORIES: NotificationCategory[] = ['offers', 'jobs', 'messages', 'reminders'];
const PROVIDER_CATEGORIES: NotificationCategory[] = ['requests', 'offers', 'jobs', 'messages'];

function SettingSwitch({ name, isOn }: { name: keyof NotificationSettings; isOn: boolean }) {
  const { t } = useTranslation();
  const update = useUpdateNotificationSetting(name);
  return (
    <SwitchRow
      icon={name === 'email' ? Mail : NOTIFICATION_ICONS[name]}
      title={t(`notifications.settings.${name}.title`)}
      description={t(`notifications.settings.${name}.description`)}
      isOn={update.isPending ? update.variables : isOn}
      onChange={(value) => update.mutate(value)}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const categories = useCurrentUser()?.role === 'provider' ? PROVIDER_CATEGORIES : CUSTOMER_CATEGORIES;
  const title = t('notifications.settings.title');
  const settings = query.data;
  if (!settings) {
    return (
      <QueryFallbackScreen
        title={title}
        query={query}
        skeleton={<SkeletonRows count={5} />}
        errorTitle={t('common.loadErrors.settings')}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollBody gap="xl">
        <Column gap="sm">
          <SectionHeader title={t('notifications.settings.categories')} />
          <Column gap="none">
            {categories.map((name) => (
              <SettingSwitch key={name} name={name} isOn={settings[name]} />
            ))}
          </Column>
          <Hint text={t('notifications.settings.mutedHint')} />
        </Column>
        <Column gap="sm">
          <SectionHeader title={t('notifications.settings.channels')} />
          <SettingSwitch name="email" isOn={settings.email} />
          <Hint text={t('notifications.settings.accountHint')} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
