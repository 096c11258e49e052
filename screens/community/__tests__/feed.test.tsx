import { waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { AppError } from '@/domain/errors';
import { loadFeedPage } from '@/lib/services/community/loadFeedPage';
import {
  createPost,
  refreshFeed,
  renderFeed,
  renderItem,
  waitForRemoval,
} from '@/tests/support/communityScreens';
import { createBlock } from '@/tests/support/friends';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

let author;
let reader;
let phone;

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
  phone = await startPhone(reader);
});

test('the feed shows its cached posts after an offline restart', async () => {
  const post = await createPost(author);
  await loadFeedPage(phone.services.backend, phone.session, { type: 'post', category: 'cars' }, null);
  phone = await restartPhone(phone, { isOnline: false });

  const app = await renderFeed(phone);

  expect(await app.findByText(post.title)).toBeOnTheScreen();
});

test('a failed load shows an error instead of an empty feed', async () => {
  await waitFor(() => expect(phone.session.ownProfile.store.getState().profile).not.toBeNull());
  await phone.setOnline(false);

  const app = await renderFeed(phone);

  expect(await app.findByText(/^Can’t reach Flockway/)).toBeOnTheScreen();
});

test('the posts of a blocked user are excluded', async () => {
  const post = await createPost(author);
  const app = await renderFeed(phone);
  await app.findByText(post.title);

  await createBlock(reader, author);

  await waitForRemoval(app, post.title);
});

test('a post that its author deletes is removed from the feed', async () => {
  const post = await createPost(reader);
  const app = await renderItem(phone, post);
  await app.pressControl('More options');

  await app.pressControl('Delete post');
  await app.pressControl('Delete');

  await app.findByRole('heading', { name: 'Community' });
  await waitForRemoval(app, post.title);
});

describe('pull to refresh', () => {
  let app;
  let loadedPost;

  beforeEach(async () => {
    loadedPost = await createPost(author);
    app = await renderFeed(phone);
    await app.findByText(loadedPost.title);
  });

  test('loads a newer post', async () => {
    const newerPost = await createPost(author);

    refreshFeed(app);

    expect(await app.findByText(newerPost.title)).toBeOnTheScreen();
  });

  test('shows its indicator until the page has loaded', async () => {
    let completeLoad;
    const pendingLoad = new Promise((resolve) => (completeLoad = resolve));
    jest.spyOn(phone.session.reactions, 'loadReactions').mockReturnValue(pendingLoad);
    const isRefreshing = () => app.UNSAFE_getByType(RefreshControl).props.refreshing;
    refreshFeed(app);
    await waitFor(() => expect(isRefreshing()).toBe(true));

    completeLoad();

    await waitFor(() => expect(isRefreshing()).toBe(false));
  });

  test('retains the loaded posts when it fails', async () => {
    jest
      .spyOn(phone.session.reactions, 'loadReactions')
      .mockRejectedValue(new AppError('common/UNREACHABLE'));

    refreshFeed(app);

    await app.findByText('Couldn’t check for anything new.');
    expect(app.getByText(loadedPost.title)).toBeOnTheScreen();
  });
});
