import {
  doc,
  type DocumentReference,
  runTransaction,
  updateDoc,
  waitForPendingWrites,
} from 'firebase/firestore';

import { type ProfileChanges, type UserProfile, userProfileSchema } from '@/domain/users/userProfile';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { awaitAcknowledgement, fetchDocument, parseDocument } from './documents';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToDocument } from './listeners';

function getUserReference(backend: Backend, userId: string): DocumentReference {
  return doc(backend.firestore, 'users', userId);
}

export function fetchUserProfile(backend: Backend, userId: string): Promise<UserProfile | null> {
  return fetchDocument(getUserReference(backend, userId), userProfileSchema);
}

/**
 * Reads the profile after the server has accepted or refused the pending writes. The transaction bypasses
 * the snapshot of an active listener, which other reads return and which can lag behind a write.
 */
export async function fetchCommittedProfile(backend: Backend, userId: string): Promise<UserProfile | null> {
  await awaitAcknowledgement(waitForPendingWrites(backend.firestore));
  const snapshot = await runTransaction(
    backend.firestore,
    (transaction) => transaction.get(getUserReference(backend, userId)),
    { maxAttempts: 1 },
  ).catch(throwAppError);
  return parseDocument(snapshot, userProfileSchema);
}

export function subscribeToUserProfile(
  backend: Backend,
  userId: string,
  observer: Observer<UserProfile | null>,
): Unsubscribe {
  return subscribeToDocument(getUserReference(backend, userId), userProfileSchema, observer);
}

export function updateUserProfile(backend: Backend, userId: string, changes: ProfileChanges): Promise<void> {
  return awaitAcknowledgement(updateDoc(getUserReference(backend, userId), changes));
}
