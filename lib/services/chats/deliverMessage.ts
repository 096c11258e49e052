import { getPeerId } from '@/domain/chats/chat';
import { hasErrorCode } from '@/domain/errors';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import type { Backend } from '@/lib/api/backend';
import { createMessage, fetchMessage, type NewGuideRequest, type NewMessage } from '@/lib/api/messages';

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'common/FORBIDDEN')) return false;
    throw error;
  }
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
 * Resolves with true once the server holds `message`, and with false if it refuses it. Safe to repeat.
 * A guide card whose request has expired or is refused goes as a plain location card.
 */
export async function deliverMessage(
  backend: Backend,
  message: NewMessage,
  queuedAt: Date,
): Promise<boolean> {
  const guideRequest = getGuideRequest(message, queuedAt);
  if (guideRequest && (await isAllowed(createMessage(backend, message, guideRequest)))) return true;
  if (await isAllowed(createMessage(backend, removeGuideFlag(message)))) return true;
  // After a lost acknowledgement the repeated write is an update, which the rules refuse.
  return isAllowed(fetchMessage(backend, message.chatId, message.id));
}
