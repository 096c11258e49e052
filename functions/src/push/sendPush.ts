import { splitIntoChunks } from '@/domain/array';
import type { PushPayload } from '@/domain/push/pushPayload';
import { countCharacters, truncateText } from '@/domain/text';

import { logError } from '@/functions/src/core/logError';
import type { ServerContext } from '@/functions/src/serverContext';

import { MAX_NOTIFICATIONS_PER_REQUEST, type PushNotification } from './pushGateway';
import { deletePushTokens, fetchPushTokens } from './pushTokens';

/** APNs and FCM reject a payload over 4 KB, and JSON encodes a character in up to 6 bytes. */
export const MAX_PUSH_TEXT_LENGTH = 200;

function truncatePushText(text: string): string {
  if (countCharacters(text) <= MAX_PUSH_TEXT_LENGTH) return text;
  return `${truncateText(text, MAX_PUSH_TEXT_LENGTH - 1)}…`;
}

async function sendNotifications(
  { firestore, pushGateway }: ServerContext,
  notifications: PushNotification[],
): Promise<void> {
  const failures = await pushGateway.sendNotifications(notifications);
  const unregisteredTokens = notifications.filter(({ id }) =>
    failures.some((failure) => failure.notificationId === id && failure.isTokenUnregistered),
  );
  await deletePushTokens(firestore, unregisteredTokens);
  if (failures.some((failure) => !failure.isTokenUnregistered)) {
    throw new Error('APNs or FCM refused a notification; the push gateway logs the reason');
  }
}

function logPushError(error: unknown): void {
  logError('sendPush', error);
}

/** Notifies every phone of `userIds`. It never rejects: a failed push must not fail the calling handler. */
export async function sendPush(
  context: ServerContext,
  userIds: readonly string[],
  { title, body, target }: PushPayload,
): Promise<void> {
  try {
    const texts = { title: truncatePushText(title), body: truncatePushText(body) };
    const tokens = await fetchPushTokens(context.firestore, userIds);
    const notifications = tokens.map(({ id, platform, token, userId }) => ({
      id,
      platform,
      token,
      ...texts,
      data: { recipientId: userId, target },
    }));
    await Promise.all(
      splitIntoChunks(notifications, MAX_NOTIFICATIONS_PER_REQUEST).map((chunk) =>
        sendNotifications(context, chunk).catch(logPushError),
      ),
    );
  } catch (error) {
    logPushError(error);
  }
}
