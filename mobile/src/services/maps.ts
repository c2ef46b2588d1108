import { Platform } from 'react-native';

import type { Coordinates } from '../adapters/types';
import { openUrl } from './links';

/** Shows the position in the phone's maps app. */
export function openInMaps({ lat, lng }: Coordinates): void {
  const position = `${lat},${lng}`;
  openUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${position}&q=${position}`
      : `geo:${position}?q=${position}`,
  );
}
