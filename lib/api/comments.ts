import {
  collection,
  deleteDoc,
  doc,
  limit,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { type Comment, commentSchema } from '@/domain/community/comment';
import { hasErrorCode } from '@/domain/errors';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { fetchDocument } from './documents';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToQuery } from './listeners';

/** Emits the newest `maxCount` comments that are visible or were written by `userId`, newest first. */
export function subscribeToComments(
  backend: Backend,
  { itemPath, userId, maxCount }: { itemPath: string; userId: string; maxCount: number },
  observer: Observer<Comment[]>,
): Unsubscribe {
  const commentsQuery = query(
    collection(backend.firestore, itemPath, 'comments'),
    or(where('status', '==', 'visible'), where('authorId', '==', userId)),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return subscribeToQuery(commentsQuery, commentSchema, observer);
}

/** Idempotent, and pending while the phone is offline. Rejects with `common/FORBIDDEN` unless the item is visible. */
export async function createComment(
  backend: Backend,
  itemPath: string,
  { id, ...fields }: Pick<Comment, 'id' | 'authorId' | 'body'>,
): Promise<void> {
  const reference = doc(backend.firestore, itemPath, 'comments', id);
  try {
    await setDoc(reference, { ...fields, status: 'visible', createdAt: serverTimestamp() }).catch(
      throwAppError,
    );
  } catch (error) {
    if (!hasErrorCode(error, 'common/FORBIDDEN')) throw error;
    // After a lost acknowledgement the repeated write is an update, which the rules refuse.
    if ((await fetchDocument(reference, commentSchema)) === null) throw error;
  }
}

export function deleteComment(backend: Backend, commentPath: string): Promise<void> {
  return deleteDoc(doc(backend.firestore, commentPath)).catch(throwAppError);
}
