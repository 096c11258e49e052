import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_CHANNEL_ID } from '@/domain/push/pushPayload';
import { type PushToken, pushTokenSchema } from '@/domain/push/pushToken';
import { i18n } from '@/locales';

import type { BannerFilter, PushService } from './pushService';

function toPushToken(deviceToken: Notifications.DevicePushToken): PushToken {
  const token: unknown = deviceToken.data;
  return pushTokenSchema.parse({ platform: deviceToken.type, token });
}

function createNotificationHandler(filter: BannerFilter): Notifications.NotificationHandler {
  return {
    async handleNotification({ request }) {
      const isShown = filter(request.content.data);
      // Android shows no banner for a notification without sound.
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  };
}

/** Uses APNs and FCM tokens directly, so no notification passes through Expo's relay. */
export const expoPushService: PushService = {
  async register() {
    // Android 13 shows its permission prompt only to an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
        name: i18n.t('push:channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.getPermissionsAsync();
    return granted ? toPushToken(await Notifications.getDevicePushTokenAsync()) : null;
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((deviceToken) =>
      handler(toPushToken(deviceToken)),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) handleResponse(pendingResponse);
    return () => subscription.remove();
  },

  setBannerFilter(filter) {
    Notifications.setNotificationHandler(filter && createNotificationHandler(filter));
  },
};
