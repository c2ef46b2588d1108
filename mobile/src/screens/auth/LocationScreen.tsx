import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../components/locations/LocationPicker';
import { SelectedLocation } from '../../components/locations/SelectedLocation';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useUpdateUser } from '../../hooks/account';
import type { ScreenProps } from '../../navigation/routes';
import { usePreferencesStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';

export function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const updateUser = useUpdateUser();
  const [location, setLocation] = useState(() => usePreferencesStore.getState().location);

  const saveLocation = () => {
    if (isSignedIn && location) {
      updateUser.mutate(location, { onSuccess: () => navigation.goBack() });
      return;
    }
    usePreferencesStore.setState({ location });
    navigation.goBack();
  };
  return (
    <Screen
      header={<ScreenHeader title={t('auth.location.title')} />}
      footer={
        <>
          <SelectedLocation location={location} />
          <Button label={t('common.save')} isLoading={updateUser.isPending} onPress={saveLocation} />
        </>
      }
    >
      <ScrollBody>
        <LocationPicker value={location} onChange={setLocation} />
      </ScrollBody>
    </Screen>
  );
}
