import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import { useOwnProvider } from '../../hooks/ownProvider';
import { useCurrentUser } from '../../stores/session';
import { NotificationBell } from '../notifications/NotificationBell';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AvailabilityToggle } from './AvailabilityToggle';

/** Below this window width, at the default text size, the avatar would leave too little space for the name. */
const MIN_WIDTH_FOR_AVATAR = 360;

export function InboxHeader() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { getCityName } = useLocationNames();
  const user = useCurrentUser();
  const provider = useOwnProvider().data;
  const displayName = user?.displayName ?? null;
  const mainField = provider?.fields[0];
  return (
    <Row>
      <Row gap="md" grows>
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={displayName} />}
        <Column gap="none" grows>
          <Text variant="caption" numberOfLines={1}>
            {joinWithDots(
              mainField && t(`common.fields.${mainField}`),
              getCityName(provider?.cityId ?? user?.cityId),
            )}
          </Text>
          <Text variant="cardTitle" role="heading" numberOfLines={1}>
            {displayName}
          </Text>
        </Column>
      </Row>
      {provider?.status === 'approved' && <AvailabilityToggle provider={provider} />}
      <NotificationBell />
    </Row>
  );
}
