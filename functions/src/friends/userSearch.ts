import type { RequestOf, ResponseOf } from '@/domain/callable';
import type { searchUsersContract } from '@/domain/friends/contracts';
import { listSearchTerms, parsePublicId, toSearchTerm } from '@/domain/friends/userSearch';
import { countCharacters } from '@/domain/text';
import { MINUTE_MS } from '@/domain/time';
import { type UserProfile, userProfileSchema } from '@/domain/users/userProfile';
import type { Firestore } from 'firebase-admin/firestore';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocument, parseDocuments } from '@/functions/src/core/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

import { hasBlocked } from './relationships';

export const MAX_SEARCH_RESULT_COUNT = 20;
const SEARCH_RATE_LIMIT: RateLimit = { name: 'searchUsers', maxCount: 150, windowMs: 10 * MINUTE_MS };

async function writeSearchEntry(
  firestore: Firestore,
  userId: string,
  profile: UserProfile | null,
): Promise<void> {
  const reference = firestore.doc(`userSearch/${userId}`);
  if (!profile?.nickname) {
    await reference.delete();
    return;
  }
  await reference.set({
    ...profile,
    terms: listSearchTerms(profile.nickname),
    nicknameLength: countCharacters(toSearchTerm(profile.nickname)),
  });
}

/**
 * Copies the current profile to `userSearch/{uid}`, and repeats if it changed meanwhile, so that concurrent
 * or reordered events end in the same state. A transaction would lock the profile against its owner's writes.
 */
export async function updateSearchIndex(context: ServerContext, userId: string): Promise<void> {
  const reference = context.firestore.doc(`users/${userId}`);
  const snapshot = await reference.get();
  await writeSearchEntry(context.firestore, userId, parseDocument(snapshot, userProfileSchema));
  if (!snapshot.isEqual(await reference.get())) await updateSearchIndex(context, userId);
}

async function findByPublicId(firestore: Firestore, query: string): Promise<UserProfile[]> {
  const publicId = parsePublicId(query);
  if (publicId === null) return [];
  const snapshot = await firestore.collection('userSearch').where('publicId', '==', publicId).get();
  return parseDocuments(snapshot, userProfileSchema);
}

/** The shortest nicknames that contain the query come first, so the result limit never excludes an exact match. */
async function findByNickname(firestore: Firestore, query: string): Promise<UserProfile[]> {
  const snapshot = await firestore
    .collection('userSearch')
    .where('terms', 'array-contains', toSearchTerm(query))
    .orderBy('nicknameLength')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .get();
  return parseDocuments(snapshot, userProfileSchema);
}

/** Excludes the caller and the users who have blocked the caller. */
export async function searchUsers(
  context: ServerContext,
  caller: Caller,
  { query }: RequestOf<typeof searchUsersContract>,
): Promise<ResponseOf<typeof searchUsersContract>> {
  const { firestore } = context;
  await enforceRateLimit(context, SEARCH_RATE_LIMIT, caller.userId);

  const matches = await Promise.all([findByPublicId(firestore, query), findByNickname(firestore, query)]);
  const usersById = new Map(matches.flat().map((user) => [user.id, user]));
  usersById.delete(caller.userId);

  const users = [...usersById.values()];
  const isCallerBlocked = await Promise.all(users.map(({ id }) => hasBlocked(firestore, id, caller.userId)));
  return { users: users.filter((_user, index) => !isCallerBlocked[index]) };
}
