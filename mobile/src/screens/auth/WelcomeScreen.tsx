import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../components/locations/LocationPicker';
import { SelectedLocation } from '../../components/locations/SelectedLocation';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { changeLanguage } from '../../services/language';
import { type Location, usePreferencesStore } from '../../stores/preferences';

/** The first launch. Storing a location replaces this screen with the tabs. */
export function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const [location, setLocation] = useState<Location | null>(null);
  const otherLanguage = i18n.language === 'ar' ? 'en' : 'ar';
  return (
    <Screen
      header={
        <Row justify="space-between">
          <Row gap="md">
            <Logo />
            <Text variant="screenTitle">{t('common.appName')}</Text>
          </Row>
          <Button
            isCompact
            variant="secondary"
            label={t(`common.languages.${otherLanguage}`)}
            onPress={() => void changeLanguage(otherLanguage)}
          />
        </Row>
      }
      footer={
        <>
          <SelectedLocation location={location} />
          <Button
            label={t('common.continue')}
            isDisabled={!location}
            onPress={() => usePreferencesStore.setState({ location })}
          />
        </>
      }
    >
      <ScrollBody>
        <Column gap="none">
          <Text variant="screenTitle" role="heading">
            {t('auth.location.question')}
          </Text>
          <Text variant="secondary">{t('auth.location.intro')}</Text>
        </Column>
        <LocationPicker value={location} onChange={setLocation} />
      </ScrollBody>
    </Screen>
  );
}
