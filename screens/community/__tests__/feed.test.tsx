import { waitFor } from '@testing-library/react-native';

import { loadFeedPage } from '@/lib/services/community/loadFeedPage';
import { createPost, renderFeed, renderItem, waitForRemoval } from '@/tests/support/communityScreens';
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

test('the posts of a blocked user are left out', async () => {
  const post = await createPost(author);
  const app = await renderFeed(phone);
  await app.findByText(post.title);

  await createBlock(reader, author);

  await waitForRemoval(app, post.title);
});

test('an author’s edit shows on the post', async () => {
  const app = await renderItem(phone, await createPost(reader));
  await app.pressControl('More options');
  await app.pressControl('Edit post');
  await app.enterText('Title', 'A better title');

  await app.pressControl('Save changes');

  expect(await app.findByRole('heading', { name: 'A better title' })).toBeOnTheScreen();
});

test('a post that its author deletes leaves the feed', async () => {
  const post = await createPost(reader);
  const app = await renderItem(phone, post);
  await app.pressControl('More options');

  await app.pressControl('Delete post');
  await app.pressControl('Delete');

  await app.findByRole('heading', { name: 'Community' });
  await waitForRemoval(app, post.title);
});

describe('the composer', () => {
  async function openComposer(title) {
    const app = await renderFeed(phone);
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

  test('reports a failure after the user has left it', async () => {
    phone.uploadFaults.setState({ delayMs: 600_000 });
    const app = await openComposer(reader.id);
    await app.pressControl('Add media');
    await app.pressControl('Choose a video');
    await app.findByLabelText('Remove video');
    await app.pressControl('Publish post');
    await app.findByRole('button', { name: 'Publish post', busy: true });
    await app.pressControl('Back');
    await app.findByRole('heading', { name: 'Community' });

    phone.uploadFaults.setState({ delayMs: 0, shouldFail: true });

    expect(await app.findByText(/^A photo or video didn’t upload/)).toBeOnTheScreen();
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
