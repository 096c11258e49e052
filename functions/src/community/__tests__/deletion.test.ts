import { storeComment, storeLike, storePost, storeReport } from '@/tests/support/community';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import { isObjectStored, storeImage } from '@/tests/support/storedMedia';

import { attachReportedContent } from '@/functions/src/moderation/attachReportedContent';

import { deletePost } from '../deletePost';
import { deleteUserCommunityData } from '../deleteUserData';

let context;
let post;

async function listDocumentPaths() {
  const collectionNames = ['posts', 'deletedPosts', 'comments', 'likes', 'reports'];
  const snapshots = await Promise.all(
    collectionNames.map((name) => context.firestore.collectionGroup(name).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

async function storeReactions(itemPath, userId) {
  await storeLike(context, itemPath, userId);
  await storeComment(context, itemPath, { authorId: userId });
}

beforeEach(async () => {
  context = createIsolatedContext();
  post = await storePost(context, 'author', { media: [await storeImage(context, 'author')] });
  await storeReactions(post.path, 'reader');
});

describe('deletePost', () => {
  const deletePostAs = (userId) => deletePost(context, createCaller(userId), { postId: post.id });

  test('leaves only a tombstone', async () => {
    await deletePostAs('author');

    expect(await listDocumentPaths()).toEqual([`deletedPosts/${post.id}`]);
  });

  test('removes the media', async () => {
    await deletePostAs('author');

    expect(await isObjectStored(post.media[0].url)).toBe(false);
  });

  test('is idempotent', async () => {
    await deletePostAs('author');

    await expect(deletePostAs('author')).resolves.toBeNull();
  });

  test('refuses anyone but the author', async () => {
    await expect(deletePostAs('reader')).rejects.toThrow('common/FORBIDDEN');
  });
});

test('deleting an account leaves only the content of other users', async () => {
  const otherPost = await storePost(context, 'reader');
  await storeReactions(otherPost.path, 'author');
  await storeReport(context, otherPost.path, 'author');
  await attachReportedContent(context, await storeReport(context, post.path, 'reader'));

  await deleteUserCommunityData(context, 'author');

  expect(await listDocumentPaths()).toEqual([otherPost.path, `deletedPosts/${post.id}`]);
});
