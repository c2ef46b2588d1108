import { setItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('returns the stored token', async () => {
  await secureTokenStorage.setToken('token');

  expect(await secureTokenStorage.getToken()).toBe('token');
});

test('returns null after deletion', async () => {
  await secureTokenStorage.setToken('token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.getToken()).toBeNull();
});

test('restricts the token to this device', async () => {
  await secureTokenStorage.setToken('token');

  expect(setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', { keychainAccessible: 1 });
});
