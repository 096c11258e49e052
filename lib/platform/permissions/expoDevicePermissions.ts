import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionStatus } from '@/domain/location/permission';

import type { DevicePermissions } from './devicePermissions';

const METHODS_BY_NAME = {
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
};

/** Ignores `status`, which on Android 13 is `denied` for notifications even before the first prompt. */
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const expoDevicePermissions: DevicePermissions = {
  getStatus: async (name) => toPermissionStatus(await METHODS_BY_NAME[name].get()),
  requestPermission: async (name) => toPermissionStatus(await METHODS_BY_NAME[name].request()),
};
