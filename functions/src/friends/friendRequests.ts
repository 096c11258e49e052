import { getDirectChatId } from '@/domain/chats/chat';
import { AppError } from '@/domain/errors';
import type { RelationshipRequest } from '@/domain/friends/contracts';
import { createFriendRequest, type Friendship, friendshipSchema } from '@/domain/friends/friendship';
import type { PushPayload } from '@/domain/push/pushPayload';
import { HOUR_MS } from '@/domain/time';
import type { UserProfile } from '@/domain/users/userProfile';
import { i18n } from '@/locales';
import type { Transaction } from 'firebase-admin/firestore';

import { readCallerProfile, readProfile } from '@/functions/src/account/profiles';
import { ensureDirectChat } from '@/functions/src/chats/membership';
import type { Caller } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import { sendPush } from '@/functions/src/push/sendPush';
import type { ServerContext } from '@/functions/src/serverContext';

import { getFriendshipReference, hasBlocked } from './relationships';

const REQUEST_RATE_LIMIT: RateLimit = { name: 'sendFriendRequest', maxCount: 60, windowMs: HOUR_MS };

async function readFriendship(
  { firestore }: ServerContext,
  transaction: Transaction,
  userA: string,
  userB: string,
): Promise<Friendship | null> {
  return parseDocument(
    await transaction.get(getFriendshipReference(firestore, userA, userB)),
    friendshipSchema,
  );
}

/** Returns the notification for the request's sender. */
function writeAcceptance(
  context: ServerContext,
  transaction: Transaction,
  senderId: string,
  recipient: UserProfile,
): PushPayload {
  transaction.update(getFriendshipReference(context.firestore, senderId, recipient.id), {
    status: 'accepted',
  });
  ensureDirectChat(context, transaction, senderId, recipient.id);
  return {
    title: recipient.nickname,
    body: i18n.t('push:requestAccepted'),
    target: { kind: 'chat', chatId: getDirectChatId(senderId, recipient.id) },
  };
}

/** Accepts instead if `userId` has already sent the caller a request. */
export async function sendFriendRequest(
  context: ServerContext,
  caller: Caller,
  { userId }: RelationshipRequest,
): Promise<null> {
  const { firestore } = context;
  if (userId === caller.userId) throw new AppError('common/INVALID_REQUEST');
  await enforceRateLimit(context, REQUEST_RATE_LIMIT, caller.userId);

  const payload = await firestore.runTransaction<PushPayload | null>(async (transaction) => {
    const callerProfile = await readCallerProfile(firestore, transaction, caller);
    const [recipient, isCallerBlocked, isRecipientBlocked, friendship] = await Promise.all([
      readProfile(firestore, transaction, userId),
      hasBlocked(firestore, userId, caller.userId, transaction),
      hasBlocked(firestore, caller.userId, userId, transaction),
      readFriendship(context, transaction, caller.userId, userId),
    ]);
    if (isRecipientBlocked) throw new AppError('friends/USER_BLOCKED');
    // A blocked caller gets the same error as for a missing account.
    if (!recipient || isCallerBlocked) throw new AppError('friends/USER_NOT_FOUND');
    if (friendship?.status === 'accepted' || friendship?.requestedBy === caller.userId) return null;
    if (friendship) return writeAcceptance(context, transaction, userId, callerProfile);

    transaction.set(
      getFriendshipReference(firestore, caller.userId, userId),
      createFriendRequest(caller.userId, userId, new Date(context.getNowMs())),
    );
    return {
      title: callerProfile.nickname,
      body: i18n.t('push:friendRequest'),
      target: { kind: 'friendRequests' },
    };
  });
  if (payload) await sendPush(context, [userId], payload);
  return null;
}

export async function acceptFriendRequest(
  context: ServerContext,
  caller: Caller,
  { userId }: RelationshipRequest,
): Promise<null> {
  const payload = await context.firestore.runTransaction(async (transaction) => {
    const callerProfile = await readCallerProfile(context.firestore, transaction, caller);
    const friendship = await readFriendship(context, transaction, caller.userId, userId);
    if (friendship?.status === 'accepted') return null;
    if (friendship?.requestedBy !== userId) throw new AppError('friends/REQUEST_NOT_FOUND');
    return writeAcceptance(context, transaction, userId, callerProfile);
  });
  if (payload) await sendPush(context, [userId], payload);
  return null;
}

/** Ignores an accepted friendship, so that a late cancellation cannot end it with its shares active. */
export async function deleteFriendRequest(
  context: ServerContext,
  caller: Caller,
  { userId }: RelationshipRequest,
): Promise<null> {
  await context.firestore.runTransaction(async (transaction) => {
    const friendship = await readFriendship(context, transaction, caller.userId, userId);
    if (friendship?.status !== 'pending') return;
    transaction.delete(getFriendshipReference(context.firestore, caller.userId, userId));
  });
  return null;
}
