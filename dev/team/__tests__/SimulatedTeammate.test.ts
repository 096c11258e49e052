import { fetchRegionInfo } from '@/dev/region/regionClient';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat, readStoredTexts } from '@/tests/support/chats';
import { registerCleanup } from '@/tests/support/cleanup';
import { readStoredDocument } from '@/tests/support/team';

import { SimulatedTeammate } from '../SimulatedTeammate';

async function switchOnMara() {
  const { mara, chatId } = await createDirectChat();
  const teammate = new SimulatedTeammate(mara.id, 1);
  await teammate.switchOn((await fetchRegionInfo()).start);
  registerCleanup(() => teammate.switchOff());
  return { teammate, mara, chatId };
}

test('driving alone shares the route with friends', async () => {
  const { teammate, mara } = await switchOnMara();

  await teammate.driveAlone();

  await waitUntil(async () => expect(await readStoredDocument(`liveRoutes/${mara.id}`)).not.toBeNull());
});

test('outside a team, a text goes to the most recent chat', async () => {
  const { teammate, chatId } = await switchOnMara();

  await teammate.sendText();

  await waitUntil(async () => expect(await readStoredTexts(chatId)).toHaveLength(1));
});
