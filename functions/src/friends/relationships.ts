import { friendshipSchema, getFriendshipId } from '@/domain/friends/friendship';
import { blockSchema } from '@/domain/friends/relationships';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { parseDocument, parseDocuments } from '@/functions/src/core/documents';

export function getFriendshipReference(
  firestore: Firestore,
  userA: string,
  userB: string,
): DocumentReference {
  return firestore.doc(`friendships/${getFriendshipId(userA, userB)}`);
}

export function getBlockReference(
  firestore: Firestore,
  blockerId: string,
  blockedId: string,
): DocumentReference {
  return firestore.doc(`users/${blockerId}/blocks/${blockedId}`);
}

export function queryBlocksAgainst(firestore: Firestore, blockedId: string): Query {
  return firestore.collectionGroup('blocks').where('blockedId', '==', blockedId);
}

function readDocument(reference: DocumentReference, transaction?: Transaction): Promise<DocumentSnapshot> {
  return transaction ? transaction.get(reference) : reference.get();
}

export async function areFriends(
  firestore: Firestore,
  userA: string,
  userB: string,
  transaction?: Transaction,
): Promise<boolean> {
  const snapshot = await readDocument(getFriendshipReference(firestore, userA, userB), transaction);
  return parseDocument(snapshot, friendshipSchema)?.status === 'accepted';
}

export async function hasBlocked(
  firestore: Firestore,
  blockerId: string,
  blockedId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await readDocument(getBlockReference(firestore, blockerId, blockedId), transaction)).exists;
}

export async function isBlockedEitherWay(
  firestore: Firestore,
  userA: string,
  userB: string,
  transaction?: Transaction,
): Promise<boolean> {
  const results = await Promise.all([
    hasBlocked(firestore, userA, userB, transaction),
    hasBlocked(firestore, userB, userA, transaction),
  ]);
  return results.includes(true);
}

/** Returns the users whom `userId` has blocked and those who have blocked `userId`, in two queries. */
export async function fetchUserIdsBlockedEitherWay(
  firestore: Firestore,
  userId: string,
): Promise<Set<string>> {
  const [ownBlocks, blocksAgainstUser] = await Promise.all([
    firestore.collection(`users/${userId}/blocks`).get(),
    queryBlocksAgainst(firestore, userId).get(),
  ]);
  return new Set([
    ...parseDocuments(ownBlocks, blockSchema).map(({ blockedId }) => blockedId),
    ...parseDocuments(blocksAgainstUser, blockSchema).map(({ blockerId }) => blockerId),
  ]);
}
