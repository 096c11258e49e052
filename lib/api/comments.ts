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
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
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

/** The listener shows the comment at once. The promise stays pending until the server has answered. */
export function createComment(
  backend: Backend,
  itemPath: string,
  { id, ...fields }: Pick<Comment, 'id' | 'authorId' | 'body'>,
): Promise<void> {
  const comment = { ...fields, status: 'visible', createdAt: serverTimestamp() };
  return setDoc(doc(backend.firestore, itemPath, 'comments', id), comment).catch(throwAppError);
}

export function deleteComment(backend: Backend, commentPath: string): Promise<void> {
  return deleteDoc(doc(backend.firestore, commentPath)).catch(throwAppError);
}
