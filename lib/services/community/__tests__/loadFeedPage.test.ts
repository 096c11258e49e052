import { FEED_PAGE_SIZE } from '@/domain/community/feedItem';
import { storePost } from '@/tests/support/community';
import { startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

import { loadFeedPage } from '../loadFeedPage';

let author;
let reader;

async function createPageLoader(user) {
  const phone = await startPhone(user);
  return (cursor = null) =>
    loadFeedPage(phone.services.backend, phone.session, { type: 'post', authorId: author.id }, cursor);
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
});

test('posts with the same date are paged without omissions or duplicates', async () => {
  const fields = { category: 'tips', createdAt: new Date(0) };
  const posts = await Promise.all(
    Array.from({ length: FEED_PAGE_SIZE + 1 }, () => storePost(adminContext, author.id, fields)),
  );
  const loadPage = await createPageLoader(reader);

  const firstPage = await loadPage();
  const secondPage = await loadPage(firstPage.nextCursor);

  const getSortedIds = (items) => items.map(({ id }) => id).sort();
  expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(getSortedIds(posts));
});

test('a hidden post is on its author’s own page only', async () => {
  await storePost(adminContext, author.id, { status: 'hidden' });
  const loaders = [await createPageLoader(author), await createPageLoader(reader)];

  const pages = await Promise.all(loaders.map((loadPage) => loadPage()));

  expect(pages.map(({ items }) => items.length)).toEqual([1, 0]);
});
