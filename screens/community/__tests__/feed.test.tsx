import { fireEvent, waitFor } from '@testing-library/react-native';

import { useReactions } from '@/lib/hooks/community/useReactions';
import { loadFeedPage } from '@/lib/services/community/loadFeedPage';
import { registerCleanup } from '@/tests/support/cleanup';
import { readFields, storeComment, storePost, waitForFields } from '@/tests/support/community';
import { openFeed } from '@/tests/support/communityScreens';
import { createBlock } from '@/tests/support/friends';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

// Every render of a card calls this hook, so its calls count the renders.
jest.mock('@/lib/hooks/community/useReactions', () => ({
  useReactions: jest.fn(jest.requireActual('@/lib/hooks/community/useReactions').useReactions),
}));

let author;
let reader;
let phone;

/** Removes the post after the test, which keeps the shared feed short. */
async function createPost(user, overrides = {}) {
  const post = await storePost(adminContext, user.id, overrides);
  registerCleanup(() => adminContext.firestore.doc(post.path).delete());
  return post;
}

async function openCarsFeed() {
  const [app] = renderApps(phone);
  await openFeed(app, 'Cars');
  return app;
}

async function openPost({ title }) {
  const app = await openCarsFeed();
  await app.pressControl(title);
  await app.findByRole('heading', { name: title });
  return app;
}

function waitForRemoval(app, text) {
  return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
  phone = await startPhone(reader);
});

test('a like re-renders one card', async () => {
  const posts = [
    await createPost(author),
    await createPost(author),
    await createPost(author, { likeCount: 41 }),
  ];
  const app = await openCarsFeed();
  await app.findByText(posts[2].title);
  const [likeButton] = app.getAllByLabelText('Like, 41 likes');
  useReactions.mockClear();

  fireEvent.press(likeButton);
  await waitFor(() => expect(likeButton).toBeChecked());

  expect(new Set(useReactions.mock.calls.map(([item]) => item.id)).size).toBe(1);
});

test('the feed shows its cached posts after an offline restart', async () => {
  const post = await createPost(author);
  await loadFeedPage(phone.services.backend, phone.session, { type: 'post', category: 'cars' }, null);
  phone = await restartPhone(phone, { isOnline: false });

  const app = await openCarsFeed();

  expect(await app.findByText(post.title)).toBeOnTheScreen();
});

test('a failed load shows an error instead of an empty feed', async () => {
  await waitFor(() => expect(phone.session.ownProfile.store.getState().profile).not.toBeNull());
  await phone.setOnline(false);

  const app = await openCarsFeed();

  expect(await app.findByText(/^Can’t reach Flockway/)).toBeOnTheScreen();
});

test('the posts of a blocked user are left out', async () => {
  const post = await createPost(author);
  const app = await openCarsFeed();
  await app.findByText(post.title);

  await createBlock(reader, author);

  await waitForRemoval(app, post.title);
});

test('the comments of a blocked user are left out', async () => {
  const post = await createPost(reader);
  await storeComment(adminContext, post.path, { authorId: author.id, body: 'Too slow.' });
  const app = await openPost(post);
  await app.findByText('Too slow.');

  await createBlock(reader, author);

  await waitForRemoval(app, 'Too slow.');
});

test('a comment on a work is counted', async () => {
  const title = `Loop ${author.id}`;
  const trackId = await createWork(author, { title });
  const [app] = renderApps(phone);
  await openFeed(app, 'Published tracks');
  await app.pressControl(title);
  await app.findByRole('heading', { name: title });
  await app.pressControl('0 comments');
  await app.enterText('Add a comment', 'Well worth it.');

  await app.pressControl('Send comment');

  await waitForFields(adminContext, `works/${trackId}`, { commentCount: 1 });
});

test('a comment that cannot be sent stays in the field', async () => {
  const app = await openPost(await createPost(author));
  await app.enterText('Add a comment', 'Well worth it.');
  await phone.setOnline(false);

  await app.pressControl('Send comment');

  await app.findByText(/^Can’t reach Flockway/);
  expect(app.getByLabelText('Add a comment')).toHaveDisplayValue('Well worth it.');
});

test('an author deletes their comment', async () => {
  const post = await createPost(author);
  const commentPath = await storeComment(adminContext, post.path, { authorId: reader.id });
  const app = await openPost(post);
  await app.pressControl('Options for the comment by Theo');

  await app.pressControl('Delete comment');
  await app.pressControl('Delete');

  await app.findByText('Comment deleted');
  expect(await readFields(adminContext, commentPath)).toBeUndefined();
});

test('an author’s edit shows on the post', async () => {
  const app = await openPost(await createPost(reader));
  await app.pressControl('More options');
  await app.pressControl('Edit post');
  await app.enterText('Title', 'A better title');

  await app.pressControl('Save changes');

  expect(await app.findByRole('heading', { name: 'A better title' })).toBeOnTheScreen();
});

test('a post that its author deletes leaves the feed', async () => {
  const post = await createPost(reader);
  const app = await openPost(post);
  await app.pressControl('More options');

  await app.pressControl('Delete post');
  await app.pressControl('Delete');

  await app.findByRole('heading', { name: 'Community' });
  await waitForRemoval(app, post.title);
});

describe('the composer', () => {
  async function openComposer(title) {
    const app = await openCarsFeed();
    await app.pressControl('New post');
    await app.enterText('Title', title);
    return app;
  }

  test('publishes a post with a video into the chosen tab', async () => {
    const app = await openComposer(reader.id);
    await app.pressControl('Moto touring', 'radio');
    await app.pressControl('Add media');
    await app.pressControl('Choose a video');
    await app.findByLabelText('Remove video');

    await app.pressControl('Publish post');

    expect(await app.findByRole('button', { name: reader.id })).toBeOnTheScreen();
    expect(app.getByRole('tab', { name: 'Moto touring' })).toBeSelected();
  });

  test('reopens with the draft', async () => {
    const app = await openComposer('The quiet way up');
    await app.pressControl('Back');

    await app.pressControl('New post');

    expect(await app.findByLabelText('Title')).toHaveDisplayValue('The quiet way up');
  });

  test('names the limit of a title that is too long', async () => {
    const app = await openComposer('t'.repeat(61));

    expect(await app.findByText('Use at most 60 characters. This has 61.')).toBeOnTheScreen();
  });
});
