import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoPushService } from '../expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { recipientId: 'theo', target: { kind: 'friendRequests' } };
const NOTIFICATION = { request: { content: { data: DATA } } };

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'cX9:APA91b-_1' });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

test('register returns the device token with its platform', async () => {
  expect(await expoPushService.register()).toEqual({ platform: Platform.OS, token: 'cX9:APA91b-_1' });
});

test('register returns null without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPushService.register()).toBeNull();
});

test('register creates the channel on Android only, even without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await expoPushService.register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['messages'], ios: [] }));
});

test('unregister dismisses the notifications even if the token cannot be revoked', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(expoPushService.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('onTokenChange emits a new token', () => {
  const handler = jest.fn();
  expoPushService.onTokenChange(handler);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'rotated' });

  expect(handler).toHaveBeenCalledWith({ platform: Platform.OS, token: 'rotated' });
});

test('onOpen emits the data of a tapped notification', () => {
  const handler = jest.fn();
  expoPushService.onOpen(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: NOTIFICATION });

  expect(handler.mock.calls).toEqual([[DATA]]);
});

test('onOpen emits the tap that launched the app only once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  const handler = jest.fn();

  expoPushService.onOpen(handler);
  expoPushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[DATA]]);
});

test.each([
  ['theo', true],
  ['mara', false],
])('a banner filter for %s gives shouldShowBanner %s', async (userId, isShown) => {
  expoPushService.setBannerFilter((data) => data.recipientId === userId);

  const behavior =
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(NOTIFICATION);

  expect(behavior).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
  });
});
