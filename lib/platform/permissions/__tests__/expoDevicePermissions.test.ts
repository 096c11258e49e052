import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { expoDevicePermissions } from '../expoDevicePermissions';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the response %j is %s', async (response, status) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await expoDevicePermissions.getStatus('notifications')).toBe(status);
});

test.each([
  ['notifications', requestPermissionsAsync],
  ['microphone', requestRecordingPermissionsAsync],
  ['camera', requestCameraPermissionsAsync],
])('the %s permission is requested from its module', async (name, requestFromModule) => {
  requestFromModule.mockResolvedValueOnce({ granted: true });

  expect(await expoDevicePermissions.requestPermission(name)).toBe('granted');
});
