import type { Keychain } from './Device';

/** A browser has no keychain. The session lies in the origin's storage, as the diary does. */
export const keychain: Keychain = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  clear: async (name) => localStorage.removeItem(name),
};
