import MapPin from 'lucide-react-native/icons/map-pin';

import { joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import type { Location } from '../../stores/preferences';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Names what will be saved, since the picker may have scrolled away from it or may show another city. */
export function SelectedLocation({ location }: { location: Location | null }) {
  const { getCityName, getAreaName } = useLocationNames();
  const name = joinWithDots(getCityName(location?.cityId), getAreaName(location?.areaId));
  if (!name) return null;
  return (
    <Row gap="xs" justify="center" testID="selected-location">
      <Icon icon={MapPin} size={16} color="accent" />
      <Text variant="secondary" weight="semibold" color="text">
        {name}
      </Text>
    </Row>
  );
}
