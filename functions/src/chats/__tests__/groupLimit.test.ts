import { seedFriendships } from '@/dev/seed/seedFriends';
import { MAX_GROUP_MEMBER_COUNT } from '@/domain/chats/limits';
import { HOUR_MS } from '@/domain/time';
import { createGroup, readStoredChat } from '@/tests/support/chats';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { answerGroupInvite } from '@/functions/src/radar/groupInvites';

import { addGroupMembers } from '../groups';

const CANDIDATE_IDS = ['first', 'second', 'third'];
const OWNER_ID = 'member0';

let context, chatId;

beforeEach(async () => {
  context = createIsolatedContext();
  const members = Array.from({ length: MAX_GROUP_MEMBER_COUNT - 1 }, (_, index) => ({
    id: `member${index}`,
  }));
  chatId = await createGroup(members, 'Coast weekend', context);
});

async function expectOneCallToSucceed(calls: Promise<null>[]) {
  const results = await Promise.allSettled(calls);

  expect((await readStoredChat(chatId, context)).memberIds).toHaveLength(MAX_GROUP_MEMBER_COUNT);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'chats/GROUP_FULL',
    'chats/GROUP_FULL',
  ]);
}

test('parallel additions to a group of 199 add one member', async () => {
  await seedFriendships(
    context,
    CANDIDATE_IDS.map((id) => [{ id: OWNER_ID }, { id }]),
  );

  await expectOneCallToSucceed(
    CANDIDATE_IDS.map((id) => addGroupMembers(context, createCaller(OWNER_ID), { chatId, friendIds: [id] })),
  );
});

test('parallel Radar acceptances in a group of 199 add one member', async () => {
  const expiresAt = new Date(context.getNowMs() + HOUR_MS);
  for (const inviteeId of CANDIDATE_IDS) {
    await context.firestore
      .doc(`groupInvites/${chatId}_${inviteeId}`)
      .set({ chatId, groupName: 'Coast weekend', inviterId: OWNER_ID, inviteeId, expiresAt });
  }

  await expectOneCallToSucceed(
    CANDIDATE_IDS.map((id) => answerGroupInvite(context, createCaller(id), { chatId, isAccepted: true })),
  );
});
