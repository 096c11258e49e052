import { collection, doc, query, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore';

import { getShareId, type LocationShare, locationShareSchema } from '@/domain/sharing/locationShare';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToQuery } from './listeners';

const SHARES_PATH = 'locationShares';

/** Emits the shares in which `userId` has `role` and that were not stopped. They can have expired. */
export function subscribeToShares(
  backend: Backend,
  role: 'ownerId' | 'viewerId',
  userId: string,
  observer: Observer<LocationShare[]>,
): Unsubscribe {
  const shares = collection(backend.firestore, SHARES_PATH);
  const sharesQuery = query(shares, where(role, '==', userId), where('active', '==', true));
  return subscribeToQuery(sharesQuery, locationShareSchema, observer);
}

/**
 * Starts or stops `share`, by its `active` field, and stays pending until the server answers. It rejects
 * with `common/FORBIDDEN` if the viewer is not a friend, or if there is no share to stop.
 */
export function writeShare(backend: Backend, share: LocationShare): Promise<void> {
  const reference = doc(backend.firestore, SHARES_PATH, getShareId(share.ownerId, share.viewerId));
  const write = share.active
    ? setDoc(reference, { ...share, startedAt: serverTimestamp() })
    : updateDoc(reference, { active: false });
  return write.catch(throwAppError);
}
