import { getPeerId } from '@/domain/chats/chat';
import type { Message } from '@/domain/chats/message';
import { hasErrorCode } from '@/domain/errors';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import type { Backend } from '@/lib/api/backend';
import { createMessage, fetchMessage, type NewGuideRequest, type NewMessage } from '@/lib/api/messages';

function ignoreForbiddenError(error: unknown): null {
  if (hasErrorCode(error, 'common/FORBIDDEN')) return null;
  throw error;
}

function getGuideRequest(
  { id, chatId, senderId, content }: NewMessage,
  queuedAt: Date,
): NewGuideRequest | null {
  const toUserId = getPeerId(chatId, senderId);
  if (content.kind !== 'location' || !content.body.isGuide || toUserId === null) return null;
  if (Date.now() - queuedAt.getTime() >= GUIDE_REQUEST_LIFETIME_MS) return null;
  return { id, fromFriendId: senderId, toUserId, destination: content.body.place, queuedAt };
}

function removeGuideFlag(message: NewMessage): NewMessage {
  if (message.content.kind !== 'location') return message;
  return { ...message, content: { kind: 'location', body: { ...message.content.body, isGuide: false } } };
}

/**
 * Resolves with the message once the server holds it, and with null if it refuses it. Safe to repeat.
 * A guide card whose request has expired or is refused is sent with `isGuide` false.
 */
export async function deliverMessage(
  backend: Backend,
  message: NewMessage,
  queuedAt: Date,
): Promise<Message | null> {
  const guideRequest = getGuideRequest(message, queuedAt);
  const guideCard =
    guideRequest && (await createMessage(backend, message, guideRequest).catch(ignoreForbiddenError));
  if (guideCard) return guideCard;

  const createdMessage = await createMessage(backend, removeGuideFlag(message)).catch(ignoreForbiddenError);
  // After a lost acknowledgement the repeated write is an update, which the rules refuse.
  return createdMessage ?? fetchMessage(backend, message.chatId, message.id).catch(ignoreForbiddenError);
}
