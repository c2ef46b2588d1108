import { useNavigation } from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { useConvertRequest } from '../../hooks/customerActions';
import { ChatButton } from '../chat/ChatButton';
import { needsAnotherProvider } from '../requests/directRequests';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';
import { Row } from '../ui/Stack';

function DirectNotice({ request, providerId }: { request: ParticipantRequest; providerId: string }) {
  const { t } = useTranslation();
  const convertRequest = useConvertRequest(request.id);
  const name = isolateText(formatName(request.targetProviderName));
  const isDeclined = needsAnotherProvider(request);
  const declinedTitle = request.isProviderSuspended
    ? t('requests.job.suspendedTitle')
    : t('requests.offers.directDeclinedTitle', { name });
  return (
    <Notice
      tone="accent"
      icon={isDeclined ? UserRoundX : UserRound}
      title={isDeclined ? declinedTitle : t('requests.offers.directTitle', { name })}
      message={isDeclined ? null : t('requests.offers.directText')}
    >
      <Quote text={request.declineReason} />
      {isDeclined && <Hint text={t('requests.offers.directDeclinedText')} />}
      <Row justify="flex-end">
        {request.allowedActions.includes('convert') && (
          <Button
            grows
            isCompact
            variant={isDeclined ? 'primary' : 'secondary'}
            label={t('requests.offers.convert')}
            isLoading={convertRequest.isPending}
            onPress={() => convertRequest.mutate()}
          />
        )}
        <ChatButton variant="round" requestId={request.id} providerId={providerId} />
      </Row>
    </Notice>
  );
}

/** Says whom an open request has reached, while it has no offer. */
export function RoutingNotice({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, cityId, notifiedCount, targetProviderId } = request;
  if (targetProviderId) return <DirectNotice request={request} providerId={targetProviderId} />;
  if (notifiedCount > 0) {
    return (
      <Notice
        tone="accent"
        icon={RadioTower}
        title={t('requests.offers.notified', { count: notifiedCount })}
        message={t('requests.offers.notifiedText')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={SearchX}
      title={t('requests.offers.nobodyTitle')}
      message={t('requests.offers.nobodyText')}
    >
      <Button
        isCompact
        label={t('requests.offers.browseCity')}
        onPress={() => navigation.navigate('ProviderList', { field, cityId })}
      />
    </Notice>
  );
}
