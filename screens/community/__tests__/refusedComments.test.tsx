import { setStringAsync } from 'expo-clipboard';
import { setLogLevel } from 'firebase/firestore';

import { createPost, renderFeed, renderItem, waitForRemoval } from '@/tests/support/communityScreens';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const BODY = 'Is the top still gravel?';

let phone;
let post;

function hidePost() {
  return adminContext.firestore.doc(post.path).update({ status: 'hidden' });
}

// The SDK logs each denied write as a warning.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  phone = await startPhone(await createUser('Theo'));
  post = await createPost(await createUser('Jonas'));
});

test('a refused comment remains under its post', async () => {
  const app = await renderItem(phone, post);
  await app.findByText('Be the first to comment.');
  await hidePost();

  await app.enterText('Add a comment', BODY);
  await app.pressControl('Send comment');

  await app.findByRole('heading', { name: 'Your comment wasn’t sent' });
  expect(app.getAllByText(BODY)[0]).toBeOnTheScreen();
});

describe('a comment that is refused after a restart', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await phone.session.commentOutbox.enqueueComment(post.path, BODY);
    await hidePost();
    phone = await restartPhone(phone);
  });

  test('is announced outside Community', async () => {
    const [app] = renderApps(phone);

    expect(await app.findByText(/Its text is saved in Community/)).toBeOnTheScreen();
  });

  test('can be copied from the feed', async () => {
    const app = await renderFeed(phone);

    await app.pressControl('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith(BODY);
  });

  test('can be discarded', async () => {
    const app = await renderFeed(phone);

    await app.pressControl('Discard comment');
    await app.findByText('Discard your comment?');
    await app.pressControl('Discard');

    await waitForRemoval(app, BODY);
  });
});
