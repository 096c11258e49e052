import { fetchSentPushes } from '@/dev/push/pushClient';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { sendPush } from '@/functions/src/push/sendPush';
import { createGroup, readStoredTexts } from '@/tests/support/chats';
import { createTextContent } from '@/tests/support/messages';
import { fetchTokenOwnerId, waitForPushRegistration } from '@/tests/support/push';
import { shareLocation, startFriendPhones } from '@/tests/support/sharing';
import { createPhoneTrack } from '@/tests/support/tracks';
import { adminContext, createUser } from '@/tests/support/users';

const UNSENT_TEXT = 'Queued by Theo';

let theo, mara, noor, phone, groupId, trackId;

// Theo signs out offline with unsent work, so the server receives neither. Then Noor signs in.
beforeEach(async () => {
  ({ theo, mara, theoPhone: phone } = await startFriendPhones());
  noor = await createUser('Noor');
  groupId = await createGroup([noor, theo]);
  await waitForPushRegistration(phone);
  await shareLocation(phone, mara);
  await phone.setOnline(false);
  await phone.session.outbox.enqueueMessage(groupId, createTextContent(UNSENT_TEXT));
  trackId = await createPhoneTrack(phone);

  // APNs issues the same token again.
  jest.spyOn(phone.pushService, 'unregister').mockResolvedValue();
  await phone.runtime.signOut();
  await phone.setOnline(true);
  await phone.signIn(noor.id);
  await waitUntil(async () => (await fetchTokenOwnerId(phone.pushService.token)) === noor.id);
});

test('no state of the second user contains the friend, message or track of the first', () => {
  const states = Object.values(phone.session).map((service) => service.store?.getState());

  expect(JSON.stringify(states)).not.toMatch(new RegExp([mara.id, UNSENT_TEXT, trackId].join('|')));
});

test('the unsent message of the first user is not sent', async () => {
  await phone.session.outbox.enqueueMessage(groupId, createTextContent('From Noor'));

  await waitUntil(async () => expect(await readStoredTexts(groupId)).toEqual(['From Noor']));
});

test('only notifications for the second user are pushed to the phone', async () => {
  await sendPush(adminContext, [theo.id, noor.id], {
    title: 'Mara',
    body: 'Hello',
    target: { kind: 'friendRequests' },
  });

  expect(await fetchSentPushes(phone.pushService.token)).toMatchObject([{ data: { recipientId: noor.id } }]);
});
