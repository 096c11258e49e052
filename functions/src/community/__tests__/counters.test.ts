import { readFields, storeComment, storeLike, storePost } from '@/tests/support/community';
import { createIsolatedContext } from '@/tests/support/serverContext';

import { updateCommentCount, updateLikeCount } from '../counters';

test('a like counts once when its trigger runs twice', async () => {
  const context = createIsolatedContext();
  const { path } = await storePost(context, 'author');
  await storeLike(context, path, 'reader');

  await updateLikeCount(context, path);
  await updateLikeCount(context, path);

  expect(await readFields(context, path)).toHaveProperty('likeCount', 1);
});

test('a hidden comment is not counted', async () => {
  const context = createIsolatedContext();
  const { path } = await storePost(context, 'author');
  await storeComment(context, path, { authorId: 'reader' });
  await storeComment(context, path, { authorId: 'reader', status: 'hidden' });

  await updateCommentCount(context, path);

  expect(await readFields(context, path)).toHaveProperty('commentCount', 1);
});

test('a late trigger does not recreate a deleted post', async () => {
  const context = createIsolatedContext();

  await updateLikeCount(context, 'posts/deleted');

  expect(await readFields(context, 'posts/deleted')).toBeUndefined();
});
