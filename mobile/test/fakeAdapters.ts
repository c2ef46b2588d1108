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
      readFile: jest.fn(async (uri) => new Blob([uri])),
      deleteFile: jest.fn(async () => undefined),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    DateTimePicker: () => null,
  };
}
