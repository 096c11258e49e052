import { getFriendshipId } from '@/domain/friends/friendship';
import { waitForFields } from '@/tests/support/community';
import { createPost, openPostLink, waitForRemoval } from '@/tests/support/communityScreens';
import { adminContext, createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

let author;
let reader;
let post;
let app;

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
  post = await createPost(author);
  app = await openPostLink(reader, post);
  await app.pressControl(/^Jonas/, 'link');
  await app.findByRole('button', { name: post.title });
});

test('an author’s page lists their works', async () => {
  await createWork(author, { title: 'Hill climb' });

  await app.pressControl(/^Tracks/, 'radio');

  expect(await app.findByRole('button', { name: 'Hill climb' })).toBeOnTheScreen();
});

test('an author’s page sends a friend request', async () => {
  await app.pressControl('Add friend Jonas');

  await waitForFields(adminContext, `friendships/${getFriendshipId(reader.id, author.id)}`, {
    requestedBy: reader.id,
  });
});

test('an author’s page hides their posts once they are blocked', async () => {
  await app.pressControl('Block Jonas');
  await app.pressControl('Block');

  await waitForRemoval(app, post.title);
});
