import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { GuestCard } from '../../components/settings/GuestCard';
import { HelpGroup } from '../../components/settings/HelpGroup';
import { IdentityCard } from '../../components/settings/IdentityCard';
import { PreferencesGroup } from '../../components/settings/PreferencesGroup';
import { ProviderGroup } from '../../components/settings/ProviderGroup';
import { ReviewerGroup } from '../../components/settings/ReviewerGroup';
import { SessionGroup } from '../../components/settings/SessionGroup';
import { SuspensionNotice } from '../../components/settings/SuspensionNotice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { useCurrentUser, useSessionStore } from '../../stores/session';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <Screen
      header={<ScreenHeader isTab overline={t('settings.overline')} title={t('common.tabs.Account')} />}
    >
      <ScrollBody gap="page">
        {user ? <IdentityCard user={user} /> : <GuestCard isSignedIn={isSignedIn} />}
        {user?.isSuspended && <SuspensionNotice user={user} />}
        {user?.role === 'provider' && <ProviderGroup user={user} />}
        {user?.role === 'reviewer' && <ReviewerGroup />}
        <PreferencesGroup />
        <HelpGroup />
        {isSignedIn && <SessionGroup />}
        <Text variant="caption" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
