import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc } from 'firebase/firestore';

import { MAX_PLACE_NAME_LENGTH } from '@/domain/geo/coordinate';
import { TRAVEL_MODES } from '@/domain/travelMode';
import { expectAllowedOnlyFor, getReferenceAs, seedDocuments } from '@/tests/support/rules';

import { DESTINATION, LIVE_ROUTE, POSITION, ROLE_DOCUMENTS } from './documents';

describe('a position', () => {
  const writePosition = (overrides, userId = 'owner') =>
    setDoc(getReferenceAs(userId, `livePositions/${userId}`), { ...POSITION, userId, ...overrides });

  test.each([
    [
      'the fields of a trip',
      { routeId: 'route', remainingDistanceM: 780, estimatedArrivalAt: new Date(), reachedStopId: 'stop' },
    ],
    ['an unknown heading and speed', { heading: null, speedMps: null }],
    ['the lowest coordinate', { lat: -90, lon: -180 }],
    ['the highest coordinate', { lat: 90, lon: 180 }],
  ])('is allowed with %s', (_description, overrides) => assertSucceeds(writePosition(overrides)));

  test('is allowed in a team only for its members', async () => {
    await seedDocuments(ROLE_DOCUMENTS);

    await expectAllowedOnlyFor(['owner', 'member'], (role) => writePosition({ teamSessionId: 'trip' }, role));
  });

  test('is denied under the document id of another user', () =>
    assertFails(setDoc(getReferenceAs('owner', 'livePositions/friend'), POSITION)));

  test.each([
    ['an extra key', { isPremium: true }],
    ['a forged user id', { userId: 'friend' }],
    ['a latitude under -90', { lat: -91 }],
    ['a latitude over 90', { lat: 91 }],
    ['a latitude of NaN', { lat: NaN }],
    ['a longitude under -180', { lon: -181 }],
    ['a longitude over 180', { lon: 181 }],
    ['a longitude that is a string', { lon: '11' }],
    ['a heading over 360', { heading: 361 }],
    ['a negative speed', { speedMps: -1 }],
    ['a speed of NaN', { speedMps: NaN }],
    ['an unknown status', { status: 'flying' }],
    ['a status duration that is a string', { statusDurationS: 'long' }],
    ['an oversize route id', { routeId: 'r'.repeat(257) }],
    ['a remaining distance that is a string', { remainingDistanceM: 'far' }],
    ['an arrival time that is a string', { estimatedArrivalAt: 'soon' }],
    ['an oversize stop id', { reachedStopId: 's'.repeat(257) }],
    ['an oversize device id', { deviceId: 'd'.repeat(257) }],
    ['a claim time that is a number', { claimedAt: 1 }],
    ['a time from the client', { at: new Date(0) }],
  ])('is denied with %s', (_description, overrides) => assertFails(writePosition(overrides)));

  describe('from the owner’s second phone', () => {
    beforeEach(() => writePosition({ deviceId: 'first', claimedAt: new Date(2000) }));

    test('is allowed with a later claim', () =>
      assertSucceeds(writePosition({ deviceId: 'second', claimedAt: new Date(3000) })));

    test('is denied with an earlier claim', () =>
      assertFails(writePosition({ deviceId: 'second', claimedAt: new Date(1000) })));
  });
});

describe('a live route', () => {
  const longestName = 'n'.repeat(MAX_PLACE_NAME_LENGTH);
  const writeRoute = (overrides) =>
    setDoc(getReferenceAs('owner', 'liveRoutes/owner'), { ...LIVE_ROUTE, ...overrides });

  test('is allowed with every field at its limit', () =>
    assertSucceeds(
      writeRoute({ polyline: '_'.repeat(100_000), destination: { ...DESTINATION, name: longestName } }),
    ));

  test.each(TRAVEL_MODES)('is allowed with the mode %s', (mode) => assertSucceeds(writeRoute({ mode })));

  test.each([
    ['an extra key', { isPremium: true }],
    ['an oversize route id', { routeId: 'r'.repeat(257) }],
    ['an unknown mode', { mode: 'fly' }],
    ['an oversize polyline', { polyline: '_'.repeat(100_001) }],
    ['a destination with an extra key', { destination: { ...DESTINATION, note: '' } }],
    ['a destination with an oversize name', { destination: { ...DESTINATION, name: `${longestName}n` } }],
    ['a time from the client', { at: new Date(0) }],
  ])('is denied with %s', (_description, overrides) => assertFails(writeRoute(overrides)));
});
