import { waitUntil } from '@/dev/simulated/waitUntil';
import { createGroup } from '@/tests/support/chats';
import { getTeamState, planDrive, readStoredDocument, startTeamTrip } from '@/tests/support/team';

test('a leader who starts another trip in the same chat replaces their trip', async () => {
  const {
    chatId,
    teamSessionId,
    phones: [theo],
  } = await startTeamTrip(['Theo']);

  await theo.session.team.startTeam(chatId, await planDrive(theo, 'Summit Viewpoint'));

  expect(getTeamState(theo).session.routeDestination.name).toBe('Summit Viewpoint');
  expect(await readStoredDocument(`teamSessions/${teamSessionId}`)).toMatchObject({ state: 'ended' });
});

describe('a member who starts a trip in another chat', () => {
  async function switchTeam() {
    const {
      users,
      phones: [theo, mara],
    } = await startTeamTrip();
    await mara.session.team.startTeam(await createGroup([users[1]]), await planDrive(mara));
    return { theo, mara };
  }

  test('leaves the first team', async () => {
    const { theo } = await switchTeam();

    await waitUntil(() => expect(getTeamState(theo).session.memberIds).toHaveLength(1));
  });

  test('is not told that the team trip has ended', async () => {
    const { mara } = await switchTeam();

    expect(mara.audioOutput.spokenTexts).not.toContain('The team trip has ended.');
  });
});
