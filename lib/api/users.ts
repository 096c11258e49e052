import { doc, type DocumentReference, updateDoc, waitForPendingWrites } from 'firebase/firestore';

import { type ProfileChanges, type UserProfile, userProfileSchema } from '@/domain/users/userProfile';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { awaitAcknowledgement, fetchDocument } from './documents';
import { type Observer, subscribeToDocument } from './listeners';

function getUserReference(backend: Backend, userId: string): DocumentReference {
  return doc(backend.firestore, 'users', userId);
}

export function fetchUserProfile(backend: Backend, userId: string): Promise<UserProfile | null> {
  return fetchDocument(getUserReference(backend, userId), userProfileSchema);
}

/** As `fetchUserProfile`, after the server has accepted or refused the pending writes, which a read includes. */
export async function fetchCommittedProfile(backend: Backend, userId: string): Promise<UserProfile | null> {
  await awaitAcknowledgement(waitForPendingWrites(backend.firestore));
  return fetchUserProfile(backend, userId);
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
