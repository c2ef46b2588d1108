import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getAdapters } from '../adapters/registry';
import { getSignedInUserId } from '../stores/session';
import type { PhotoItem } from './photos';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Returns the URI of a JPEG in the cache directory. A small image keeps its size. */
async function compressImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image supplies it.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      const original = image;
      const size = width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
      image = await context.resize(size).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

/** Compresses a picked image and stores it outside the cache directory. */
export async function importPhoto(uri: string): Promise<PhotoItem> {
  const userId = getSignedInUserId();
  return { id: randomUUID(), uri: await getAdapters().files.persistFile(await compressImage(uri), userId) };
}
