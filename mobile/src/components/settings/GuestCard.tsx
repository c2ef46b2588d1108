import { useTranslation } from 'react-i18next';

import { requireAccount } from '../../navigation/signInFlow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** With `isSignedIn`, the user has yet to finish onboarding. */
export function GuestCard({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation();
  return (
    <Card variant="accent">
      <Column>
        <Row gap="md">
          <Logo />
          <Column gap="none" grows>
            <Text variant="cardTitle">{t('settings.guest.title')}</Text>
            <Text variant="secondary">
              {t(isSignedIn ? 'errors.onboarding_required' : 'settings.guest.text')}
            </Text>
          </Column>
        </Row>
        <Button
          isCompact
          label={t(isSignedIn ? 'auth.onboarding.title' : 'common.signIn')}
          onPress={() => requireAccount()}
        />
      </Column>
    </Card>
  );
}
