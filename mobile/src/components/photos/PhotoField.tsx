import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ApiError } from '../../api/errors';
import type { MediaPurpose } from '../../api/schema';
import { isolateLtr } from '../../format/text';
import { getErrorMessage } from '../../i18n/errorMessages';
import { deletePhotoFiles, getPhotoSource, type PhotoItem } from '../../services/photos';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { IDENTITY_CARD_ASPECT_RATIO } from './IdentityCardPhoto';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { TileGrid } from './TileGrid';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUploads } from './usePhotoUploads';

/** In a narrower window, the remove button would cover the centre of a tile. */
const MIN_FOUR_COLUMN_WIDTH = 375;

interface PhotoFieldProps {
  label: string;
  purpose: MediaPurpose;
  limit: number;
  value: PhotoItem[];
  /** Also called when an upload sets a photo's `path`. */
  onChange(photos: PhotoItem[]): void;
  /** The form's own error for this field. */
  error?: string;
  /** True while picked photos are being compressed and are not yet in `value`. */
  onProcessingChange?(isProcessing: boolean): void;
}

export function PhotoField(props: PhotoFieldProps) {
  const { label, purpose, limit, value, onChange, error, onProcessingChange } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const columnCount = useWindowDimensions().width < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  // Compression and uploads finish after the render that started them.
  const latest = useRef({ value, onChange });
  useLayoutEffect(() => {
    latest.current = { value, onChange };
  });
  const updatePhotos = (update: (photos: PhotoItem[]) => PhotoItem[]) => {
    latest.current.value = update(latest.current.value);
    latest.current.onChange(latest.current.value);
  };

  const { openPicker, pendingCount, sheet } = usePhotoPicker({
    limit: limit - value.length,
    onPick: (photo) => updatePhotos((photos) => [...photos, photo]),
  });
  const isProcessing = pendingCount > 0;
  useEffect(() => onProcessingChange?.(isProcessing), [isProcessing, onProcessingChange]);
  const { errors, retryUpload } = usePhotoUploads(value, purpose, (photoId, path) =>
    updatePhotos((photos) => photos.map((photo) => (photo.id === photoId ? { ...photo, path } : photo))),
  );
  const removePhoto = (photo: PhotoItem) => {
    updatePhotos((photos) => photos.filter(({ id }) => id !== photo.id));
    void deletePhotoFiles([photo]);
  };

  const uploadError = value.map(({ id }) => errors.get(id)).find(Boolean);
  const isRetryable = uploadError instanceof ApiError && uploadError.isTransient;
  const uploadMessage = isRetryable ? t('photos.uploadFailed') : getErrorMessage(uploadError);
  const errorMessage = uploadError ? uploadMessage : error;
  const isIdentity = purpose === 'identity';
  const tileStyle = [styles.tile, { aspectRatio: isIdentity ? IDENTITY_CARD_ASPECT_RATIO : 1 }];
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <SectionHeader title={label} trailing={limit > 1 && isolateLtr(`${value.length} / ${limit}`)} />
      <TileGrid columnCount={isIdentity ? 1 : columnCount}>
        {value.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={t('photos.position', { number: index + 1, total: value.length })}
            hasFailed={errors.has(photo.id)}
            isIdentity={isIdentity}
            onOpen={() => setOpenIndex(index)}
            onRetry={() => retryUpload(photo.id)}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View key={index} style={[tileStyle, { backgroundColor: colors.inset }]}>
            <ActivityIndicator aria-label={t('photos.preparing')} size={20} color={colors.textTertiary} />
          </View>
        ))}
        {!isProcessing && value.length < limit && (
          <PressableScale
            aria-label={t('photos.add')}
            onPress={openPicker}
            style={[tileStyle, styles.addTile, { borderColor: colors.borderStrong }]}
          >
            <Icon icon={Camera} size={22} color="textSecondary" />
            {isIdentity && <Text variant="secondary">{t('photos.add')}</Text>}
          </PressableScale>
        )}
      </TileGrid>
      {errorMessage ? <Hint tone="danger" text={errorMessage} /> : null}
      {sheet}
      {openIndex !== null && (
        <PhotoViewer
          sources={value.map(getPhotoSource)}
          initialIndex={openIndex}
          isSensitive={isIdentity}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
});
