import { doc, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';
import { z } from 'zod';

import { deletePostContract } from '@/domain/community/contracts';
import { type Post, type PostFields, postSchema } from '@/domain/community/post';
import { AppError } from '@/domain/errors';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { fetchDocument, parseDocument } from './documents';
import { throwAppError } from './firebaseErrors';

/** Narrower than `postSchema`, so that a post saved by a newer release is not mistaken for a deleted one. */
const postMediaSchema = z.object({ media: z.array(z.object({ url: z.string() })) });

/** Returns no URL if the post does not exist. */
export async function fetchPostMediaUrls(backend: Backend, postId: string): Promise<string[]> {
  const post = await fetchDocument(doc(backend.firestore, 'posts', postId), postMediaSchema);
  return post?.media.map(({ url }) => url) ?? [];
}

/**
 * Creates or updates a post. Unlike a plain write, a transaction fails while offline, so the SDK cannot
 * publish a post later that its author has since discarded.
 */
export function savePost(
  backend: Backend,
  { id, authorId, ...content }: PostFields & Pick<Post, 'id' | 'authorId' | 'media'>,
): Promise<void> {
  const reference = doc(backend.firestore, 'posts', id);

  async function writePost(transaction: Transaction): Promise<void> {
    const previousPost = parseDocument(await transaction.get(reference), postSchema);
    if (previousPost?.status === 'hidden') throw new AppError('community/POST_HIDDEN');
    if (previousPost) {
      transaction.update(reference, { ...content, editedAt: serverTimestamp() });
    } else {
      const initialFields = { status: 'visible', likeCount: 0, commentCount: 0, editedAt: null };
      transaction.set(reference, { ...content, ...initialFields, authorId, createdAt: serverTimestamp() });
    }
  }

  return runTransaction(backend.firestore, writePost).catch(throwAppError);
}

export async function deletePost(backend: Backend, postId: string): Promise<void> {
  await callFunction(backend, deletePostContract, { postId });
}
