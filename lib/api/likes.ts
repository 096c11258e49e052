import { collectionGroup, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';
import { z } from 'zod';

import type { Backend } from './backend';
import { fetchDocuments } from './documents';
import { throwAppError } from './firebaseErrors';

const likeSchema = z.object({ itemPath: z.string() });

/** Returns those of `itemPaths` (at most 30) that the user has liked, in one request. */
export async function fetchLikedPaths(
  backend: Backend,
  userId: string,
  itemPaths: string[],
): Promise<string[]> {
  if (itemPaths.length === 0) return [];
  const likesQuery = query(
    collectionGroup(backend.firestore, 'likes'),
    where('userId', '==', userId),
    where('itemPath', 'in', itemPaths),
  );
  return (await fetchDocuments(likesQuery, likeSchema)).map(({ itemPath }) => itemPath);
}

/** Idempotent. It stays pending while the phone is offline. */
export function writeLike(
  backend: Backend,
  userId: string,
  itemPath: string,
  isLiked: boolean,
): Promise<void> {
  const reference = doc(backend.firestore, itemPath, 'likes', userId);
  return (isLiked ? setDoc(reference, { userId, itemPath }) : deleteDoc(reference)).catch(throwAppError);
}
