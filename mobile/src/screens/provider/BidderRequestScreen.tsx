import { useTranslation } from 'react-i18next';

import type { BidderRequest } from '../../api/schema';
import { ChatButton } from '../../components/chat/ChatButton';
import { useCustomerModeration } from '../../components/moderation/useCustomerModeration';
import { BidderRequestBody } from '../../components/offers/BidderRequestBody';
import { useBidderActions } from '../../components/offers/useBidderActions';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { formatName } from '../../format/names';
import { isolateText, joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import { useCurrentUser } from '../../stores/session';

/** A request, for a provider whose offer has not been accepted. */
export function BidderRequestScreen({ request }: { request: BidderRequest }) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const user = useCurrentUser();
  const { footer, menuItems, sheet } = useBidderActions(request);
  const moderation = useCustomerModeration(request, request.customerFirstName);
  return (
    <Screen
      header={
        <ScreenHeader
          overline={joinWithDots(t(`common.fields.${request.field}`), getAreaName(request.areaId))}
          title={t('provider.request.title', { name: isolateText(formatName(request.customerFirstName)) })}
        >
          {user && request.hasThread && <ChatButton requestId={request.id} providerId={user.id} />}
          <OverflowMenu items={[...menuItems, ...moderation.menuItems]} />
        </ScreenHeader>
      }
      footer={footer}
    >
      <BidderRequestBody request={request} />
      {sheet}
      {moderation.sheet}
    </Screen>
  );
}
