import { doc, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';

import { deletePostContract } from '@/domain/community/contracts';
import { type Post, type PostFields, postSchema } from '@/domain/community/post';
import { AppError } from '@/domain/errors';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { parseDocument } from './documents';
import { throwAppError } from './firebaseErrors';

/**
 * Creates or updates a post, and returns its previous version. Unlike a plain write, a transaction fails
 * while offline, so the SDK cannot publish a post later that its author has since discarded.
 */
export function savePost(
  backend: Backend,
  { id, authorId, ...content }: PostFields & Pick<Post, 'id' | 'authorId' | 'media'>,
): Promise<Post | null> {
  const reference = doc(backend.firestore, 'posts', id);

  async function writePost(transaction: Transaction): Promise<Post | null> {
    const previousPost = parseDocument(await transaction.get(reference), postSchema);
    if (previousPost?.status === 'hidden') throw new AppError('community/POST_HIDDEN');
    if (previousPost) {
      transaction.update(reference, { ...content, editedAt: serverTimestamp() });
    } else {
      const initialFields = { status: 'visible', likeCount: 0, commentCount: 0, editedAt: null };
      transaction.set(reference, { ...content, ...initialFields, authorId, createdAt: serverTimestamp() });
    }
    return previousPost;
  }

  return runTransaction(backend.firestore, writePost).catch(throwAppError);
}

export async function deletePost(backend: Backend, postId: string): Promise<void> {
  await callFunction(backend, deletePostContract, { postId });
}
