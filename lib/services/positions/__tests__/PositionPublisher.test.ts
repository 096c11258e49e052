import { disableNetwork, enableNetwork, setLogLevel } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { writeLiveDocuments } from '@/lib/api/livePositions';
import { awaitWithTimeout } from '@/lib/utils/timeout';
import { createFriendship } from '@/tests/support/friends';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createLine, createRoute, createRoutePlan } from '@/tests/support/routes';
import { shareLocation } from '@/tests/support/sharing';
import { readStoredDocument } from '@/tests/support/team';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('@/lib/api/livePositions', () => {
  const actual = jest.requireActual('@/lib/api/livePositions');
  return { ...actual, writeLiveDocuments: jest.fn(actual.writeLiveDocuments) };
});

/** A cycle route has no traffic to refresh, and the simulator follows it at 5 m/s. */
const ROUTE = createRoute({ line: createLine([[90, 5000]]), mode: 'cycle' });
const METRES_PER_MINUTE = 300;

let user;
let friend;

beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  [user, friend] = await Promise.all([createUser('Mara'), createUser('Theo')]);
  await createFriendship(user, friend);
  writeLiveDocuments.mockClear();
});

const readPosition = () => readStoredDocument(`livePositions/${user.id}`);
const readRoute = () => readStoredDocument(`liveRoutes/${user.id}`);

async function startIdlePhone() {
  const phone = await startPhone(user);
  await phone.gps.setPosition(ROUTE.origin);
  await waitUntil(() => phone.session.sharing.store.getState().isLoaded);
  return phone;
}

function startNavigation(phone, route = ROUTE) {
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording: false });
}

async function startPublishingPhone({ isNavigating = false } = {}) {
  const phone = await startIdlePhone();
  if (isNavigating) startNavigation(phone);
  await shareLocation(phone, friend);
  await waitUntil(async () => (await readPosition()) !== null);
  writeLiveDocuments.mockClear();
  return phone;
}

test('navigating without an audience publishes nothing', async () => {
  const phone = await startIdlePhone();

  startNavigation(phone);
  await phone.movement.skipAhead(METRES_PER_MINUTE);

  expect(writeLiveDocuments).not.toHaveBeenCalled();
});

test.each([
  ['every 3 s while navigating', true, 20],
  ['every 30 s otherwise', false, 2],
])('a position is published %s', async (_description, isNavigating, expectedCount) => {
  const phone = await startPublishingPhone({ isNavigating });
  const { timestampMs } = phone.session.location.store.getState().lastFix;

  for (let second = 1; second <= 60; second += 1) {
    await phone.gps.emitFix({ ...ROUTE.origin, timestampMs: timestampMs + second * 1000 });
  }

  expect(writeLiveDocuments).toHaveBeenCalledTimes(expectedCount);
});

test('in the background, the delivery of a fix resolves only once its position has been sent', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  const coordinate = offsetCoordinate(ROUTE.origin, 90, 20);
  phone.setForeground(false);

  await phone.gps.emitFix({ ...coordinate, timestampMs: Date.now() + 3000 });

  expect(await readPosition()).toMatchObject({ ...coordinate, remainingDistanceM: 4980 });
});

test('10 minutes of navigating offline cause one write after reconnecting', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  await phone.setOnline(false);
  await phone.movement.skipAhead(10 * METRES_PER_MINUTE);

  await phone.setOnline(true);
  await phone.gps.remainStationary(1);

  expect(writeLiveDocuments).toHaveBeenCalledTimes(1);
});

test('an undetected loss of the connection causes two writes, the second with the latest position', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  await disableNetwork(phone.services.backend.firestore);
  void phone.gps.emitFix({ ...ROUTE.origin, timestampMs: Date.now() + 3000 });
  await phone.movement.skipAhead(10 * METRES_PER_MINUTE);

  await enableNetwork(phone.services.backend.firestore);

  await waitUntil(async () => (await readPosition()).remainingDistanceM < 2020);
  expect(writeLiveDocuments).toHaveBeenCalledTimes(2);
});

test('the end of the session releases a fix whose write is in flight', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  await disableNetwork(phone.services.backend.firestore);
  const delivery = phone.gps.emitFix({ ...ROUTE.origin, timestampMs: Date.now() + 3000 });

  await phone.runtime.stop();

  await expect(awaitWithTimeout(delivery, 5000)).resolves.toBeUndefined();
});

test('nothing is published while a stop has not reached the server', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  // A snapshot of the shares would replace the audience.
  phone.session.sharing.stop();

  phone.session.positionPublisher.setFriendAudience({ hasViewers: true, isSuspended: true });
  await phone.movement.skipAhead(METRES_PER_MINUTE);

  expect(writeLiveDocuments).not.toHaveBeenCalled();
});

test('a fix during which the audience is removed is not published', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });
  const { guidance, sharing, positionPublisher } = phone.session;
  guidance.store.subscribe(() => sharing.stopAllSharing());

  await phone.gps.remainStationary(1);

  await waitUntil(async () => expect(await readPosition()).toBeNull());
  expect(positionPublisher.getOwnPosition()).toBeNull();
});

test('the status at the start of a loop that ends 15 m away is not arrived', async () => {
  const phone = await startPublishingPhone();
  const sides = [90, 0, 270, 180].map((bearingDeg) => [bearingDeg, bearingDeg === 180 ? 2485 : 2500]);

  startNavigation(phone, createRoute({ line: createLine(sides), mode: 'cycle' }));
  await phone.gps.remainStationary(20);

  await waitUntil(async () => (await readPosition()).routeId !== null);
  expect((await readPosition()).status).toBe('stopped');
});

test('the route is written once', async () => {
  const phone = await startPublishingPhone();

  startNavigation(phone);
  await phone.movement.skipAhead(METRES_PER_MINUTE);

  await waitUntil(async () => (await readRoute())?.routeId === ROUTE.id);
  expect(writeLiveDocuments.mock.calls.filter(([, , route]) => route)).toHaveLength(1);
});

test('the route is deleted when navigation ends', async () => {
  const phone = await startPublishingPhone({ isNavigating: true });

  phone.session.guidance.endTrip();

  await waitUntil(async () => (await readRoute()) === null);
  expect(await readPosition()).toMatchObject({ routeId: null, estimatedArrivalAt: null });
});

async function restartWithoutShare(phone) {
  await phone.runtime.stop();
  await adminContext.firestore.doc(`locationShares/${user.id}_${friend.id}`).delete();
  await restartPhone(phone);
}

test.each([
  ['the last share is stopped', (phone) => phone.session.sharing.stopAllSharing()],
  ['the user signs out', (phone) => phone.runtime.signOut()],
  ['the share ended while the app was not running', restartWithoutShare],
])('the position and route are deleted when %s', async (_description, removeAudience) => {
  await removeAudience(await startPublishingPhone({ isNavigating: true }));

  await waitUntil(async () => expect([await readPosition(), await readRoute()]).toEqual([null, null]));
});

test('the location subscription ends with the audience', async () => {
  const phone = await startPublishingPhone();

  await phone.session.sharing.stopAllSharing();

  await waitUntil(() => expect(phone.gps.store.getState().level).toBeNull());
});

test('of two phones, the one that last started to navigate publishes', async () => {
  const phoneAtHome = await startPublishingPhone();
  await startPublishingPhone({ isNavigating: true });
  await waitUntil(async () => (await readPosition()).routeId === ROUTE.id);

  await phoneAtHome.gps.remainStationary(60);

  expect((await readPosition()).routeId).toBe(ROUTE.id);
});
