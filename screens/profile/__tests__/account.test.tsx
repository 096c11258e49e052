import { seedShare } from '@/dev/seed/seedSharing';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createGroup } from '@/tests/support/chats';
import { createTextContent } from '@/tests/support/messages';
import { openMeTab } from '@/tests/support/profileScreens';
import { adminContext, createUser } from '@/tests/support/users';

let user, phone, app;

beforeEach(async () => {
  ({ user, phone, app } = await openMeTab());
});

test('signing out with an unsent message warns first', async () => {
  const chatId = await createGroup([user]);
  await phone.setOnline(false);
  await phone.session.outbox.enqueueMessage(chatId, createTextContent('On my way'));
  await app.pressControl('Sign out');
  await app.findByText('1 item hasn’t been sent');

  await app.pressControl('Sign out anyway');

  expect(await app.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('signing out offline warns that a share cannot be ended', async () => {
  await seedShare(adminContext, user, await createUser('Mara'));
  await app.findByRole('button', { name: 'Who can see me, 1 friend' });
  await phone.setOnline(false);
  await app.findByText('You’re offline. Your settings still work.');

  await app.pressControl('Sign out');

  expect(await app.findByText(/1 friend can still see your last position/)).toBeOnTheScreen();
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await app.pressControl('Delete account');
    await app.pressControl('Delete my account');
    await app.pressControl('Delete for good');
  }

  test('deletes the files of the user', async () => {
    await confirmDeletion();

    await waitUntil(async () => expect(await phone.services.fileStore.listDirectory('users')).toEqual([]));
  });

  test('can be retried after a failure', async () => {
    await phone.setOnline(false);
    await confirmDeletion();
    await app.findByRole('alert');
    await phone.setOnline(true);

    await app.pressControl('Retry deleting');

    expect(await app.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});
