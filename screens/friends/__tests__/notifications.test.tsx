import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { createRadarGroup } from '@/functions/src/radar/groupInvites';
import { scanRadar } from '@/functions/src/radar/radarSessions';
import { createGroup } from '@/tests/support/chats';
import { startPhone } from '@/tests/support/phones';
import { waitForPush, waitForPushRegistration } from '@/tests/support/push';
import { createRandomCoordinate } from '@/tests/support/radar';
import { renderApps } from '@/tests/support/renderApps';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext, createUser } from '@/tests/support/users';

let theo, noor;

beforeEach(async () => {
  [theo, noor] = [await createUser('Theo'), await createUser('Noor')];
});

async function inviteFromRadar(inviter, invitee, name) {
  const scan = { sessionId: 'session', position: createRandomCoordinate() };
  await Promise.all([inviter, invitee].map(({ id }) => scanRadar(adminContext, createCaller(id), scan)));
  const group = { chatId: crypto.randomUUID(), name, inviteeIds: [invitee.id] };
  await createRadarGroup(adminContext, createCaller(inviter.id), group);
}

test.each(['chat', 'team'])(
  'a %s notification that launches the app opens its chat once sign-in and navigation are ready',
  async (kind) => {
    const chatId = await createGroup([theo, noor]);
    const phone = await startPhone(null);
    phone.pushService.openNotification({ recipientId: theo.id, target: { kind, chatId } });

    const [app] = renderApps(phone);
    await phone.signIn(theo.id);

    expect(await app.findByText('2 members')).toBeOnTheScreen();
  },
);

test('a friend request that launches a signed-in app opens Friends', async () => {
  const phone = await startPhone(theo);
  await waitForPushRegistration(phone);
  await sendFriendRequest(adminContext, createCaller(noor.id), { userId: theo.id });
  phone.pushService.openNotification((await waitForPush(phone, 'friendRequests')).data);

  const [app] = renderApps(phone);

  expect(await app.findByRole('button', { name: 'Accept Noor’s request' })).toBeOnTheScreen();
});

test('an invitation that is tapped while the app runs opens Invitations', async () => {
  const phone = await startPhone(theo);
  const [app] = renderApps(phone);
  await waitForPushRegistration(phone);
  await inviteFromRadar(noor, theo, 'Ferry queue');

  phone.pushService.openNotification((await waitForPush(phone, 'groupInvite')).data);

  expect(await app.findByRole('button', { name: 'Accept invitation to Ferry queue' })).toBeOnTheScreen();
});

test('an invitation that is tapped offline offers Retry', async () => {
  const phone = await startPhone(theo);
  const [app] = renderApps(phone);
  await app.findByRole('tab', { name: 'Map' });
  await phone.setOnline(false);

  phone.pushService.openNotification({ recipientId: theo.id, target: { kind: 'groupInvite' } });

  expect(await app.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
