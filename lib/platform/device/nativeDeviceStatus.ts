import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceStatus, DeviceStatusStore } from './deviceStatus';

export function createNativeDeviceStatus(): DeviceStatusStore {
  // iOS reports `inactive` under a permission dialog or Control Centre; the app is still in the foreground.
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));
  AppState.addEventListener('change', (state) => store.setState({ isForeground: state !== 'background' }));

  // The reachability probe polls a third-party host, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown, when a request should still be attempted.
  NetInfo.addEventListener(({ isConnected }) => store.setState({ isOnline: isConnected !== false }));
  return store;
}
