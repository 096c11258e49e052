import { waitUntil } from '@/dev/simulated/waitUntil';
import { createBlock, createFriendship } from '@/tests/support/friends';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

test('friends and blocks are available after an offline restart', async () => {
  const [theo, mara] = [await createUser('Theo'), await createUser('Mara')];
  await Promise.all([createFriendship(theo, mara), createBlock(theo, { id: 'noor' })]);
  const expectedState = { friendIds: [mara.id], blockedUserIds: ['noor'], isLoaded: true };
  const phone = await startPhone(theo);
  await waitUntil(() => expect(phone.session.friends.store.getState()).toMatchObject(expectedState));

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(restartedPhone.session.friends.store.getState()).toMatchObject(expectedState);
});
