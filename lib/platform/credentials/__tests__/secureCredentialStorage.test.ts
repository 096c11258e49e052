import * as SecureStore from 'expo-secure-store';

import { secureCredentialStorage } from '../secureCredentialStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

test.each([
  ['getItem', SecureStore.getItemAsync],
  ['setItem', SecureStore.setItemAsync],
  ['removeItem', SecureStore.deleteItemAsync],
])('%s passes a key that SecureStore accepts', async (methodName, nativeMethod) => {
  await secureCredentialStorage[methodName](FIREBASE_KEY, '{}');

  expect(nativeMethod.mock.lastCall[0]).toBe('firebase_authUser_api-key__DEFAULT_');
});

test('credentials stay readable while the phone is locked', async () => {
  await secureCredentialStorage.setItem(FIREBASE_KEY, '{}');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});
