import * as SecureStore from 'expo-secure-store';
import type { Keychain } from './Device';

// A refresh may end after the phone has locked, and a backup must not carry the token elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  clear: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
