import { type Chat, getJoinedAt } from '@/domain/chats/chat';
import type { Message } from '@/domain/chats/message';
import { getMessagePreview } from '@/domain/chats/messagePreview';
import { userProfileSchema } from '@/domain/users/userProfile';
import { i18n } from '@/locales';

import { parseDocument } from '@/functions/src/core/documents';
import { logError } from '@/functions/src/core/logError';
import { sendPush } from '@/functions/src/push/sendPush';
import type { ServerContext } from '@/functions/src/serverContext';

export async function fetchNickname({ firestore }: ServerContext, userId: string): Promise<string> {
  const profile = parseDocument(await firestore.doc(`users/${userId}`).get(), userProfileSchema);
  return profile?.nickname ?? i18n.t('unknownUser');
}

export async function filterUnmutedUserIds(
  { firestore }: ServerContext,
  chatId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const states = await firestore.getAll(
    ...userIds.map((id) => firestore.doc(`users/${id}/chatStates/${chatId}`)),
  );
  return userIds.filter((_, index) => states[index]?.get('isMuted') !== true);
}

/** Notifies the members who can read `message`, apart from its sender and those who muted the chat. */
export async function pushMessage(context: ServerContext, chat: Chat, message: Message): Promise<void> {
  const readerIds = chat.memberIds.filter(
    (id) => id !== message.senderId && getJoinedAt(chat, id) <= message.sentAt,
  );
  const [sender, recipientIds] = await Promise.all([
    fetchNickname(context, message.senderId),
    filterUnmutedUserIds(context, chat.id, readerIds),
  ]);
  const text = getMessagePreview(message, () => sender);
  await sendPush(context, recipientIds, {
    title: chat.name ?? sender,
    body: chat.kind === 'group' ? i18n.t('chats:list.withSender', { sender, text }) : text,
    target: { kind: 'chat', chatId: chat.id },
  });
}

/** Never rejects, because the members have been added either way. */
export async function pushAddedToGroup(
  context: ServerContext,
  group: Pick<Chat, 'id' | 'name'>,
  { actorId, userIds }: { actorId: string; userIds: string[] },
): Promise<void> {
  try {
    const actor = await fetchNickname(context, actorId);
    await sendPush(context, userIds, {
      title: group.name ?? actor,
      body: i18n.t('chats:system.membersAdded', { actor, members: i18n.t('chats:system.you') }),
      target: { kind: 'chat', chatId: group.id },
    });
  } catch (error) {
    logError('pushAddedToGroup', error);
  }
}
