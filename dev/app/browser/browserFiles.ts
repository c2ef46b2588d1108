import type { FileAdapter } from '@mizan/mobile/src/adapters/types';

async function readFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function convertToDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A persisted file is a data URI, which survives a reload and needs no deletion. */
export const browserFiles: FileAdapter = {
  persistFile: async (uri) => convertToDataUri(await readFile(uri)),
  readFile,
  deleteFile: async () => undefined,
  deleteAllFiles: async () => undefined,
};
