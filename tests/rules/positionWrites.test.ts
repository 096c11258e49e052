import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { createLivePosition, createLiveRoute } from '@/tests/support/positions';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const CREATORS = {
  livePositions: (userId) => createLivePosition(userId ?? 'owner'),
  liveRoutes: () => createLiveRoute(),
};

function writeDocument(collectionName, fields = {}, userId = 'owner', claims = {}) {
  const reference = doc(getFirestoreAs(userId, claims), collectionName, 'owner');
  return setDoc(reference, { ...CREATORS[collectionName](userId), at: serverTimestamp(), ...fields });
}

describe.each(['livePositions', 'liveRoutes'])('%s', (collectionName) => {
  const deleteDocumentAs = (userId, claims = {}) =>
    deleteDoc(doc(getFirestoreAs(userId, claims), collectionName, 'owner'));

  test('is created and replaced by the owner', async () => {
    await writeDocument(collectionName);

    await assertSucceeds(writeDocument(collectionName));
  });

  test('is deleted by the owner', () => assertSucceeds(deleteDocumentAs('owner')));

  describe.each([
    ['a viewer', 'viewer', {}],
    ['a moderator', 'moderator', { moderator: true }],
    ['a signed-out user', null, {}],
  ])('%s', (_role, userId, claims) => {
    beforeEach(() => seedDocuments({ 'locationShares/owner_viewer': { active: true, expiresAt: null } }));

    test('cannot write it', () => assertFails(writeDocument(collectionName, {}, userId, claims)));

    test('cannot delete it', () => assertFails(deleteDocumentAs(userId, claims)));
  });

  test.each([
    ['an extra key', { isPremium: true }],
    ['the phone’s time', { at: new Date(0) }],
    ['an oversize route id', { routeId: 'r'.repeat(257) }],
  ])('is refused with %s', (_description, fields) => assertFails(writeDocument(collectionName, fields)));
});

describe('a position', () => {
  const writePosition = (fields) => writeDocument('livePositions', fields);

  test('is accepted with every field of a team trip', async () => {
    await seedDocuments({ 'teamSessions/trip': { memberIds: ['owner'], state: 'active' } });
    const trip = { routeId: 'route', remainingDistanceM: 780, estimatedArrivalAt: new Date() };

    await assertSucceeds(writePosition({ ...trip, teamSessionId: 'trip', reachedStopId: 'stop' }));
  });

  test('is accepted with an unknown heading and speed', () =>
    assertSucceeds(writePosition({ heading: null, speedMps: null })));

  test('is refused for a team that the owner is not in', async () => {
    await seedDocuments({ 'teamSessions/trip': { memberIds: ['leader'], state: 'active' } });

    await assertFails(writePosition({ teamSessionId: 'trip' }));
  });

  test.each([
    ['a forged user id', { userId: 'mara' }],
    ['a latitude over 90', { lat: 91 }],
    ['a longitude that is text', { lon: '11' }],
    ['a heading over 360', { heading: 361 }],
    ['a negative speed', { speedMps: -1 }],
    ['an unknown status', { status: 'flying' }],
    ['a status duration that is text', { statusDurationS: 'long' }],
    ['a remaining distance that is text', { remainingDistanceM: 'far' }],
    ['an arrival time that is text', { estimatedArrivalAt: 'soon' }],
    ['an oversize stop id', { reachedStopId: 's'.repeat(257) }],
    ['an oversize device id', { deviceId: 'd'.repeat(257) }],
    ['a claim time that is a number', { claimedAt: 1 }],
  ])('is refused with %s', (_description, fields) => assertFails(writePosition(fields)));

  describe('from the owner’s second phone', () => {
    beforeEach(() => writePosition({ deviceId: 'first', claimedAt: new Date(2000) }));

    test('is accepted with a later claim', () =>
      assertSucceeds(writePosition({ deviceId: 'second', claimedAt: new Date(3000) })));

    test('is refused with an earlier claim', () =>
      assertFails(writePosition({ deviceId: 'second', claimedAt: new Date(1000) })));
  });
});

describe('a live route', () => {
  test('is accepted with a line of 100,000 characters', () =>
    assertSucceeds(writeDocument('liveRoutes', { polyline: '_'.repeat(100_000) })));

  test.each([
    ['a longer line', { polyline: '_'.repeat(100_001) }],
    ['an unknown mode', { mode: 'rocket' }],
    ['a destination without a name', { destination: { lat: 48, lon: 11 } }],
  ])('is refused with %s', (_description, fields) => assertFails(writeDocument('liveRoutes', fields)));
});
