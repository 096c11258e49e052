import { createHash } from 'node:crypto';

import { splitIntoChunks } from '@/domain/array';
import { idSchema } from '@/domain/id';
import { type PushToken, pushTokenSchema } from '@/domain/push/pushToken';
import { dateSchema } from '@/domain/time';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocument, parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

export const MAX_TOKENS_PER_USER = 10;
/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** `pushTokens/{tokenHash}`. The key is the token, so a phone belongs to one user at a time. */
const storedTokenSchema = pushTokenSchema.extend({
  id: idSchema,
  userId: idSchema,
  registeredAt: dateSchema,
});
type StoredToken = z.infer<typeof storedTokenSchema>;

function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('pushTokens').doc(createHash('sha256').update(token).digest('hex'));
}

export async function fetchPushTokens(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<StoredToken[]> {
  const snapshots = await Promise.all(
    splitIntoChunks(userIds, MAX_FILTER_VALUE_COUNT).map((chunk) =>
      firestore.collection('pushTokens').where('userId', 'in', chunk).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => parseDocuments(snapshot, storedTokenSchema));
}

export async function deletePushTokens(
  firestore: Firestore,
  tokens: readonly { id: string }[],
): Promise<void> {
  await Promise.all(tokens.map(({ id }) => firestore.collection('pushTokens').doc(id).delete()));
}

/** Assigns the token to the caller, and drops the caller's oldest tokens beyond `MAX_TOKENS_PER_USER`. */
export async function registerPushToken(
  { firestore, getNowMs }: ServerContext,
  { userId }: Caller,
  { platform, token }: PushToken,
): Promise<null> {
  await getTokenReference(firestore, token).set({
    userId,
    platform,
    token,
    registeredAt: new Date(getNowMs()),
  });

  const tokens = await fetchPushTokens(firestore, [userId]);
  tokens.sort((left, right) => right.registeredAt.getTime() - left.registeredAt.getTime());
  await deletePushTokens(firestore, tokens.slice(MAX_TOKENS_PER_USER));
  return null;
}

/** Does nothing if the token has been reassigned to another user. */
export async function unregisterPushToken(
  { firestore }: ServerContext,
  { userId }: Caller,
  { token }: PushToken,
): Promise<null> {
  const reference = getTokenReference(firestore, token);
  await firestore.runTransaction(async (transaction) => {
    const storedToken = parseDocument(await transaction.get(reference), storedTokenSchema);
    if (storedToken?.userId === userId) transaction.delete(reference);
  });
  return null;
}
