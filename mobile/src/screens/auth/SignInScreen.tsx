import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import { BenefitList } from '../../components/auth/BenefitList';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { getErrorMessage } from '../../i18n/errorMessages';
import { continueSignIn } from '../../navigation/signInFlow';
import { signIn } from '../../services/session';
import { dismissExpiry } from '../../stores/session';

export function SignInScreen() {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn, meta: { showsOwnError: true } });
  useEffect(() => dismissExpiry, []);
  const startSignIn = () => mutate(undefined, { onSuccess: (user) => user && continueSignIn(user) });
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {error && (
            <Hint
              tone="danger"
              text={error instanceof ApiError ? getErrorMessage(error) : t('auth.signIn.failed')}
            />
          )}
          <Button label={t('auth.signIn.google')} isLoading={isPending} onPress={startSignIn} />
        </>
      }
    >
      <ScrollBody gap="xl">
        <Column gap="lg" grows justify="center">
          <Logo size={72} />
          <Column gap="none">
            <Text variant="screenTitle" role="heading">
              {t('auth.signIn.title')}
            </Text>
            <Text color="textSecondary">{t('auth.signIn.intro')}</Text>
          </Column>
          <BenefitList />
          <Hint text={t('auth.signIn.providerHint')} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
