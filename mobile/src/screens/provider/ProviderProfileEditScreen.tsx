import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderAccount } from '../../api/schema';
import { AreaPicker } from '../../components/application/AreaPicker';
import { PortfolioFields } from '../../components/application/PortfolioFields';
import { ServiceFieldPicker } from '../../components/application/ServiceFieldPicker';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonForm } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDiscardConfirmation } from '../../components/ui/useDiscardConfirmation';
import { formatName } from '../../format/names';
import { buildProfileValues, profileSchema } from '../../forms/providerForm';
import { useSaveProfile } from '../../hooks/application';
import { useAvailability, useOwnProvider } from '../../hooks/ownProvider';

function ProfileForm({ provider }: { provider: ProviderAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveProfile = useSaveProfile();
  const { isAvailable, setAvailable } = useAvailability(provider);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onChange',
    defaultValues: buildProfileValues(provider),
  });
  const { isDirty, errors, isSubmitted } = form.formState;
  const discardSheet = useDiscardConfirmation(isDirty);
  const submit = form.handleSubmit((values) =>
    saveProfile.mutate(values, {
      onSuccess: (savedProvider) => form.reset(buildProfileValues(savedProvider)),
    }),
  );

  // The invalid field can be off screen, so its error is repeated above the button.
  const firstError = errors.bio ?? errors.fields ?? errors.areaIds;
  const saveButton = (
    <>
      {isSubmitted && firstError?.message ? <Hint tone="danger" text={firstError.message} /> : null}
      <Button label={t('common.save')} isLoading={saveProfile.isPending} onPress={() => void submit()} />
    </>
  );
  const previewButton = (
    <Button
      variant="secondary"
      icon={Eye}
      label={t('application.profile.preview')}
      onPress={() => navigation.navigate('ProviderProfile', { providerId: provider.id })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('application.profile.title')} />}
      footer={isDirty ? saveButton : previewButton}
    >
      <FormProvider {...form}>
        <ScrollBody gap="page">
          <Column gap="none">
            <ListRow
              icon={Lock}
              title={formatName(provider.displayName)}
              description={t('errors.name_locked')}
            />
            <SwitchRow
              icon={RadioTower}
              title={t('provider.availability.label')}
              description={t('application.profile.availabilityText')}
              isOn={isAvailable}
              onChange={setAvailable}
            />
          </Column>
          <PortfolioFields />
          <ServiceFieldPicker />
          <AreaPicker />
        </ScrollBody>
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}

export function ProviderProfileEditScreen() {
  const { t } = useTranslation();
  const query = useOwnProvider();
  if (!query.data) {
    return (
      <QueryFallbackScreen
        title={t('application.profile.title')}
        query={query}
        skeleton={<SkeletonForm />}
        errorTitle={t('common.loadErrors.profile')}
      />
    );
  }
  return <ProfileForm provider={query.data} />;
}
