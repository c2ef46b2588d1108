import { ImageManipulator } from 'expo-image-manipulator';

import { buildUser } from '../../test/builders';
import { useSessionStore } from '../stores/session';
import { importPhoto } from './photoCompression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

beforeEach(() => useSessionStore.setState({ user: buildUser() }));

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [640, 480, []],
])('resizes a %i×%i image with %j', async (width, height, expectedCalls) => {
  const { context } = stubImage(width, height);

  await importPhoto('file:///picked.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('encodes a JPEG at 85%', async () => {
  const { image } = stubImage(640, 480);

  await importPhoto('file:///picked.png');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test('returns the persisted copy', async () => {
  stubImage(640, 480);

  expect((await importPhoto('file:///picked.png')).uri).toBe('file:///cache/out.jpg.persisted');
});
