import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

function persistPhoto(userId = 'customer-1') {
  const cachedFile = new File(Paths.cache, 'picked.jpg');
  cachedFile.write('jpeg');
  return deviceFiles.persistFile(cachedFile.uri, userId);
}

test('copies a file into the document directory', async () => {
  const copy = new File(await persistPhoto());

  expect(copy.parentDirectory.uri).toBe(new Directory(Paths.document, 'photos', 'customer-1').uri);
  expect(await copy.text()).toBe('jpeg');
});

test('resolves a URI that was stored before the document directory moved', async () => {
  const uri = await persistPhoto();

  expect(deviceFiles.resolveUri(`file:///old-container/photos/customer-1/${Paths.basename(uri)}`)).toBe(uri);
});

test('resolves a deleted file to null', async () => {
  const uri = await persistPhoto();

  await deviceFiles.deleteFile(uri);

  expect(deviceFiles.resolveUri(uri)).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(deviceFiles.deleteFile('file:///photos/missing.jpg')).resolves.toBeUndefined();
});

test("deletes one user's files and keeps another's", async () => {
  const uris = [await persistPhoto('customer-1'), await persistPhoto('customer-2')];

  await deviceFiles.deleteUserFiles('customer-1');

  expect(uris.map(deviceFiles.resolveUri)).toEqual([null, uris[1]]);
});

describe('uploadFile', () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    return { status: 200, body: '{}', headers: {} };
  });
  const request = {
    url: 'http://api.test/media',
    headers: { Authorization: 'Bearer token' },
    fields: { purpose: 'request' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  test('sends a multipart body with the fields and headers', async () => {
    await deviceFiles.uploadFile(await persistPhoto(), request);

    expect(upload).toHaveBeenLastCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: request.fields,
        headers: request.headers,
      }),
    );
  });

  test('reports progress as a fraction', async () => {
    await deviceFiles.uploadFile(await persistPhoto(), request);

    expect(request.onProgress).toHaveBeenLastCalledWith(0.25);
  });
});
