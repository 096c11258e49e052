import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { DevicePermissions } from './devicePermissions';
import { getPermissionStatus } from './permissionStatus';

const METHODS_BY_NAME = {
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
};

export const expoDevicePermissions: DevicePermissions = {
  getStatus: async (name) => getPermissionStatus(await METHODS_BY_NAME[name].get()),
  requestPermission: async (name) => getPermissionStatus(await METHODS_BY_NAME[name].request()),
};
