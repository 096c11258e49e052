import * as SecureStore from 'expo-secure-store';

import type { CredentialStorage } from '@/lib/api/backend';

// A location update can launch the app while the phone is locked, when the default class is unreadable.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Firebase's keys contain colons and brackets, which SecureStore rejects. */
function sanitizeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export const secureCredentialStorage: CredentialStorage = {
  getItem: (key) => SecureStore.getItemAsync(sanitizeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(sanitizeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(sanitizeKey(key), OPTIONS),
};
