import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest, RequestAction, RequestStatus } from '../../api/schema';
import { useAdvanceStage } from '../../hooks/providerActions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { DelaySheet } from './DelaySheet';
import { FinishJobSheet } from './FinishJobSheet';
import { PriceSheet } from './PriceSheet';
import { ProviderCancelSheet } from './ProviderCancelSheet';
import { ReviewReplySheet } from './ReviewReplySheet';

type SheetName = 'delay' | 'firstPrice' | 'newPrice' | 'finish' | 'cancel' | 'reply';

/** The stage button ignores presses for this long after a stage change, so a double tap advances once. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** The stages that need input or confirmation before the call. */
const STAGE_SHEETS: Partial<Record<RequestStatus, SheetName>> = {
  price_set: 'firstPrice',
  done: 'finish',
};

/** Turns a job's `allowedActions` and `nextStage` into one main action, the overflow menu and their sheets. */
export function useProviderActions(request: ParticipantRequest) {
  const { t } = useTranslation();
  const advanceStage = useAdvanceStage(request.id);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { nextStage, acceptedOffer, review } = request;
  const hasStageJustChanged = useDebouncedValue(nextStage, DOUBLE_TAP_INTERVAL_MS) !== nextStage;

  const isAllowed = (action: RequestAction) => request.allowedActions.includes(action);
  const needsNewPrice =
    isAllowed('propose_price') && request.finalPrice === null && request.pendingPrice === null;
  const closeSheet = () => setSheetName(null);
  const startStage = (status: RequestStatus) => {
    const stageSheet = STAGE_SHEETS[status];
    if (stageSheet) setSheetName(stageSheet);
    else advanceStage.mutate({ status });
  };

  const renderFooter = () => {
    if (isAllowed('reply_to_review'))
      return <Button label={t('provider.review.reply')} onPress={() => setSheetName('reply')} />;
    if (needsNewPrice)
      return <Button label={t('provider.price.propose')} onPress={() => setSheetName('newPrice')} />;
    if (!nextStage) return null;
    return (
      <>
        {!isAllowed('advance_stage') && <Hint icon={Lock} text={t('provider.job.blocked')} />}
        <Button
          label={t(`provider.job.advance.${nextStage}`, { defaultValue: t(`requests.status.${nextStage}`) })}
          isDisabled={!isAllowed('advance_stage')}
          isLoading={advanceStage.isPending || hasStageJustChanged}
          onPress={() => startStage(nextStage)}
        />
      </>
    );
  };

  const menuItems = [
    isAllowed('propose_price') &&
      !needsNewPrice && {
        title: t('provider.price.propose'),
        icon: Banknote,
        onPress: () => setSheetName('newPrice'),
      },
    isAllowed('cancel') && {
      title: t('provider.cancel.action'),
      icon: CircleX,
      isDestructive: true,
      onPress: () => setSheetName('cancel'),
    },
  ];

  const sheets = {
    delay: <DelaySheet requestId={request.id} onClose={closeSheet} />,
    firstPrice: acceptedOffer && <PriceSheet offer={acceptedOffer} isFirstPrice onClose={closeSheet} />,
    newPrice: acceptedOffer && <PriceSheet offer={acceptedOffer} isFirstPrice={false} onClose={closeSheet} />,
    finish: <FinishJobSheet request={request} onClose={closeSheet} />,
    cancel: <ProviderCancelSheet requestId={request.id} onClose={closeSheet} />,
    reply: review && <ReviewReplySheet review={review} onClose={closeSheet} />,
  };
  return {
    footer: renderFooter(),
    menuItems,
    sheet: sheetName && sheets[sheetName],
    openDelaySheet: () => setSheetName('delay'),
  };
}
