import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileAdapter } from './types';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** iOS moves the document directory in an app update, so only the name in `storedUri` stays valid. */
function getPersistedFile(storedUri: string): File {
  return new File(getPhotoDirectory(), Paths.basename(storedUri));
}

export const deviceFiles: FileAdapter = {
  async persistFile(uri) {
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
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
  async deleteAllFiles() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
