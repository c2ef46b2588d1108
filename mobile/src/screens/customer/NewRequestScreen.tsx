import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/schema';
import { AreaRow } from '../../components/newRequest/AreaRow';
import { DescriptionField } from '../../components/newRequest/DescriptionField';
import { DirectRequestFields } from '../../components/newRequest/DirectRequestFields';
import { DraftNotice } from '../../components/newRequest/DraftNotice';
import { FieldSelector } from '../../components/newRequest/FieldSelector';
import { PinRow } from '../../components/newRequest/PinRow';
import { PreferredTimeRow } from '../../components/newRequest/PreferredTimeRow';
import { PhotoField } from '../../components/photos/PhotoField';
import { SuspensionNotice } from '../../components/settings/SuspensionNotice';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Divider';
import { Hint } from '../../components/ui/Hint';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Column } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { LIMITS } from '../../forms/limits';
import { useLocationNames } from '../../hooks/locations';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../services/toasts';
import { useCurrentUser } from '../../stores/session';

function NewRequestContent({ navigation, route, user }: ScreenProps<'NewRequest'> & { user: UserResponse }) {
  const { t } = useTranslation();
  const { prefill, queueItemId } = route.params ?? {};
  const { form, draftStatus, restoreText, discardDraft, stopDraft, resumeDraft } = useRequestForm({
    user,
    prefill,
    queueItemId,
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const [areaId, providerId] = useWatch({ control, name: ['areaId', 'targetProviderId'] });
  const [isProcessingPhotos, setIsProcessingPhotos] = useState(false);
  const sendRequest = useSendRequest({ form, queueItemId, onSend: stopDraft, onRejected: resumeDraft });

  const submit = form.handleSubmit((values) =>
    sendRequest.mutate(values, {
      onSuccess: (result) => {
        if (result.status === 'sent') {
          navigation.replace('Request', { requestId: result.data.id });
        } else {
          showToast('info', t('compose.queued'));
          navigation.popTo('Tabs', { screen: 'MyRequests' });
        }
      },
    }),
  );

  const area = useLocationNames().getAreaName(areaId);
  const overline = providerId ? t('compose.direct.overline') : area && t('compose.openOverline', { area });
  return (
    <Screen
      header={
        <ScreenHeader
          overline={overline}
          title={t(queueItemId ? 'compose.editTitle' : 'common.newRequest')}
        />
      }
      footer={
        <>
          {Object.keys(errors).length > 0 && <Hint tone="danger" text={t('compose.errors.summary')} />}
          <Button
            label={t('compose.submit')}
            isLoading={sendRequest.isPending || isProcessingPhotos}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ScrollBody gap="lg">
        <DraftNotice status={draftStatus} onRestore={restoreText} onDiscard={discardDraft} />
        {providerId ? (
          <DirectRequestFields form={form} providerId={providerId} />
        ) : (
          <FieldSelector control={control} />
        )}
        <DescriptionField control={control} />
        <Controller
          control={control}
          name="photos"
          render={({ field, fieldState }) => (
            <PhotoField
              label={t('compose.photos')}
              purpose="request"
              limit={LIMITS.requestPhotoCount}
              value={field.value}
              onChange={field.onChange}
              onProcessingChange={setIsProcessingPhotos}
              error={fieldState.error?.message}
            />
          )}
        />
        <Column gap="sm">
          <TextField
            control={control}
            name="addressText"
            label={t('compose.address')}
            placeholder={t('compose.addressPlaceholder')}
            autoComplete="street-address"
            returnKeyType="done"
          />
          <Hint icon={Lock} text={t('compose.privacy')} />
        </Column>
        <Column gap="none">
          <Divider />
          <AreaRow control={control} />
          <PinRow control={control} />
          <PreferredTimeRow form={form} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

export function NewRequestScreen(props: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user?.isSuspended) {
    return (
      <Screen header={<ScreenHeader title={t('common.newRequest')} />}>
        <ScrollBody>
          <SuspensionNotice user={user} />
        </ScrollBody>
      </Screen>
    );
  }
  // The user is null from the end of a session until this screen leaves the stack.
  return user && <NewRequestContent {...props} user={user} />;
}
