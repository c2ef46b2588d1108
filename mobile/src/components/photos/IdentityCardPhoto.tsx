import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Photo } from './Photo';

export const IDENTITY_CARD_ASPECT_RATIO = 1.586;

/** An ID photo: uncropped, in the shape of a card, and never in the disk cache. */
export function IdentityCardPhoto({ source }: { source: string }) {
  const colors = useColors();
  return (
    <Photo source={source} size="full" isSensitive style={[styles.card, { backgroundColor: colors.inset }]} />
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: IDENTITY_CARD_ASPECT_RATIO },
});
