import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeDeviceStatus } from '../nativeDeviceStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, isOnline) => {
  const store = createNativeDeviceStatus();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(store.getState().isOnline).toBe(isOnline);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('app state %s gives isForeground %s', (appState, isForeground) => {
  const store = createNativeDeviceStatus();

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(store.getState().isForeground).toBe(isForeground);
});
