import { createPostFields } from '@/dev/seed/postFields';
import { waitUntil } from '@/dev/simulated/waitUntil';
import type { Comment } from '@/domain/community/comment';
import type { PostItem } from '@/domain/community/feedItem';
import type { Post } from '@/domain/community/post';
import { createOpenReport, type ReportReason } from '@/domain/community/report';
import type { ServerContext } from '@/functions/src/serverContext';

export async function storePost(
  { firestore }: ServerContext,
  authorId: string,
  overrides: Partial<Post> = {},
) {
  const fields = createPostFields(authorId, overrides);
  const { id, path } = await firestore.collection('posts').add(fields);
  return { ...fields, id, type: 'post', path } satisfies PostItem & { path: string };
}

/** Returns the comment's path. */
export async function storeComment(
  { firestore }: ServerContext,
  itemPath: string,
  fields: Partial<Comment> & { authorId: string },
) {
  const comment = { body: 'Well worth it.', status: 'visible', createdAt: new Date(), ...fields };
  return (await firestore.collection(`${itemPath}/comments`).add(comment)).path;
}

export async function storeLike({ firestore }: ServerContext, itemPath: string, userId: string) {
  await firestore.doc(`${itemPath}/likes/${userId}`).set({ userId, itemPath });
}

/** Returns the report's id. */
export async function storeReport(
  { firestore }: ServerContext,
  targetPath: string,
  reporterId: string,
  reason: ReportReason = 'spam',
) {
  const { id, ...report } = createOpenReport(reporterId, { targetPath, reason });
  await firestore.doc(`reports/${id}`).set({ ...report, createdAt: new Date() });
  return id;
}

export async function readFields({ firestore }: ServerContext, path: string) {
  return (await firestore.doc(path).get()).data();
}

export function waitForFields(context: ServerContext, path: string, expectedFields: object) {
  return waitUntil(async () => expect(await readFields(context, path)).toMatchObject(expectedFields));
}
