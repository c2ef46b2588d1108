import type { TokenStorage } from '@mizan/mobile/src/adapters/types';

const TOKEN_KEY = 'mizan-dev.session-token';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
