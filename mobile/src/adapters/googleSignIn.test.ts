import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
  isSuccessResponse: ({ type }: { type: string }) => type === 'success',
}));

const google = jest.mocked(GoogleSignin);

function requestIdToken(response: object) {
  google.signIn.mockResolvedValue(response as never);
  return createGoogleSignIn({ webClientId: 'web-client' }).requestIdToken();
}

beforeEach(() => jest.clearAllMocks());

test('resolves to the ID token of the chosen account', async () => {
  await expect(requestIdToken({ type: 'success', data: { idToken: 'id-token' } })).resolves.toBe('id-token');
});

test('resolves to null when the user closes the picker', async () => {
  await expect(requestIdToken({ type: 'cancelled', data: null })).resolves.toBeNull();
});

test('signs the previous account out before opening the picker', async () => {
  await requestIdToken({ type: 'cancelled', data: null });

  expect(google.signOut.mock.invocationCallOrder[0]).toBeLessThan(google.signIn.mock.invocationCallOrder[0]!);
});

test('names the setting when the response has no ID token', async () => {
  await expect(requestIdToken({ type: 'success', data: { idToken: null } })).rejects.toThrow(
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  );
});

test('rejects without Play services', async () => {
  google.hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));

  await expect(requestIdToken({})).rejects.toThrow('Play services');
});
