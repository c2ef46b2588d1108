import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importPhoto } from '../../services/photoCompression';
import type { PhotoItem } from '../../services/photos';
import { showToast } from '../../services/toasts';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

interface PhotoPickerOptions {
  /** The most photos that one selection may add. */
  limit: number;
  /** Called once per photo, after it is compressed and persisted. */
  onPick(photo: PhotoItem): void;
}

interface PhotoPicker {
  openPicker(): void;
  /** The number of picked photos that are still being compressed. */
  pendingCount: number;
  /** The caller renders it. */
  sheet: ReactNode;
}

export function usePhotoPicker({ limit, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'cameraDenied'>('closed');
  const [pendingCount, setPendingCount] = useState(0);
  const closeSheet = () => setSheetState('closed');

  const importResult = async ({ assets }: ImagePickerResult) => {
    if (!assets) return;
    // Some Android pickers ignore selectionLimit.
    if (assets.length > limit) showToast('info', t('photos.overLimit', { count: limit }));
    const acceptedAssets = assets.slice(0, limit);
    setPendingCount((count) => count + acceptedAssets.length);
    // Sequential, because each decoded camera image occupies tens of megabytes.
    for (const { uri } of acceptedAssets) {
      await importPhoto(uri).then(onPick, () => showToast('error', t('errors.invalid_image')));
      setPendingCount((count) => count - 1);
    }
  };

  const takePhoto = async () => {
    if (!(await requestCameraPermissionsAsync()).granted) {
      setSheetState('cameraDenied');
      return;
    }
    closeSheet();
    await importResult(await launchCameraAsync({ mediaTypes: 'images' }));
  };

  // The system's photo picker needs no permission.
  const pickLibraryPhotos = async () => {
    closeSheet();
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    await importResult(await launchImageLibraryAsync({ mediaTypes: 'images', ...options }));
  };

  const isCameraDenied = sheetState === 'cameraDenied';
  const sheet = sheetState !== 'closed' && (
    <Sheet
      title={t('photos.add')}
      onClose={closeSheet}
      footer={isCameraDenied && <Button variant="link" label={t('photos.skip')} onPress={closeSheet} />}
    >
      {isCameraDenied && (
        <PermissionNotice
          icon={CameraOff}
          title={t('photos.cameraDenied.title')}
          message={t('photos.cameraDenied.message')}
        />
      )}
      <Column gap="none">
        <ListRow
          icon={Camera}
          title={t('photos.camera')}
          onPress={() => void takePhoto().catch(() => showToast('error', t('photos.cameraFailed')))}
        />
        <ListRow
          icon={Images}
          title={t('photos.library')}
          onPress={() => void pickLibraryPhotos().catch(() => showToast('error', t('photos.libraryFailed')))}
        />
      </Column>
    </Sheet>
  );

  return { openPicker: () => setSheetState('open'), pendingCount, sheet };
}
