import type { Adapters } from '../src/adapters/types';

export function createFakeAdapters(): Adapters {
  let storedToken: string | null = null;
  return {
    apiUrl: 'http://api.test',
    signIn: { requestIdToken: jest.fn(async () => 'id-token'), signOut: jest.fn(async () => undefined) },
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    files: {
      persistFile: jest.fn(async (uri) => `${uri}.persisted`),
      resolveUri: jest.fn((storedUri) => storedUri),
      uploadFile: jest.fn(async (_uri, { url, headers, fields }) => {
        const response = await fetch(url, {
          method: 'POST',
          headers: { ...headers, 'Content-Type': 'application/json' },
          body: JSON.stringify(fields),
        });
        return { status: response.status, body: await response.text() };
      }),
      deleteFile: jest.fn(async () => undefined),
      deleteUserFiles: jest.fn(async () => undefined),
    },
    DateTimePicker: () => null,
  };
}
