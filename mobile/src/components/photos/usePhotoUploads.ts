import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaPurpose } from '../../api/schema';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type PhotoItem, uploadPhoto } from '../../services/photos';

interface PhotoUploads {
  /** The cause of each failed upload, by photo id. */
  errors: ReadonlyMap<string, unknown>;
  retryUpload(photoId: string): void;
}

/** Uploads the photos that have no path, one at a time and only while online. */
export function usePhotoUploads(
  photos: PhotoItem[],
  purpose: MediaPurpose,
  onUploaded: (photoId: string, path: string) => void,
): PhotoUploads {
  const isOnline = useIsOnline();
  const [errors, setErrors] = useState<ReadonlyMap<string, unknown>>(new Map());
  const nextPhoto = photos.find(({ id, path }) => !path && !errors.has(id));
  const { id, uri } = nextPhoto ?? {};
  const reportPath = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!id || !isOnline) return;
    let isCurrent = true;
    uploadPhoto({ id, uri }, purpose).then(
      (path) => isCurrent && reportPath(id, path),
      (error: unknown) => isCurrent && setErrors((current) => new Map(current).set(id, error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, uri, purpose, isOnline]);

  const retryUpload = (photoId: string) =>
    setErrors((current) => new Map([...current].filter(([failedId]) => failedId !== photoId)));
  return { errors, retryUpload };
}
