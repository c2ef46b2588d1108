import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/schema';
import { useIsBlocked } from '../../hooks/moderation';
import { requireAccount } from '../../navigation/signInFlow';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';

export function DirectRequestButton({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked(provider.id);
  const isDisabled = isBlocked || !provider.available;
  const prefill = {
    targetProviderId: provider.id,
    field: provider.fields.length === 1 ? provider.fields[0] : undefined,
  };
  return (
    <>
      {isDisabled && (
        <Hint
          tone="warning"
          text={t(isBlocked ? 'browse.profile.blockedHint' : 'browse.profile.unavailableHint')}
        />
      )}
      <Button
        label={t(provider.kind === 'shop' ? 'browse.profile.requestFromShop' : 'browse.profile.request')}
        isDisabled={isDisabled}
        onPress={() => requireAccount(() => navigation.navigate('NewRequest', { prefill }))}
      />
    </>
  );
}
