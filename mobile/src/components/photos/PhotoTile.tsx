import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../format/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getPhotoSource, type PhotoItem } from '../../services/photos';
import { useUploadProgressStore } from '../../stores/uploadProgress';
import { radius, spacing, TOUCH_TARGET } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { IdentityCardPhoto } from './IdentityCardPhoto';
import { Photo } from './Photo';

interface PhotoTileProps {
  photo: PhotoItem;
  /** Names the photo for screen readers. */
  label: string;
  hasFailed: boolean;
  isIdentity: boolean;
  onOpen(): void;
  onRetry(): void;
  onRemove(): void;
}

/** One photo of a `PhotoField`, with the state of its upload. */
export function PhotoTile({
  photo,
  label,
  hasFailed,
  isIdentity,
  onOpen,
  onRetry,
  onRemove,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const percent = useUploadProgressStore((progress) => Math.round((progress[photo.id] ?? 0) * 100));
  const source = getPhotoSource(photo);
  const isUploading = !photo.path && !hasFailed && isOnline;
  const pendingState = hasFailed ? 'failed' : isOnline ? 'uploading' : 'waiting';
  return (
    <View>
      <PressableScale
        aria-label={photo.path ? label : t(`photos.states.${pendingState}`, { label, percent })}
        onPress={hasFailed ? onRetry : onOpen}
      >
        {isIdentity ? <IdentityCardPhoto source={source} /> : <Photo source={source} />}
        {!photo.path && (
          <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.scrim }]}>
            {isUploading ? (
              <>
                <Text variant="caption" color="onPhoto">
                  {isolateLtr(`${percent}%`)}
                </Text>
                <View style={[styles.track, { backgroundColor: colors.scrim }]}>
                  <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.onPhoto }]} />
                </View>
              </>
            ) : (
              <Icon icon={hasFailed ? RotateCw : Clock} color="onPhoto" />
            )}
          </View>
        )}
      </PressableScale>
      <PressableScale aria-label={t('photos.remove', { label })} onPress={onRemove} style={styles.remove}>
        <View style={[styles.badge, { backgroundColor: colors.text, borderColor: colors.background }]}>
          <Icon icon={X} size={13} color="background" />
        </View>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', gap: 2, padding: spacing.sm, borderRadius: radius.card },
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { flex: 1 },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    end: -spacing.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  badge: { padding: 3, borderRadius: radius.pill, borderWidth: 2 },
});
