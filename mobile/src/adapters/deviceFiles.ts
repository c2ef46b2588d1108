import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from './types';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

export const deviceFiles: FileAdapter = {
  async persistFile(uri) {
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const copy = new File(directory, `${randomUUID()}.jpg`);
    await new File(uri).copy(copy);
    return copy.uri;
  },
  readFile: async (uri) => new File(uri),
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async deleteAllFiles() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
