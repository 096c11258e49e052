import { waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { getDirectChatId } from '@/domain/chats/chat';
import { formatLink } from '@/domain/links/appLink';
import { createPost, openPostLink } from '@/tests/support/communityScreens';
import { createBlock, createFriendship } from '@/tests/support/friends';
import { adminContext, createUser } from '@/tests/support/users';

let author;
let reader;

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
});

describe('a post', () => {
  test('marks its track as no longer published', async () => {
    const app = await openPostLink(reader, await createPost(author, { trackId: 'unpublished' }));

    expect(await app.findByText('No longer published')).toBeOnTheScreen();
  });

  test('of a blocked author opens after Unblock', async () => {
    await createBlock(reader, author);
    const post = await createPost(author);
    const app = await openPostLink(reader, post);

    await app.pressControl('Unblock Jonas');

    expect(await app.findByRole('heading', { name: post.title })).toBeOnTheScreen();
  });

  test('that was hidden after loading refuses a like with the reason', async () => {
    // The SDK logs the denied write as a warning.
    setLogLevel('error');
    const post = await createPost(author);
    const app = await openPostLink(reader, post);
    await app.findByText('Be the first to comment.');
    await adminContext.firestore.doc(post.path).update({ status: 'hidden' });

    await app.pressControl(/^Like/, 'checkbox');

    expect(await app.findByText('This is no longer available.')).toBeOnTheScreen();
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
      expect(texts).toContain(`${post.title}\n${formatLink({ kind: 'post', postId: post.id })}`);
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
