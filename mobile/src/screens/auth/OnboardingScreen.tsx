import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '../../components/auth/ContactFields';
import { RoleChoice, type SelectableRole } from '../../components/auth/RoleChoice';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useContactForm } from '../../hooks/useContactForm';
import { continueSignIn } from '../../navigation/signInFlow';
import { openPublicPage } from '../../services/links';
import { usePreferencesStore } from '../../stores/preferences';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { language, location } = usePreferencesStore();
  const { form, submit, isSubmitting } = useContactForm(continueSignIn);
  const [role, setRole] = useState<SelectableRole>('customer');
  const completeOnboarding = () => submit({ ...location, role, locale: language, acceptsTerms: true });
  return (
    <Screen
      header={<ScreenHeader overline={t('auth.onboarding.overline')} title={t('auth.onboarding.title')} />}
      footer={
        <Button label={t('auth.onboarding.submit')} isLoading={isSubmitting} onPress={completeOnboarding} />
      }
    >
      <ScrollBody gap="lg">
        <RoleChoice value={role} onChange={setRole} />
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
