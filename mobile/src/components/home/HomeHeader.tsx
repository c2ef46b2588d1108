import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../format/names';
import { isolateText, joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import { requireAccount } from '../../navigation/signInFlow';
import { usePreferencesStore } from '../../stores/preferences';
import { useCurrentUser } from '../../stores/session';
import { spacing, TOUCH_TARGET } from '../../theme/layout';
import { NotificationBell } from '../notifications/NotificationBell';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const location = usePreferencesStore((state) => state.location);
  const { getCityName, getAreaName } = useLocationNames();
  const greeting = t(`browse.home.${getDayPeriod(new Date().getHours())}`);
  const locationName = joinWithDots(getCityName(location?.cityId), getAreaName(location?.areaId));
  return (
    <Row>
      <PressableScale
        accessibilityHint={t('browse.home.changeLocation')}
        onPress={() => navigation.navigate('Location')}
        style={styles.location}
      >
        <Icon icon={MapPin} />
        <Column gap="none" grows>
          <Row gap="xs">
            <Text variant="overline" numberOfLines={1}>
              {locationName}
            </Text>
            <Icon icon={ChevronDown} size={14} color="textTertiary" />
          </Row>
          <Text variant="cardTitle" numberOfLines={1}>
            {user?.displayName
              ? t('browse.home.greeting', { greeting, name: isolateText(getFirstName(user.displayName)) })
              : greeting}
          </Text>
        </Column>
      </PressableScale>
      {user ? (
        <NotificationBell />
      ) : (
        <Button isCompact variant="secondary" label={t('common.signIn')} onPress={() => requireAccount()} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  location: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
