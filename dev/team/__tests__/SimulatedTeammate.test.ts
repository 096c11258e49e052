import { fetchRegionInfo } from '@/dev/region/regionClient';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat, readStoredTexts } from '@/tests/support/chats';
import { registerCleanup } from '@/tests/support/cleanup';
import { startPhone } from '@/tests/support/phones';
import { getTeamState, planDrive, readStoredDocument } from '@/tests/support/team';

import { SimulatedTeammate } from '../SimulatedTeammate';

async function startTeammate() {
  const { theo, mara, chatId } = await createDirectChat();
  const teammate = new SimulatedTeammate(mara.id, 1);
  await teammate.start((await fetchRegionInfo()).start);
  registerCleanup(() => teammate.shutDown());
  return { teammate, theo, mara, chatId };
}

describe('when a friend starts a team trip', () => {
  async function inviteTeammate() {
    const { teammate, theo, chatId } = await startTeammate();
    const leaderPhone = await startPhone(theo);
    await leaderPhone.session.team.startTeam(chatId, await planDrive(leaderPhone));
    await waitUntil(() => teammate.getState().activity === 'in the team');
    return { teammate, leaderPhone };
  }

  test('the teammate joins it', async () => {
    const { leaderPhone } = await inviteTeammate();

    await waitUntil(() => expect(getTeamState(leaderPhone).session.memberIds).toHaveLength(2));
  });

  test('the teammate’s guidance ends with it', async () => {
    const { teammate, leaderPhone } = await inviteTeammate();

    leaderPhone.session.team.leaveTeam();

    await waitUntil(() => expect(teammate.getState().activity).toBe('ready to join'));
  });
});

test('a solo trip shares the route with friends', async () => {
  const { teammate, mara } = await startTeammate();

  await teammate.startSoloTrip();

  await waitUntil(async () => expect(await readStoredDocument(`liveRoutes/${mara.id}`)).not.toBeNull());
});

test('outside a team, a text goes to the most recent chat', async () => {
  const { teammate, chatId } = await startTeammate();

  await teammate.sendText();

  await waitUntil(async () => expect(await readStoredTexts(chatId)).toHaveLength(1));
});
