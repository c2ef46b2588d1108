import { z } from 'zod';

import { getAdapters } from '../adapters/registry';
import { ApiError } from '../api/errors';
import type { MediaPurpose } from '../api/schema';
import { postMedia } from '../api/upload';
import { useUploadProgressStore } from '../stores/uploadProgress';

export const photoItemSchema = z.object({
  /** Also the id of the upload, which makes a repeated upload idempotent. */
  id: z.string(),
  /** The persisted local file. */
  uri: z.string().optional(),
  /** The server's path, once uploaded. */
  path: z.string().optional(),
});

export type PhotoItem = z.infer<typeof photoItemSchema>;

const activeUploads = new Map<string, Promise<string>>();

/** Wraps a photo that is already on the server. */
export function buildUploadedPhoto(path: string): PhotoItem {
  return { id: path, path };
}

/** The `source` for `Photo`. The local file needs no download. */
export function getPhotoSource(photo: PhotoItem): string {
  return photo.uri ?? photo.path ?? '';
}

async function startUpload({ id, uri }: PhotoItem, purpose: MediaPurpose): Promise<string> {
  const currentUri = uri && getAdapters().files.resolveUri(uri);
  // A permanent error, so that the queue does not retry.
  if (!currentUri) throw new ApiError(422, 'invalid_image', `photo id=${id} has no local file`);
  const setProgress = (fraction: number) => useUploadProgressStore.setState({ [id]: fraction });
  setProgress(0);
  return postMedia(currentUri, { id, purpose }, setProgress);
}

/** Resolves to the server's path, or rejects with an ApiError. Concurrent calls share one upload. */
export async function uploadPhoto(photo: PhotoItem, purpose: MediaPurpose): Promise<string> {
  if (photo.path) return photo.path;
  const upload =
    activeUploads.get(photo.id) ?? startUpload(photo, purpose).finally(() => activeUploads.delete(photo.id));
  activeUploads.set(photo.id, upload);
  return upload;
}

/** Never rejects: a file that cannot be deleted only occupies storage until sign-out. */
export async function deletePhotoFiles(photos: PhotoItem[]): Promise<void> {
  const { files } = getAdapters();
  await Promise.allSettled(photos.map(({ uri }) => uri && files.deleteFile(uri)));
}
