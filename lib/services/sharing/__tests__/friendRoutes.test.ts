import { waitUntil } from '@/dev/simulated/waitUntil';
import * as listeners from '@/lib/api/listeners';
import { startDriveTo, startSharingPhones } from '@/tests/support/sharing';

function getFriendLocation(phone) {
  return phone.session.friendLocations.store.getState().locations[0];
}

async function startViewingTheo() {
  const friends = await startSharingPhones();
  friends.maraPhone.session.friendLocations.addConsumer();
  await waitUntil(() => getFriendLocation(friends.maraPhone) !== undefined);
  return friends;
}

function waitForDestination(phone, expectedName: string) {
  return waitUntil(() => expect(getFriendLocation(phone).route.destination.name).toBe(expectedName));
}

afterEach(() => jest.restoreAllMocks());

it('opens no route listener for a friend who is not navigating', async () => {
  const subscribeToDocument = jest.spyOn(listeners, 'subscribeToDocument');

  await startViewingTheo();

  const collectionIds = subscribeToDocument.mock.calls.map(([reference]) => reference.parent.id);
  expect(collectionIds.filter((id) => id.startsWith('live'))).toEqual(['livePositions']);
});

it('replaces the route when the friend starts another trip', async () => {
  const { theoPhone, maraPhone } = await startViewingTheo();
  await startDriveTo(theoPhone, 'Alder Lighthouse');
  await waitForDestination(maraPhone, 'Alder Lighthouse');

  await startDriveTo(theoPhone, 'Summit Viewpoint');

  await waitForDestination(maraPhone, 'Summit Viewpoint');
});

it('removes the route when the friend ends navigation', async () => {
  const { theoPhone, maraPhone } = await startViewingTheo();
  await startDriveTo(theoPhone, 'Alder Lighthouse');
  await waitForDestination(maraPhone, 'Alder Lighthouse');

  theoPhone.session.guidance.endTrip();

  await waitUntil(() => expect(getFriendLocation(maraPhone).route).toBeNull());
});
