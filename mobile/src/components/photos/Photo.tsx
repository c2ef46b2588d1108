import { Image, type ImageSource } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { buildApiUrl, buildAuthorizationHeaders } from '../../api/client';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../stores/session';
import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';

const FADE_DURATION_MS = 150;

type PhotoSize = 'thumbnail' | 'full';

interface PhotoProps {
  /** A server path, or the URI of a persisted local file. */
  source: string;
  /** A thumbnail is cropped to fill the frame, and a full photo fits inside it. */
  size?: PhotoSize;
  /** Read by screen readers. Omit it inside a labelled control. */
  label?: string;
  /** Keeps the photo out of the disk cache, as an ID photo requires. */
  isSensitive?: boolean;
  /** Sets the frame, which is otherwise a square as wide as its parent. */
  style?: StyleProp<ViewStyle>;
}

function buildImageSource(source: string, size: PhotoSize, token: string | null): ImageSource | null {
  if (source.startsWith('/')) {
    return { uri: buildApiUrl(`${source}?size=${size}`), headers: buildAuthorizationHeaders(token) };
  }
  const uri = getAdapters().files.resolveUri(source);
  return uri ? { uri } : null;
}

export function Photo({ source, size = 'thumbnail', label, isSensitive, style }: PhotoProps) {
  const colors = useColors();
  const token = useSessionStore((state) => state.token);
  const imageSource = useMemo(() => buildImageSource(source, size, token), [source, size, token]);
  // A change of connectivity changes the key, which retries a failed download.
  const attemptKey = `${source} ${useIsOnline()}`;
  const [result, setResult] = useState<{ attemptKey: string; isLoaded: boolean }>();
  const hasFailed = !imageSource || (result?.attemptKey === attemptKey && !result.isLoaded);
  const isThumbnail = size === 'thumbnail';
  return (
    <View
      aria-hidden={!label}
      style={[styles.frame, isThumbnail && { backgroundColor: colors.inset }, style ?? styles.square]}
    >
      {(hasFailed || !result?.isLoaded) && (
        <Icon icon={hasFailed ? ImageOff : ImageIcon} size={22} color="textTertiary" />
      )}
      {!hasFailed && (
        <Image
          source={imageSource}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          allowDownscaling={isThumbnail}
          cachePolicy={isSensitive ? 'memory' : 'disk'}
          recyclingKey={source}
          transition={FADE_DURATION_MS}
          onLoad={() => setResult({ attemptKey, isLoaded: true })}
          onError={() => setResult({ attemptKey, isLoaded: false })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card, overflow: 'hidden' },
  square: { width: '100%', aspectRatio: 1 },
});
