import { randomInt } from 'node:crypto';

import type { SignInAddress } from '@/domain/auth/signInAddress';
import { PUBLIC_ID_ALPHABET, PUBLIC_ID_LENGTH } from '@/domain/users/publicId';
import type { UserRecord } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

export async function getOrCreateAccount(
  { auth }: ServerContext,
  address: SignInAddress,
): Promise<UserRecord> {
  const identifier = address.channel === 'phone' ? { phoneNumber: address.value } : { email: address.value };
  const [account] = (await auth.getUsers([identifier])).users;
  return account ?? auth.createUser({ ...identifier, emailVerified: address.channel === 'email' });
}

/** The query is not transactional: that would lock the collection against concurrent sign-ups. */
async function generateUnusedPublicId(firestore: Firestore): Promise<string> {
  const characters = Array.from({ length: PUBLIC_ID_LENGTH }, () =>
    PUBLIC_ID_ALPHABET.charAt(randomInt(PUBLIC_ID_ALPHABET.length)),
  );
  const publicId = characters.join('');
  const owners = await firestore.collection('users').where('publicId', '==', publicId).limit(1).get();
  return owners.empty ? publicId : generateUnusedPublicId(firestore);
}

/** Creates `users/{userId}`, with an empty nickname, unless it exists. */
export async function ensureUserDocument({ firestore }: ServerContext, userId: string): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      authSubject: userId,
      publicId: await generateUnusedPublicId(firestore),
      nickname: '',
      avatarUrl: null,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}
