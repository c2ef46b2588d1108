import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Linking } from 'react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { getAdapters } from '../../adapters/registry';
import type { PhotoItem } from '../../services/photos';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../../services/photoCompression', () => ({
  importPhoto: async (uri: string) => {
    if (uri === 'corrupt') throw new Error('cannot decode');
    return { id: uri, uri: `file:///${uri}` };
  },
}));

function StatefulPhotoField() {
  const [photos, setPhotos] = useState<PhotoItem[]>([]);
  return <PhotoField label="Photos" purpose="request" limit={2} value={photos} onChange={setPhotos} />;
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function selectPhotoSource(sourceName: string) {
  renderScreen(StatefulPhotoField);
  fireEvent.press(await findButton('Add a photo'));
  const sourceButton = await findButton(sourceName);
  await act(async () => fireEvent.press(sourceButton));
}

function selectLibraryPhotos(...uris: string[]) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: uris.map((uri) => ({ uri })) } as never);
  return selectPhotoSource('Choose from library');
}

function takePhoto({ granted }: { granted: boolean }) {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  return selectPhotoSource('Take a photo');
}

beforeEach(() => fakeApi.stubRoute('POST /media', { path: '/media/uploaded' }));

test('uploads each picked photo', async () => {
  await selectLibraryPhotos('a', 'b');

  await findButton('Photo 2 of 2');
  expect(fakeApi.getCalls('POST /media').map(({ body }) => body)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

test('keeps no more photos than the limit', async () => {
  await selectLibraryPhotos('a', 'b', 'c');

  expect(await findButton('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
});

test('keeps the other photos when one cannot be decoded', async () => {
  await selectLibraryPhotos('corrupt', 'b');

  expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
});

test('shows the progress of an upload', async () => {
  let failUpload = () => {};
  jest.mocked(getAdapters().files.uploadFile).mockImplementation((_uri, { onProgress }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => (failUpload = reject));
  });

  await selectLibraryPhotos('a');

  expect(await findButton(/uploading 40%/)).toBeOnTheScreen();
  await act(async () => failUpload());
});

test('retries a failed upload on a press', async () => {
  fakeApi.stubError('POST /media', 503, 'storage_unavailable');
  await selectLibraryPhotos('a');
  const failedPhoto = await findButton(/upload failed/);

  fakeApi.stubRoute('POST /media', { path: '/media/a' });
  fireEvent.press(failedPhoto);

  expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
});

test('uploads a photo picked offline once the connection returns', async () => {
  onlineManager.setOnline(false);
  await selectLibraryPhotos('a');
  await findButton(/waiting for connection/);

  act(() => onlineManager.setOnline(true));

  expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
});

test('deletes the file of a removed photo', async () => {
  await selectLibraryPhotos('a');

  fireEvent.press(await findButton('Remove: Photo 1 of 1'));

  expect(getAdapters().files.deleteFile).toHaveBeenCalledWith('file:///a');
});

test('opens the settings after camera access is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await takePhoto({ granted: false });

  fireEvent.press(await findButton('Open settings'));

  expect(openSettings).toHaveBeenCalled();
});

test('adds nothing when the camera is cancelled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  await takePhoto({ granted: true });

  expect(screen.getByText(/0 \/ 2/)).toBeOnTheScreen();
});

test('pages through the photos in the viewer', async () => {
  await selectLibraryPhotos('a', 'b');
  fireEvent.press(await findButton('Photo 1 of 2'));

  fireEvent.press(await findButton('Next photo'));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});
