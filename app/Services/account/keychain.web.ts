import type { Keychain } from './Device';

const KEY = 'session';

/** A browser has no keychain. The session lies in the origin's storage, as the diary does. */
export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
