import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { createRoutePlan } from '@/tests/support/routes';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { joinTeam } from '../joinTeam';
import { startTeam } from '../startTeam';

export const PLAN = createRoutePlan(undefined, { viaPoints: [{ lat: 48, lon: 11.005, headingDeg: 90 }] });

/** Creates a group of Theo, Mara, Jonas and `otherUserIds`, with helpers for its trip, whose id is `trip`. */
export async function createTeamFixture(otherUserIds = []) {
  const context = createIsolatedContext({ pushGateway: { sendNotifications: jest.fn(async () => []) } });
  const users = ['theo', 'mara', 'jonas', ...otherUserIds].map((id) => ({ id }));
  const chatId = await createGroup(users, 'Coast weekend', context);

  return {
    context,
    chatId,
    callAs: (userId, handler, request = {}) =>
      handler(context, createCaller(userId), { teamSessionId: 'trip', chatId, plan: PLAN, ...request }),
    readSession: async () => (await context.firestore.doc('teamSessions/trip').get()).data(),
    /** The system events since the group was created. */
    readEvents: async () =>
      (await readStoredMessages(chatId, context)).slice(1).map(({ body }) => body.event),
  };
}

/** As `createTeamFixture`, with a trip that Theo leads and Mara has joined. */
export async function createActiveTeamFixture(otherUserIds = []) {
  const fixture = await createTeamFixture(otherUserIds);
  await fixture.callAs('theo', startTeam);
  await fixture.callAs('mara', joinTeam);
  return fixture;
}
