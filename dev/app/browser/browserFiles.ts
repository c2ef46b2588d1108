import type { FileAdapter } from '@mizan/mobile/src/adapters/types';

async function readBlob(uri: string): Promise<Blob> {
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
  persistFile: async (uri) => convertToDataUri(await readBlob(uri)),
  resolveUri: (storedUri) => storedUri,
  async uploadFile(uri, { url, headers, fields, signal, onProgress }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', await readBlob(uri), 'photo.jpg');

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`No response from url=${url}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
  deleteFile: async () => undefined,
  deleteUserFiles: async () => undefined,
};
