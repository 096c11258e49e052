import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { answerGroupInviteContract, createRadarGroupContract } from '@/domain/radar/contracts';
import { type GroupInvite, groupInviteSchema } from '@/domain/radar/groupInvite';
import { GROUP_INVITE_LIFETIME_MS } from '@/domain/radar/limits';
import { HOUR_MS } from '@/domain/time';
import { i18n } from '@/locales';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import { readCallerProfile } from '@/functions/src/account/profiles';
import { readChat } from '@/functions/src/chats/chatDocuments';
import { addChatMembers, createGroupChat } from '@/functions/src/chats/membership';
import type { Caller } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import { sendPush } from '@/functions/src/push/sendPush';
import type { ServerContext } from '@/functions/src/serverContext';

import { findInvitableUserIds } from './radarSessions';

const GROUP_RATE_LIMIT: RateLimit = { name: 'createRadarGroup', maxCount: 20, windowMs: HOUR_MS };

function getInviteReference(firestore: Firestore, chatId: string, inviteeId: string): DocumentReference {
  return firestore.doc(`groupInvites/${chatId}_${inviteeId}`);
}

export function queryInvitesBetween(firestore: Firestore, userA: string, userB: string): Query {
  const userIds = [userA, userB];
  return firestore
    .collection('groupInvites')
    .where('inviterId', 'in', userIds)
    .where('inviteeId', 'in', userIds);
}

/** Creates a group whose only member is the caller, and invites users who are on the caller's Radar. */
export async function createRadarGroup(
  context: ServerContext,
  caller: Caller,
  { chatId, name, mode, inviteeIds: requestedIds }: RequestOf<typeof createRadarGroupContract>,
): Promise<null> {
  const { firestore } = context;
  const inviteeIds = [...new Set(requestedIds)];
  await enforceRateLimit(context, GROUP_RATE_LIMIT, caller.userId);

  const inviter = await firestore.runTransaction(async (transaction) => {
    const profile = await readCallerProfile(firestore, transaction, caller);
    const existingChat = await readChat(context, transaction, chatId);
    // A retried call succeeds even though those who accepted have left Radar.
    if (existingChat?.memberIds.includes(caller.userId)) return null;
    if (existingChat) throw new AppError('common/FORBIDDEN');

    const invitableIds = await findInvitableUserIds(context, caller.userId);
    if (!inviteeIds.every((id) => invitableIds.includes(id))) throw new AppError('radar/USER_NOT_NEARBY');

    createGroupChat(context, transaction, { chatId, name, mode, ownerId: caller.userId, memberIds: [] });
    const expiresAt = new Date(context.getNowMs() + GROUP_INVITE_LIFETIME_MS);
    for (const inviteeId of inviteeIds) {
      const invite: GroupInvite = { chatId, groupName: name, inviterId: caller.userId, inviteeId, expiresAt };
      transaction.set(getInviteReference(firestore, chatId, inviteeId), invite);
    }
    return profile;
  });

  if (inviter) {
    await sendPush(context, inviteeIds, {
      title: inviter.nickname,
      body: i18n.t('push:groupInvite', { groupName: name }),
      target: { kind: 'groupInvite' },
    });
  }
  return null;
}

/** An invitation can be accepted until it expires, and only while its inviter is in the group. */
export async function answerGroupInvite(
  context: ServerContext,
  { userId }: Caller,
  { chatId, isAccepted }: RequestOf<typeof answerGroupInviteContract>,
): Promise<null> {
  const reference = getInviteReference(context.firestore, chatId, userId);
  if (!isAccepted) {
    await reference.delete();
    return null;
  }

  // Throwing inside the transaction would roll back the deletion of an unusable invitation.
  const isMember = await context.firestore.runTransaction(async (transaction) => {
    const invite = parseDocument(await transaction.get(reference), groupInviteSchema);
    const chat = await readChat(context, transaction, chatId);
    transaction.delete(reference);
    if (chat?.memberIds.includes(userId)) return true;
    if (!invite || invite.expiresAt.getTime() <= context.getNowMs()) return false;
    if (!chat?.memberIds.includes(invite.inviterId)) return false;

    addChatMembers(context, transaction, chat, { userIds: [userId], actorId: userId });
    return true;
  });
  if (!isMember) throw new AppError('radar/INVITE_UNAVAILABLE');
  return null;
}
