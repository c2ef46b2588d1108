import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { ProviderJobBody } from '../../components/jobs/ProviderJobBody';
import { useProviderActions } from '../../components/jobs/useProviderActions';
import { useCustomerModeration } from '../../components/moderation/useCustomerModeration';
import { StageProgress } from '../../components/requests/StageProgress';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';

function getJobTitle({ status, pendingPrice, finalPrice }: ParticipantRequest, t: TFunction): string {
  if (pendingPrice !== null) return t('provider.job.pricePendingTitle');
  if (status === 'price_set' && finalPrice === null) return t('provider.job.priceRejectedTitle');
  if (status === 'accepted') return t('provider.job.acceptedTitle');
  if (status === 'closed' || status === 'cancelled') return t(`requests.job.title.${status}`);
  return t(`requests.status.${status}`);
}

/** A request, for the provider whose offer was accepted. */
export function ProviderJobScreen({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const { footer, menuItems, sheet, openDelaySheet } = useProviderActions(request);
  const moderation = useCustomerModeration(request, request.customer.displayName);
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            overline={joinWithDots(t(`common.fields.${request.field}`), getAreaName(request.areaId))}
            title={getJobTitle(request, t)}
          >
            <OverflowMenu items={[...menuItems, ...moderation.menuItems]} />
          </ScreenHeader>
          <StageProgress status={request.status} />
        </>
      }
      footer={footer}
    >
      <ProviderJobBody request={request} onAnnounceDelay={openDelaySheet} />
      {sheet}
      {moderation.sheet}
    </Screen>
  );
}
