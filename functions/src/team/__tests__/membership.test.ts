import { createLivePosition, createLiveRoute } from '@/dev/team/liveDocuments';
import { createBlock } from '@/tests/support/friends';

import { deleteUserTeamData } from '../deleteUserData';
import { joinTeam } from '../joinTeam';
import { leaveTeam, removeFromChatTeam, separateTeamMembers } from '../removeTeamMember';
import { createActiveTeamFixture } from './teamFixture';

describe('joinTeam', () => {
  test('adds a member once', async () => {
    const { callAs } = await createActiveTeamFixture();

    await expect(callAs('mara', joinTeam)).resolves.toMatchObject({ memberIds: ['theo', 'mara'] });
  });

  test('refuses someone outside the chat', async () => {
    const { callAs } = await createActiveTeamFixture();

    await expect(callAs('stranger', joinTeam)).rejects.toMatchObject({ code: 'chats/NOT_MEMBER' });
  });

  test('refuses a trip that has ended', async () => {
    const { callAs } = await createActiveTeamFixture();
    await callAs('theo', leaveTeam);

    await expect(callAs('jonas', joinTeam)).rejects.toMatchObject({ code: 'team/ENDED' });
  });

  test.each([
    ['jonas', 'mara'],
    ['mara', 'jonas'],
  ])('refuses Jonas beside Mara when %s has blocked %s', async (blockerId, blockedId) => {
    const { context, callAs } = await createActiveTeamFixture();
    await createBlock({ id: blockerId }, { id: blockedId }, context);

    await expect(callAs('jonas', joinTeam)).rejects.toMatchObject({ code: 'team/JOIN_REFUSED' });
  });

  test('parallel joins stop at 50 members', async () => {
    const riderIds = Array.from({ length: 51 }, (_, index) => `rider${index}`);
    const { context, callAs, readSession } = await createActiveTeamFixture(riderIds);
    await context.firestore.doc('teamSessions/trip').update({ memberIds: ['theo', ...riderIds.slice(4)] });

    const results = await Promise.allSettled(riderIds.slice(0, 4).map((id) => callAs(id, joinTeam)));

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['team/FULL', 'team/FULL']);
    expect((await readSession()).memberIds).toHaveLength(50);
  });
});

describe('leaveTeam', () => {
  test('removes a member, and the trip continues', async () => {
    const { callAs, readSession } = await createActiveTeamFixture();

    await callAs('mara', leaveTeam);

    expect(await readSession()).toMatchObject({ state: 'active', memberIds: ['theo'] });
  });

  test.each([
    ['deletes the position that the team can see', 'trip', false],
    ['retains a position that only friends can see', null, true],
  ])('%s', async (_description, teamSessionId, expectedToExist) => {
    const { context, callAs } = await createActiveTeamFixture();
    const reference = context.firestore.doc('livePositions/mara');
    await reference.set(createLivePosition('mara', { teamSessionId }));

    await callAs('mara', leaveTeam);

    expect((await reference.get()).exists).toBe(expectedToExist);
  });

  test('by the leader ends the trip and erases its route', async () => {
    const { callAs, readSession } = await createActiveTeamFixture();

    await callAs('theo', leaveTeam);

    expect(await readSession()).toMatchObject({ state: 'ended', endedAt: expect.anything(), viaPoints: [] });
  });

  test('retried by the leader posts one system message', async () => {
    const { callAs, readEvents } = await createActiveTeamFixture();

    await callAs('theo', leaveTeam);
    await callAs('theo', leaveTeam);

    expect(await readEvents()).toEqual(['teamStarted', 'teamEnded']);
  });

  test('by a stranger is refused', async () => {
    const { callAs, readSession } = await createActiveTeamFixture();

    await expect(callAs('stranger', leaveTeam)).rejects.toMatchObject({ code: 'team/NOT_MEMBER' });

    expect(await readSession()).toMatchObject({ state: 'active', memberIds: ['theo', 'mara'] });
  });
});

describe('removeFromChatTeam', () => {
  test('removes the user from the trip of that chat', async () => {
    const { context, chatId, readSession } = await createActiveTeamFixture();

    await removeFromChatTeam(context, chatId, 'mara');

    expect((await readSession()).memberIds).toEqual(['theo']);
  });

  test('does not change the trip of another chat', async () => {
    const { context, readSession } = await createActiveTeamFixture();

    await removeFromChatTeam(context, 'other', 'mara');

    expect((await readSession()).memberIds).toEqual(['theo', 'mara']);
  });
});

test.each([
  ['the leader who blocks a member stays', 'theo', 'mara', ['theo', 'jonas']],
  ['a member who blocks the leader leaves', 'mara', 'theo', ['theo', 'jonas']],
  ['a member who blocks another member leaves', 'jonas', 'mara', ['theo', 'mara']],
  ['a member who blocks an outsider stays', 'mara', 'stranger', ['theo', 'mara', 'jonas']],
])('%s', async (_description, blockerId, blockedId, expectedMemberIds) => {
  const { context, callAs, readSession } = await createActiveTeamFixture();
  await callAs('jonas', joinTeam);

  await separateTeamMembers(context, blockerId, blockedId);

  expect(await readSession()).toMatchObject({ state: 'active', memberIds: expectedMemberIds });
});

describe('deleteUserTeamData', () => {
  test('deletes the position and the live route', async () => {
    const { context } = await createActiveTeamFixture();
    const [position, route] = ['livePositions/jonas', 'liveRoutes/jonas'].map((path) =>
      context.firestore.doc(path),
    );
    await position.set(createLivePosition('jonas'));
    await route.set(createLiveRoute());

    await deleteUserTeamData(context, 'jonas');

    expect((await context.firestore.getAll(position, route)).map(({ exists }) => exists)).toEqual([
      false,
      false,
    ]);
  });

  test('removes a member from a trip that has ended', async () => {
    const { context, callAs, readSession } = await createActiveTeamFixture();
    await callAs('theo', leaveTeam);

    await deleteUserTeamData(context, 'mara');

    expect((await readSession()).memberIds).toEqual(['theo']);
  });

  test('deletes the trip that the user leads, also when it runs twice', async () => {
    const { context, chatId, readSession } = await createActiveTeamFixture();

    await deleteUserTeamData(context, 'theo');
    await deleteUserTeamData(context, 'theo');

    expect(await readSession()).toBeUndefined();
    expect((await context.firestore.doc(`chats/${chatId}`).get()).get('teamSessionId')).toBeNull();
  });
});
