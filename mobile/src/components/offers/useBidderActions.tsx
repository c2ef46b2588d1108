import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BidderRequest, RequestAction } from '../../api/schema';
import { useHideRequest } from '../../hooks/inbox';
import { DeclineRequestSheet } from '../inbox/DeclineRequestSheet';
import { OpenInboxButton } from '../inbox/OpenInboxButton';
import { Button } from '../ui/Button';
import { WithdrawOfferSheet } from './WithdrawOfferSheet';

type SheetName = 'decline' | 'withdraw';

/** Turns a bidder's `allowedActions` into one main action, the overflow menu and their sheets. */
export function useBidderActions(request: BidderRequest) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hideRequest = useHideRequest(request.id);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  const isAllowed = (action: RequestAction) => request.allowedActions.includes(action);
  const closeSheet = () => setSheetName(null);
  const openOfferForm = () => navigation.navigate('OfferForm', { requestId: request.id });

  const renderFooter = () => {
    if (isAllowed('send_offer'))
      return <Button label={t('provider.inbox.sendOffer')} onPress={openOfferForm} />;
    if (isAllowed('revise_offer'))
      return <Button variant="secondary" label={t('provider.offers.revise')} onPress={openOfferForm} />;
    return <OpenInboxButton />;
  };

  const menuItems = [
    isAllowed('hide_request') && {
      title: t('provider.inbox.hide'),
      icon: EyeOff,
      onPress: () => hideRequest.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    },
    isAllowed('decline_request') && {
      title: t('provider.decline.action'),
      icon: CircleX,
      onPress: () => setSheetName('decline'),
    },
    isAllowed('withdraw_offer') && {
      title: t('provider.offers.withdraw'),
      icon: CircleMinus,
      isDestructive: true,
      onPress: () => setSheetName('withdraw'),
    },
  ];

  const sheets = {
    decline: <DeclineRequestSheet requestId={request.id} onClose={closeSheet} />,
    withdraw: request.ownOffer && <WithdrawOfferSheet offer={request.ownOffer} onClose={closeSheet} />,
  };
  return { footer: renderFooter(), menuItems, sheet: sheetName && sheets[sheetName] };
}
