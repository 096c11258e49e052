import { seedShare } from '@/dev/seed/seedSharing';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { createFriendship } from '@/tests/support/friends';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext, createUser } from '@/tests/support/users';

const SEARCH_LABEL = 'Search by nickname or ID';
const EMPTY_TITLE = 'Trips are better together';

let theo, mara, phone, app;

beforeEach(async () => {
  [theo, mara] = [await createUser('Theo'), await createUser('Mara')];
  phone = await startPhone(theo);
  [app] = renderApps(phone);
  await app.pressControl(/^Me/, 'tab');
  await app.pressControl(/^Friends/);
});

/** Changes the nickname from the user's own phone, and waits for the trigger that indexes it. */
async function renameUser(user, nickname) {
  await (await startPhone(user)).session.ownProfile.updateProfile({ nickname });
  const entry = adminContext.firestore.doc(`userSearch/${user.id}`);
  await waitUntil(async () => (await entry.get()).get('nickname') === nickname);
}

function receiveRequest() {
  return sendFriendRequest(adminContext, createCaller(mara.id), { userId: theo.id });
}

test('a user who is found by their new nickname can be sent a request', async () => {
  const suffix = mara.id.slice(0, 8);
  await renameUser(mara, `Zoë ${suffix}`);
  await app.enterText(SEARCH_LABEL, `ZOE ${suffix}`);

  await app.pressControl(`Add friend Zoë ${suffix}`);

  expect(await app.findByRole('button', { name: `Cancel request to Zoë ${suffix}` })).toBeOnTheScreen();
});

test('a failed search offers Retry instead of an empty result', async () => {
  await phone.setOnline(false);

  await app.enterText(SEARCH_LABEL, 'Mara');

  expect(await app.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a friend is found offline', async () => {
  await createFriendship(theo, mara);
  await app.findByText('Mara');
  await phone.setOnline(false);

  await app.enterText(SEARCH_LABEL, 'MAR');

  await app.findByRole('button', { name: 'Retry' });
  expect(app.getByText('Mara')).toBeOnTheScreen();
});

test('accepting a request lists its sender as a friend', async () => {
  await receiveRequest();

  await app.pressControl('Accept Mara’s request');

  expect(await app.findByRole('heading', { name: '1 friend' })).toBeOnTheScreen();
});

test('declining a request removes it', async () => {
  await receiveRequest();

  await app.pressControl('Decline Mara’s request');

  expect(await app.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

describe('from the menu of a friend', () => {
  beforeEach(async () => {
    await createFriendship(theo, mara);
    await app.pressControl(/^Mara, ID/);
  });

  test('Show on map selects a friend who shares', async () => {
    await seedShare(adminContext, mara, theo);

    await app.pressControl('Show on map');

    expect(await app.findByRole('button', { name: 'Navigate to Mara' })).toBeOnTheScreen();
  });

  test('Remove friend empties the list', async () => {
    await app.pressControl('Remove friend');
    await app.pressControl('Remove');

    expect(await app.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('a blocked user can be unblocked in Blocked people', async () => {
    await app.pressControl('Block Mara');
    await app.pressControl('Block');
    await app.findByText(EMPTY_TITLE);
    await app.pressControl('Back');
    await app.pressControl('Blocked people');

    await app.pressControl('Unblock Mara');

    expect(await app.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
