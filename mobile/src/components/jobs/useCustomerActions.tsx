import { StackActions, useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest, RequestAction } from '../../api/schema';
import { useConfirmJob, useConvertRequest, useRepostRequest } from '../../hooks/customerActions';
import { RatingSheet } from '../reviews/RatingSheet';
import { Button } from '../ui/Button';
import { CustomerCancelSheet } from './CustomerCancelSheet';
import { NotFixedSheet } from './NotFixedSheet';

type SheetName = 'cancel' | 'notFixed' | 'rating';

/** Turns the request's `allowedActions` into one main action, the overflow menu and their sheets. */
export function useCustomerActions(request: ParticipantRequest) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmJob = useConfirmJob(request.id);
  const convertRequest = useConvertRequest(request.id);
  const repostRequest = useRepostRequest(request);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { provider, field, areaId, addressText, lat, lng } = request;

  const isAllowed = (action: RequestAction) => request.allowedActions.includes(action);
  const closeSheet = () => setSheetName(null);
  const openCancelSheet = () => setSheetName('cancel');
  const confirmCompletion = () => confirmJob.mutate(undefined, { onSuccess: () => setSheetName('rating') });
  const repostAndOpenRequest = () =>
    repostRequest.mutate(undefined, {
      onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('Request', { requestId: id })),
    });
  const openRehireForm = () =>
    navigation.navigate('NewRequest', {
      prefill: { field, areaId, addressText: addressText ?? '', lat, lng, targetProviderId: provider?.id },
    });

  const renderFooter = () => {
    if (isAllowed('confirm')) {
      return (
        <>
          <Button
            label={t('requests.job.confirm')}
            isLoading={confirmJob.isPending}
            onPress={confirmCompletion}
          />
          {isAllowed('reopen') && (
            <Button
              isCompact
              variant="link"
              label={t('requests.job.notFixed')}
              onPress={() => setSheetName('notFixed')}
            />
          )}
        </>
      );
    }
    if (isAllowed('review'))
      return <Button label={t('requests.rating.action')} onPress={() => setSheetName('rating')} />;
    if (isAllowed('rehire'))
      return <Button icon={Repeat} label={t('requests.job.rehire')} onPress={openRehireForm} />;
    if (isAllowed('repost'))
      return (
        <Button
          icon={Repeat}
          label={t('requests.job.repost')}
          isLoading={repostRequest.isPending}
          onPress={repostAndOpenRequest}
        />
      );
    return null;
  };

  const menuItems = [
    provider?.displayName != null && {
      title: t('requests.offers.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('ProviderProfile', { providerId: provider.id }),
    },
    isAllowed('convert') && {
      title: t('requests.offers.convert'),
      icon: RadioTower,
      onPress: () => convertRequest.mutate(),
    },
    isAllowed('edit_review') && {
      title: t('requests.rating.edit'),
      icon: Pencil,
      onPress: () => setSheetName('rating'),
    },
    isAllowed('rehire') &&
      isAllowed('review') && { title: t('requests.job.rehire'), icon: Repeat, onPress: openRehireForm },
    isAllowed('cancel') && {
      title: t('requests.cancel.action'),
      icon: CircleX,
      isDestructive: true,
      onPress: openCancelSheet,
    },
  ];

  const sheets = {
    cancel: <CustomerCancelSheet request={request} onClose={closeSheet} />,
    notFixed: <NotFixedSheet requestId={request.id} onClose={closeSheet} />,
    rating: <RatingSheet request={request} onClose={closeSheet} />,
  };
  return { footer: renderFooter(), openCancelSheet, menuItems, sheet: sheetName && sheets[sheetName] };
}
