import { getDirectChatId } from '@/domain/chats/chat';
import { getFriendshipId } from '@/domain/friends/friendship';
import { createGroup } from '@/tests/support/chats';
import { createBlock, createFriendship } from '@/tests/support/friends';
import { createCaller } from '@/tests/support/serverContext';

import { registerPushToken } from '@/functions/src/push/pushTokens';

import { leaveTeam } from '../removeTeamMember';
import { startTeam } from '../startTeam';
import { createActiveTeamFixture, createTeamFixture, PLAN } from './teamFixture';

async function registerPhones(context) {
  for (const userId of ['theo', 'mara', 'jonas']) {
    await registerPushToken(context, createCaller(userId), { platform: 'ios', token: userId });
  }
}

function getNotifiedUserIds({ pushGateway }) {
  return pushGateway.sendNotifications.mock.calls
    .flat(2)
    .map(({ data }) => data.recipientId)
    .sort();
}

test('starts with the leader as its only member', async () => {
  const { callAs } = await createTeamFixture();

  await expect(callAs('theo', startTeam)).resolves.toMatchObject({
    state: 'active',
    leaderId: 'theo',
    memberIds: ['theo'],
    routeDestination: PLAN.destination,
    viaPoints: PLAN.viaPoints,
  });
});

test('a retried call posts one system message', async () => {
  const { callAs, readEvents } = await createTeamFixture();

  await callAs('theo', startTeam);
  await callAs('theo', startTeam);

  expect(await readEvents()).toEqual(['teamStarted']);
});

test('a retried call invites the others once', async () => {
  const { context, callAs } = await createTeamFixture();
  await registerPhones(context);

  await callAs('theo', startTeam);
  await callAs('theo', startTeam);

  expect(getNotifiedUserIds(context)).toEqual(['jonas', 'mara']);
});

test('does not invite someone who has blocked the leader', async () => {
  const { context, callAs } = await createTeamFixture();
  await registerPhones(context);
  await createBlock({ id: 'jonas' }, { id: 'theo' }, context);

  await callAs('theo', startTeam);

  expect(getNotifiedUserIds(context)).toEqual(['mara']);
});

test('sends no push to someone who has muted the chat', async () => {
  const { context, chatId, callAs } = await createTeamFixture();
  await registerPhones(context);
  await context.firestore.doc(`users/jonas/chatStates/${chatId}`).set({ isMuted: true });

  await callAs('theo', startTeam);

  expect(getNotifiedUserIds(context)).toEqual(['mara']);
});

test('refuses someone outside the chat', async () => {
  const { callAs } = await createTeamFixture();

  await expect(callAs('stranger', startTeam)).rejects.toMatchObject({ code: 'chats/NOT_MEMBER' });
});

test('does not reveal another leader’s trip to a caller who reuses its id', async () => {
  const { callAs } = await createActiveTeamFixture();

  await expect(callAs('stranger', startTeam)).rejects.toMatchObject({ code: 'common/FORBIDDEN' });
});

test('refuses a direct chat with a former friend', async () => {
  const { context, callAs } = await createTeamFixture();
  await createFriendship({ id: 'theo' }, { id: 'mara' }, context);
  await context.firestore.doc(`friendships/${getFriendshipId('theo', 'mara')}`).delete();

  const result = callAs('theo', startTeam, { chatId: getDirectChatId('theo', 'mara') });

  await expect(result).rejects.toMatchObject({ code: 'team/NOT_FRIENDS' });
});

test('of two parallel starts in a chat, one succeeds', async () => {
  const { callAs } = await createTeamFixture();

  const results = await Promise.allSettled([
    callAs('theo', startTeam),
    callAs('mara', startTeam, { teamSessionId: 'second' }),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['team/ALREADY_ACTIVE']);
});

test('a chat can start a new trip after one has ended', async () => {
  const { callAs } = await createActiveTeamFixture();
  await callAs('theo', leaveTeam);

  await expect(callAs('mara', startTeam, { teamSessionId: 'second' })).resolves.toMatchObject({
    state: 'active',
  });
});

test('starting a trip in another chat leaves the current one', async () => {
  const { context, callAs, readSession } = await createActiveTeamFixture();
  const chatId = await createGroup([{ id: 'mara' }, { id: 'lena' }], 'Sunday riders', context);

  await callAs('mara', startTeam, { teamSessionId: 'second', chatId });

  expect((await readSession()).memberIds).toEqual(['theo']);
});
