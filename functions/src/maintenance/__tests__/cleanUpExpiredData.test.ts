import { createLivePosition, createLiveRoute } from '@/dev/team/liveDocuments';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { createRoutePlan } from '@/tests/support/routes';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { startTeam } from '@/functions/src/team/startTeam';

import { cleanUpExpiredData } from '../cleanUpExpiredData';
import { CLEAN_UP_PAGE_SIZE } from '../expireDocuments';

jest.mock('firebase-functions/logger');

let context;

beforeEach(() => {
  context = createIsolatedContext();
});

function getDateIn(durationMs) {
  return new Date(context.getNowMs() + durationMs);
}

/** Stores the documents, runs the clean-up, and returns what remains of each. */
async function cleanUpDocuments(documentsByPath) {
  const batch = context.firestore.batch();
  Object.entries(documentsByPath).forEach(([path, data]) => batch.set(context.firestore.doc(path), data));
  await batch.commit();
  await cleanUpExpiredData(context);
  const references = Object.keys(documentsByPath).map((path) => context.firestore.doc(path));
  return (await context.firestore.getAll(...references)).map((snapshot) => snapshot.data() ?? null);
}

test.each(['locationShares', 'radarSessions', 'groupInvites', 'signInCodes', 'rateLimits'])(
  'deletes only the expired %s',
  async (collectionName) => {
    const documents = await cleanUpDocuments({
      [`${collectionName}/expired`]: { expiresAt: getDateIn(0) },
      [`${collectionName}/current`]: { expiresAt: getDateIn(1) },
    });

    expect(documents).toEqual([null, expect.anything()]);
  },
);

test('deletes more than one page', async () => {
  const paths = Array.from({ length: CLEAN_UP_PAGE_SIZE + 1 }, (_, index) => `rateLimits/${index}`);

  const documents = await cleanUpDocuments(
    Object.fromEntries(paths.map((path) => [path, { expiresAt: getDateIn(0) }])),
  );

  expect(documents.filter(Boolean)).toEqual([]);
});

test('retains a share that lasts until it is stopped', async () => {
  const share = { active: true, expiresAt: null };

  expect(await cleanUpDocuments({ 'locationShares/theo_mara': share })).toEqual([share]);
});

test('expires only the guide requests that are unanswered after 10 minutes', async () => {
  const requests = await cleanUpDocuments({
    'guideRequests/old': { state: 'sent', at: getDateIn(-10 * MINUTE_MS) },
    'guideRequests/recent': { state: 'sent', at: getDateIn(-9 * MINUTE_MS) },
    'guideRequests/started': { state: 'started', at: getDateIn(-HOUR_MS) },
  });

  expect(requests.map(({ state }) => state)).toEqual(['expired', 'sent', 'started']);
});

test.each([
  ['deletes a position of 6 hours ago with its route', -6, 'route', [false, false]],
  ['retains a position of 5 hours ago with its route', -5, 'route', [true, true]],
  ['deletes a route that the position no longer refers to', 0, null, [true, false]],
])('%s', async (_description, hourOffset, routeId, expectedPresence) => {
  const documents = await cleanUpDocuments({
    'livePositions/mara': createLivePosition('mara', { routeId, at: getDateIn(hourOffset * HOUR_MS) }),
    'liveRoutes/mara': createLiveRoute({ routeId: 'route', at: getDateIn(-7 * HOUR_MS) }),
  });

  expect(documents.map(Boolean)).toEqual(expectedPresence);
});

test('a task that fails does not stop the later ones', async () => {
  const [, position] = await cleanUpDocuments({
    'teamSessions/malformed': { state: 'active' },
    'livePositions/mara': createLivePosition('mara', { at: getDateIn(-7 * HOUR_MS) }),
  });

  expect(position).toBeNull();
});

describe('a trip that started 6 hours ago', () => {
  let chatId;

  beforeEach(async () => {
    chatId = await createGroup([{ id: 'theo' }, { id: 'mara' }], 'Coast weekend', context);
    await startTeam(context, createCaller('theo'), {
      teamSessionId: 'trip',
      chatId,
      plan: createRoutePlan(),
    });
    context.advanceClock(6 * HOUR_MS);
  });

  async function readTripState() {
    return (await context.firestore.doc('teamSessions/trip').get()).get('state');
  }

  function cleanUpWithPosition() {
    const position = createLivePosition('theo', { teamSessionId: 'trip', at: getDateIn(-HOUR_MS) });
    return cleanUpDocuments({ 'livePositions/theo': position });
  }

  test('ends without a position', async () => {
    await cleanUpExpiredData(context);

    expect(await readTripState()).toBe('ended');
  });

  test('posts its timeout in the chat', async () => {
    await cleanUpExpiredData(context);

    expect((await readStoredMessages(chatId, context)).at(-1).body.event).toBe('teamTimedOut');
  });

  test('continues with a recent position', async () => {
    await cleanUpWithPosition();

    expect(await readTripState()).toBe('active');
  });

  test('continues when its recent position has since been deleted', async () => {
    await cleanUpWithPosition();
    await context.firestore.doc('livePositions/theo').delete();

    await cleanUpExpiredData(context);

    expect(await readTripState()).toBe('active');
  });
});
