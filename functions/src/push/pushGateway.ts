import { NOTIFICATION_CHANNEL_ID, type PushData } from '@/domain/push/pushPayload';
import type { PushToken } from '@/domain/push/pushToken';
import { SECOND_MS } from '@/domain/time';
import { z } from 'zod';

const GATEWAY_TIMEOUT_MS = 5 * SECOND_MS;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

/**
 * The reasons of APNs and the messages of FCM for a permanently invalid token. `BadDeviceToken`
 * is not among them: a gateway set to the wrong APNs environment reports it for every token.
 */
const UNREGISTERED_TOKEN_PATTERN =
  /unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** Gorush's default `core.max_notification`. */
export const MAX_NOTIFICATIONS_PER_REQUEST = 100;

export interface PushNotification extends PushToken {
  id: string;
  title: string;
  body: string;
  data: PushData;
}

interface PushFailure {
  notificationId: string;
  isTokenUnregistered: boolean;
}

export interface PushGateway {
  /** Takes at most `MAX_NOTIFICATIONS_PER_REQUEST`, and returns those that APNs or FCM did not accept. */
  sendNotifications(notifications: PushNotification[]): Promise<PushFailure[]>;
}

interface GorushOptions {
  /** The push endpoint, by default at the path `/api/push`. */
  url: string;
  token: string;
  /** The APNs topic. */
  iosBundleId: string;
}

/** `logs` lists the failures, provided that the gateway runs with `core.sync: true`. */
const responseSchema = z.object({ logs: z.array(z.object({ notif_id: z.string(), error: z.string() })) });

function toGorushNotification(notification: PushNotification, iosBundleId: string): object {
  const { id, platform, token, title, body, data } = notification;
  const threadId = 'chatId' in data.target ? data.target.chatId : data.target.kind;
  return {
    // Gorush masks tokens in its response, so each token has its own notification and id.
    notif_id: id,
    tokens: [token],
    platform: GORUSH_PLATFORMS[platform],
    title,
    message: body,
    priority: 'high',
    // expo-notifications reads `content.data` from the key `body`. For FCM, Gorush encodes it as JSON.
    data: { body: data },
    // To FCM, `topic` would mean a broadcast.
    ...(platform === 'ios'
      ? { topic: iosBundleId, push_type: 'alert', sound: 'default', 'thread-id': threadId }
      : { android: { notification: { channel_id: NOTIFICATION_CHANNEL_ID } } }),
  };
}

export function createGorushGateway({ url, token, iosBundleId }: GorushOptions): PushGateway {
  return {
    async sendNotifications(notifications) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          notifications: notifications.map((notification) => toGorushNotification(notification, iosBundleId)),
        }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Push gateway responded with status ${response.status}`);
      }
      return responseSchema.parse(await response.json()).logs.map((entry) => ({
        notificationId: entry.notif_id,
        isTokenUnregistered: UNREGISTERED_TOKEN_PATTERN.test(entry.error),
      }));
    },
  };
}
