import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDoc, onSnapshot, query, where } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { HOUR_MS } from '@/domain/time';
import { registerCleanup } from '@/tests/support/cleanup';
import { getFirestoreAs, getReferenceAs, seedDocuments } from '@/tests/support/rules';

import { LIVE_ROUTE, POSITION, ROLE_DOCUMENTS, SHARE, TEAM_SESSION } from './documents';

function getDateInHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

function seedShare(overrides) {
  return seedDocuments({ 'locationShares/owner_friend': { ...SHARE, ...overrides } });
}

/** Resolves once the server has answered. The result keeps recording route ids and the listener's error. */
async function openListener(target) {
  const listener = { routeIds: [], errorCode: null, hasAnswered: false };
  const unsubscribe = onSnapshot(
    target,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        listener.hasAnswered = true;
        listener.routeIds.push(...(snapshot.docs ?? [snapshot]).map((document) => document.get('routeId')));
      },
      error: ({ code }) => (listener.errorCode = code),
    },
  );
  registerCleanup(unsubscribe);
  await waitUntil(() => listener.hasAnswered);
  return listener;
}

async function expectDenialBefore(listener, routeId) {
  await waitUntil(() => expect(listener.errorCode).toBe('permission-denied'));
  expect(listener.routeIds).not.toContain(routeId);
}

describe.each([
  ['livePositions', POSITION],
  ['liveRoutes', LIVE_ROUTE],
])('a document in %s', (collectionName, fields) => {
  const path = `${collectionName}/owner`;
  const getReference = () => getReferenceAs('friend', path);

  test('is readable under a timed share before its first write', async () => {
    await seedShare({});

    await assertSucceeds(getDoc(getReference()));
  });

  describe('once it exists', () => {
    beforeEach(() => seedDocuments({ ...ROLE_DOCUMENTS, [path]: { ...fields, at: getDateInHours(-2) } }));

    test('is readable by its owner outside a team', () =>
      assertSucceeds(getDoc(getReferenceAs('owner', path))));

    test('is readable under a share without an expiry', async () => {
      await seedShare({ expiresAt: null });

      await assertSucceeds(getDoc(getReference()));
    });

    test('is not readable under a share in the opposite direction', async () => {
      await seedDocuments({ [`${collectionName}/friend`]: fields });

      await assertFails(getDoc(getReferenceAs('owner', `${collectionName}/friend`)));
    });

    test.each([
      ['has been stopped', { active: false }],
      ['has expired', { expiresAt: getDateInHours(-1) }],
    ])('is not readable once the share %s', async (_description, overrides) => {
      await seedShare(overrides);

      await assertFails(getDoc(getReference()));
    });

    test('stops reaching an open listener when the share is stopped', async () => {
      const listener = await openListener(getReference());

      await seedShare({ active: false });
      await seedDocuments({ [path]: { ...fields, routeId: 'private' } });

      await expectDenialBefore(listener, 'private');
    });

    test('stops reaching an open listener when the share expires', async () => {
      const listener = await openListener(getReference());

      await seedDocuments({ [path]: { ...fields, routeId: 'private', at: getDateInHours(2) } });

      await expectDenialBefore(listener, 'private');
    });
  });
});

describe('a team member’s position', () => {
  const seedPosition = (overrides) =>
    seedDocuments({ 'livePositions/owner': { ...POSITION, teamSessionId: 'trip', ...overrides } });
  const seedSession = (overrides) =>
    seedDocuments({ 'teamSessions/trip': { ...TEAM_SESSION, ...overrides } });

  beforeEach(() => Promise.all([seedDocuments(ROLE_DOCUMENTS), seedPosition({})]));

  test('is not readable by a member of the chat who has not joined the trip', async () => {
    await seedSession({ memberIds: ['owner'] });

    await assertFails(getDoc(getReferenceAs('member', 'livePositions/owner')));
  });

  test('is not readable by the team when it is published for friends only', async () => {
    await seedPosition({ teamSessionId: null });

    await assertFails(getDoc(getReferenceAs('member', 'livePositions/owner')));
  });

  test.each([
    ['the trip ends', { state: 'ended' }],
    ['the listening user leaves', { memberIds: ['owner'] }],
  ])('stops reaching an open listener when %s', async (_description, overrides) => {
    const positions = collection(getFirestoreAs('member'), 'livePositions');
    const listener = await openListener(query(positions, where('teamSessionId', '==', 'trip')));

    await seedSession(overrides);
    await seedPosition({ routeId: 'private' });

    await expectDenialBefore(listener, 'private');
  });
});
