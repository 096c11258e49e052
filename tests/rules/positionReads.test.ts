import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, onSnapshot, query, where } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { HOUR_MS } from '@/domain/time';
import { registerCleanup } from '@/tests/support/cleanup';
import { createLivePosition, createLiveRoute } from '@/tests/support/positions';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const SHARE_PATH = 'locationShares/owner_viewer';
const SHARE = { ownerId: 'owner', viewerId: 'viewer', active: true, expiresAt: null };
const SESSION = { leaderId: 'owner', memberIds: ['owner', 'member'], state: 'active' };

function getDateInHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS);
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

async function expectCutOffBefore(listener, routeId) {
  await waitUntil(() => expect(listener.errorCode).toBe('permission-denied'));
  expect(listener.routeIds).not.toContain(routeId);
}

describe.each([
  ['livePositions', (fields) => createLivePosition('owner', fields)],
  ['liveRoutes', createLiveRoute],
])('%s', (collectionName, createDocument) => {
  const path = `${collectionName}/owner`;
  const getReferenceAs = (userId, claims = {}) => doc(getFirestoreAs(userId, claims), path);

  beforeEach(() =>
    seedDocuments({ [path]: createDocument({ at: getDateInHours(-2) }), [SHARE_PATH]: SHARE }),
  );

  test.each(['owner', 'viewer'])('is readable by the %s', (userId) =>
    assertSucceeds(getDoc(getReferenceAs(userId))),
  );

  test('is readable until the share expires', async () => {
    await seedDocuments({ [SHARE_PATH]: { ...SHARE, expiresAt: getDateInHours(1) } });

    await assertSucceeds(getDoc(getReferenceAs('viewer')));
  });

  test('is readable under a timed share before its first write', async () => {
    await seedDocuments({ 'locationShares/other_viewer': { ...SHARE, expiresAt: getDateInHours(1) } });

    await assertSucceeds(getDoc(doc(getFirestoreAs('viewer'), collectionName, 'other')));
  });

  test.each([
    ['a stranger', 'stranger', {}],
    ['a moderator', 'moderator', { moderator: true }],
    ['a signed-out user', null, {}],
  ])('is not readable by %s', (_role, userId, claims) => assertFails(getDoc(getReferenceAs(userId, claims))));

  test('is not readable by a friend who shares only in the other direction', async () => {
    await seedDocuments({
      'locationShares/friend_owner': { ...SHARE, ownerId: 'friend', viewerId: 'owner' },
    });

    await assertFails(getDoc(getReferenceAs('friend')));
  });

  test.each([
    ['has been stopped', { active: false }],
    ['has expired', { expiresAt: getDateInHours(-1) }],
  ])('is not readable once the share %s', async (_description, changes) => {
    await seedDocuments({ [SHARE_PATH]: { ...SHARE, ...changes } });

    await assertFails(getDoc(getReferenceAs('viewer')));
  });

  test.each(['owner', 'viewer'])('cannot be listed by the %s', (userId) =>
    assertFails(getDocs(getReferenceAs(userId).parent)),
  );

  test('an open listener receives nothing after the share is stopped', async () => {
    const listener = await openListener(getReferenceAs('viewer'));

    await seedDocuments({ [SHARE_PATH]: { ...SHARE, active: false } });
    await seedDocuments({ [path]: createDocument({ routeId: 'private' }) });

    await expectCutOffBefore(listener, 'private');
  });

  test('an open listener receives nothing that is written after the share expires', async () => {
    await seedDocuments({ [SHARE_PATH]: { ...SHARE, expiresAt: getDateInHours(1) } });
    const listener = await openListener(getReferenceAs('viewer'));

    await seedDocuments({ [path]: createDocument({ routeId: 'private', at: getDateInHours(2) }) });

    await expectCutOffBefore(listener, 'private');
  });
});

describe('the positions of a team', () => {
  const createPosition = (fields) => createLivePosition('owner', { teamSessionId: 'trip', ...fields });
  const queryTeamAs = (userId, claims = {}) =>
    query(collection(getFirestoreAs(userId, claims), 'livePositions'), where('teamSessionId', '==', 'trip'));

  beforeEach(() =>
    seedDocuments({
      'teamSessions/trip': SESSION,
      'livePositions/owner': createPosition(),
      'liveRoutes/owner': createLiveRoute(),
    }),
  );

  test('are listed by a member', async () => {
    expect((await getDocs(queryTeamAs('member'))).size).toBe(1);
  });

  test.each([
    ['someone who has not joined', 'invitee', {}],
    ['a moderator', 'moderator', { moderator: true }],
    ['a signed-out user', null, {}],
  ])('cannot be listed by %s', (_role, userId, claims) => assertFails(getDocs(queryTeamAs(userId, claims))));

  test('do not include a position that a member publishes for friends only', async () => {
    await seedDocuments({ 'livePositions/owner': createPosition({ teamSessionId: null }) });

    await assertFails(getDoc(doc(getFirestoreAs('member'), 'livePositions/owner')));
  });

  test('do not give access to a member’s live route', () =>
    assertFails(getDoc(doc(getFirestoreAs('member'), 'liveRoutes/owner'))));

  test.each([
    ['the trip ends', { state: 'ended' }],
    ['its owner leaves', { memberIds: ['owner'] }],
  ])('stop reaching an open listener when %s', async (_description, changes) => {
    const listener = await openListener(queryTeamAs('member'));

    await seedDocuments({ 'teamSessions/trip': { ...SESSION, ...changes } });
    await seedDocuments({ 'livePositions/owner': createPosition({ routeId: 'private' }) });

    await expectCutOffBefore(listener, 'private');
  });
});
