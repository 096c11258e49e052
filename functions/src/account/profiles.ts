import { AppError } from '@/domain/errors';
import { type UserProfile, userProfileSchema } from '@/domain/users/userProfile';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';

/** Returns null if the account does not exist or has not completed Profile setup. */
export async function readProfile(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<UserProfile | null> {
  const profile = parseDocument(await transaction.get(firestore.doc(`users/${userId}`)), userProfileSchema);
  return profile?.nickname ? profile : null;
}

/** Throws `common/FORBIDDEN` without a profile: an ID token outlives its deleted account by up to an hour. */
export async function readCallerProfile(
  firestore: Firestore,
  transaction: Transaction,
  caller: Caller,
): Promise<UserProfile> {
  const profile = await readProfile(firestore, transaction, caller.userId);
  if (!profile) throw new AppError('common/FORBIDDEN');
  return profile;
}
