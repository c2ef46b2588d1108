import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '../../components/auth/ContactFields';
import { Button } from '../../components/ui/Button';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useContactForm } from '../../hooks/useContactForm';
import { continueSignIn } from '../../navigation/signInFlow';
import { openPublicPage } from '../../services/links';
import { usePreferencesStore } from '../../stores/preferences';

const ROLES = [
  { value: 'customer', icon: House },
  { value: 'provider', icon: Wrench },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { language, location } = usePreferencesStore();
  const { form, submit, isSubmitting } = useContactForm(continueSignIn);
  const [role, setRole] = useState<'customer' | 'provider'>('customer');
  const completeOnboarding = () => submit({ ...location, role, locale: language, acceptsTerms: true });
  return (
    <Screen
      header={<ScreenHeader overline={t('auth.onboarding.overline')} title={t('auth.onboarding.title')} />}
      footer={
        <Button label={t('auth.onboarding.submit')} isLoading={isSubmitting} onPress={completeOnboarding} />
      }
    >
      <ScrollBody gap="lg">
        <Column gap="sm">
          <Text variant="overline">{t('auth.onboarding.role')}</Text>
          <Row align="stretch" role="radiogroup" aria-label={t('auth.onboarding.role')}>
            {ROLES.map(({ value, icon }) => (
              <ChoiceCard
                key={value}
                icon={icon}
                title={t(`auth.onboarding.${value}`)}
                description={t(`auth.onboarding.${value}Text`)}
                isSelected={role === value}
                onPress={() => setRole(value)}
              />
            ))}
          </Row>
        </Column>
        <ContactFields control={form.control} />
        <Column gap="none" grows justify="flex-end">
          <Text variant="secondary" align="center">
            {t('auth.onboarding.termsNotice')}
          </Text>
          <Row wraps gap="none" justify="center">
            <Button
              isCompact
              variant="link"
              label={t('auth.onboarding.terms')}
              onPress={() => openPublicPage('terms')}
            />
            <Button
              isCompact
              variant="link"
              label={t('auth.onboarding.privacy')}
              onPress={() => openPublicPage('privacy')}
            />
          </Row>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
