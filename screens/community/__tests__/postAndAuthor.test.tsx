import { waitFor } from '@testing-library/react-native';

import { getDirectChatId } from '@/domain/chats/chat';
import { getFriendshipId } from '@/domain/friends/friendship';
import { formatLink } from '@/domain/links/appLink';
import { waitForFields } from '@/tests/support/community';
import { createPost, waitForRemoval } from '@/tests/support/communityScreens';
import { createFriendship } from '@/tests/support/friends';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

let author;
let reader;

function getPostLink(post) {
  return formatLink({ kind: 'post', postId: post.id });
}

async function openPostLink(user, post) {
  const phone = await startPhone(user);
  const [app] = renderApps(phone);
  phone.openLink(getPostLink(post));
  return app;
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
});

describe('a post', () => {
  test('says so when its track is no longer published', async () => {
    const app = await openPostLink(reader, await createPost(author, { trackId: 'unpublished' }));

    expect(await app.findByText('No longer published')).toBeOnTheScreen();
  });

  test('is shared to a chat as its link', async () => {
    await createFriendship(reader, author);
    const post = await createPost(author);
    const messages = adminContext.firestore.collection(
      `chats/${getDirectChatId(reader.id, author.id)}/messages`,
    );
    const app = await openPostLink(reader, post);

    await app.pressControl('Share');
    await app.pressControl(/Jonas/);

    await waitFor(async () => {
      const texts = (await messages.get()).docs.map((message) => message.get('body.text'));
      expect(texts).toContain(`${post.title}\n${getPostLink(post)}`);
    });
  });
});

describe('a hidden post', () => {
  test('does not open from its link', async () => {
    const app = await openPostLink(reader, await createPost(author, { status: 'hidden' }));

    expect(await app.findByText('This post isn’t available')).toBeOnTheScreen();
  });

  test('tells its author that it was hidden', async () => {
    const app = await openPostLink(author, await createPost(author, { status: 'hidden' }));

    expect(await app.findByText(/^A moderator hid this post/)).toBeOnTheScreen();
  });
});

describe('an author’s page', () => {
  let app;
  let post;

  beforeEach(async () => {
    post = await createPost(author);
    app = await openPostLink(reader, post);
    await app.pressControl(/^Jonas/, 'link');
    await app.findByRole('button', { name: post.title });
  });

  test('lists their works', async () => {
    await createWork(author, { title: 'Hill climb' });

    await app.pressControl(/^Tracks/, 'radio');

    expect(await app.findByRole('button', { name: 'Hill climb' })).toBeOnTheScreen();
  });

  test('sends a friend request', async () => {
    await app.pressControl('Add friend Jonas');

    await waitForFields(adminContext, `friendships/${getFriendshipId(reader.id, author.id)}`, {
      requestedBy: reader.id,
    });
  });

  test('drops their posts once they are blocked', async () => {
    await app.pressControl('Block Jonas');
    await app.pressControl('Block');

    await waitForRemoval(app, post.title);
  });
});
