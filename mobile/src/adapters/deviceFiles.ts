import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileAdapter } from './types';

function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

/** iOS moves the document directory in an app update, so only the user id and file name stay valid. */
function getPersistedFile(storedUri: string): File {
  const [userId = '', fileName = ''] = storedUri.split('/').slice(-2);
  return new File(getPhotoDirectory(userId), fileName);
}

export const deviceFiles: FileAdapter = {
  async persistFile(uri, userId) {
    const directory = getPhotoDirectory(userId);
    directory.create({ idempotent: true, intermediates: true });
    const copy = new File(directory, `${randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  resolveUri(storedUri) {
    const file = getPersistedFile(storedUri);
    return file.exists ? file.uri : null;
  },
  // Unlike fetch, the native upload task reports progress.
  uploadFile: (uri, { url, headers, fields, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async deleteFile(storedUri) {
    const file = getPersistedFile(storedUri);
    if (file.exists) file.delete();
  },
  async deleteUserFiles(userId) {
    const directory = getPhotoDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
