import type { TokenStore } from './token-store';

/** A browser has no keychain. localStorage is the page's own, and its tabs share it. */
export const tokenStore: TokenStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, token) => localStorage.setItem(key, token),
  remove: async (key) => localStorage.removeItem(key),
};
