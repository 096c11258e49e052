import type { RequestOf } from '@/domain/callable';
import type { deletePostContract } from '@/domain/community/contracts';
import { type Post, postSchema } from '@/domain/community/post';
import { AppError } from '@/domain/errors';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocument } from '@/functions/src/core/documents';
import { deleteMediaObjects } from '@/functions/src/media/mediaObjects';
import type { ServerContext } from '@/functions/src/serverContext';

/** The post is deleted last, so that a repeated call finds it and finishes an interrupted deletion. */
export async function deletePostData(context: ServerContext, { id, authorId, media }: Post): Promise<void> {
  const { firestore } = context;
  const reference = firestore.doc(`posts/${id}`);
  // The tombstone stops a hidden post from being created again under its id and links.
  await firestore.doc(`deletedPosts/${id}`).set({});
  await deleteMediaObjects(
    context,
    authorId,
    media.map(({ url }) => url),
  );
  await Promise.all(
    ['comments', 'likes'].map((name) => firestore.recursiveDelete(reference.collection(name))),
  );
  await reference.delete();
}

export async function deletePost(
  context: ServerContext,
  { userId }: Caller,
  { postId }: RequestOf<typeof deletePostContract>,
): Promise<null> {
  const post = parseDocument(await context.firestore.doc(`posts/${postId}`).get(), postSchema);
  if (post === null) return null;
  if (post.authorId !== userId) throw new AppError('common/FORBIDDEN');
  await deletePostData(context, post);
  return null;
}
