import { waitUntil } from '@/dev/simulated/waitUntil';
import { MINUTE_MS } from '@/domain/time';
import { removeFromChatTeam } from '@/functions/src/team/removeTeamMember';
import {
  createGroupPhones,
  findTeamMember,
  getTeamState,
  joinTeamTrip,
  planDrive,
  readStoredDocument,
  skipToDestination,
  startTeamTrip,
  waitForInvitation,
  waitForMemberIds,
} from '@/tests/support/team';
import { adminContext } from '@/tests/support/users';

test('an invited user publishes no position before joining', async () => {
  const {
    users,
    chatId,
    phones: [theo, mara],
  } = await createGroupPhones();
  await theo.session.team.startTeam(chatId, await planDrive(theo));
  await waitForInvitation(mara);

  mara.session.guidance.startTrip(await planDrive(mara));
  await mara.movement.skipAhead(100);

  expect(await readStoredDocument(`livePositions/${users[1].id}`)).toBeNull();
});

test('a team gets no live route', async () => {
  const { users } = await startTeamTrip();

  expect(await readStoredDocument(`liveRoutes/${users[0].id}`)).toBeNull();
});

test('a start that cannot reach the server starts no guidance', async () => {
  const {
    chatId,
    phones: [theo],
  } = await createGroupPhones();
  const trip = await planDrive(theo);
  await theo.setOnline(false);

  await expect(theo.session.team.startTeam(chatId, trip)).rejects.toMatchObject({
    code: 'common/UNREACHABLE',
  });

  expect(theo.session.guidance.store.getState().trip).toBeNull();
});

describe('when the leader ends navigation', () => {
  async function endTeamTrip() {
    const {
      users,
      phones: [theo, mara],
    } = await startTeamTrip();
    theo.session.guidance.endTrip();
    await waitUntil(() => getTeamState(mara).session === null);
    return { users, mara };
  }

  test('the end is announced to a member', async () => {
    const { mara } = await endTeamTrip();

    await waitUntil(() => expect(mara.audioOutput.spokenTexts).toContain('The team trip has ended.'));
  });

  test('a member’s guidance continues', async () => {
    const { mara } = await endTeamTrip();

    expect(mara.session.guidance.store.getState().trip).not.toBeNull();
  });

  test('every position is deleted', async () => {
    const { users } = await endTeamTrip();

    for (const { id } of users) {
      await waitUntil(async () => expect(await readStoredDocument(`livePositions/${id}`)).toBeNull());
    }
  });
});

test.each([
  ['starts another trip', async (phone) => phone.session.guidance.startTrip(await planDrive(phone))],
  ['signs out', (phone) => phone.runtime.signOut()],
])('a member who %s leaves the team', async (_description, leave) => {
  const {
    users,
    phones: [theo, mara],
  } = await startTeamTrip();

  await leave(mara);

  await waitForMemberIds(theo, [users[0]]);
});

test('a member who leaves and joins again at once stays in the team', async () => {
  const {
    users,
    teamSessionId,
    phones: [, mara],
  } = await startTeamTrip();

  mara.session.team.leaveTeam();
  await joinTeamTrip(mara);

  expect((await readStoredDocument(`teamSessions/${teamSessionId}`)).memberIds).toContain(users[1].id);
  await waitUntil(() => expect(findTeamMember(mara, users[0]).position).not.toBeNull());
});

test('a departure that the server has already applied does not block the queue', async () => {
  const {
    users,
    chatId,
    phones: [, mara],
  } = await startTeamTrip();
  await mara.setOnline(false);
  mara.session.team.leaveTeam();
  await removeFromChatTeam(adminContext, chatId, users[1].id);

  await mara.setOnline(true);

  await waitUntil(() => expect(mara.session.teamDepartures.store.getState().teamSessionIds).toEqual([]));
});

test('a member whom the server removes stops travelling with the team', async () => {
  const {
    users,
    chatId,
    phones: [, mara],
  } = await startTeamTrip();

  await removeFromChatTeam(adminContext, chatId, users[1].id);

  await waitUntil(() => expect(getTeamState(mara)).toEqual({ session: null, roster: [] }));
});

describe('a leader who has arrived', () => {
  test('stays in the team while a member is travelling', async () => {
    const {
      users,
      phones: [theo, mara],
    } = await startTeamTrip();

    await skipToDestination(theo);

    await waitUntil(() => findTeamMember(mara, users[0]).status === 'arrived');
    expect(getTeamState(theo).session).not.toBeNull();
  });

  test('ends a trip that has been complete for 30 minutes', async () => {
    const {
      teamSessionId,
      phones: [theo],
    } = await startTeamTrip(['Theo']);
    await skipToDestination(theo);
    const { lastFix } = theo.session.location.store.getState();

    await theo.gps.emitFix({ ...lastFix, timestampMs: lastFix.timestampMs + 30 * MINUTE_MS });

    await waitUntil(async () =>
      expect(await readStoredDocument(`teamSessions/${teamSessionId}`)).toMatchObject({ state: 'ended' }),
    );
  });
});
