import { waitUntil } from '@/dev/simulated/waitUntil';
import { createShare, getShareId } from '@/domain/sharing/locationShare';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { changeRelationship } from '@/lib/api/friends';
import * as livePositions from '@/lib/api/livePositions';
import { createFriendship } from '@/tests/support/friends';
import { restartPhone } from '@/tests/support/phones';
import { getViewerStatuses, shareLocation, startFriendPhones } from '@/tests/support/sharing';
import { adminContext, createUser } from '@/tests/support/users';

function getShareReference(owner, viewer) {
  return adminContext.firestore.doc(`locationShares/${getShareId(owner.id, viewer.id)}`);
}

async function fetchIsShareActive(owner, viewer) {
  return (await getShareReference(owner, viewer).get()).get('active');
}

function waitForMarkerCount(phone, expectedCount: number) {
  return waitUntil(() =>
    expect(phone.session.friendLocations.store.getState().locations).toHaveLength(expectedCount),
  );
}

function getSharerIds(phone) {
  return phone.session.friendLocations.store.getState().sharerIds;
}

function waitForViewerStatuses(phone, expectedStatuses: string[]) {
  return waitUntil(() => expect(getViewerStatuses(phone)).toEqual(expectedStatuses));
}

/** Theo shares with Mara, whose map shows him. */
async function startVisibleShare() {
  const friends = await startFriendPhones();
  friends.maraPhone.session.friendLocations.addConsumer();
  await shareLocation(friends.theoPhone, friends.mara);
  await waitForMarkerCount(friends.maraPhone, 1);
  return friends;
}

afterEach(() => jest.restoreAllMocks());

it('removes the marker on a stop', async () => {
  const { mara, theoPhone, maraPhone } = await startVisibleShare();

  await theoPhone.session.sharing.stopSharing([mara.id]);

  await waitForMarkerCount(maraPhone, 0);
});

it('restores the marker on a new share after a stop, without a restart', async () => {
  const { mara, theoPhone, maraPhone } = await startVisibleShare();
  await theoPhone.session.sharing.stopSharing([mara.id]);
  await waitForViewerStatuses(theoPhone, []);
  await waitUntil(() => getSharerIds(maraPhone).length === 0);

  await shareLocation(theoPhone, mara);

  await waitForMarkerCount(maraPhone, 1);
});

it('ends a share on both phones when it expires', async () => {
  const { theo, mara, theoPhone, maraPhone } = await startVisibleShare();

  await getShareReference(theo, mara).set(
    createShare(theo.id, mara.id, 'oneHour', Date.now() - HOUR_MS + SECOND_MS),
  );

  await waitForViewerStatuses(theoPhone, []);
  await waitForMarkerCount(maraPhone, 0);
});

it.each([
  ['removes', 'removeFriend'],
  ['blocks', 'block'],
])('ends a share on both phones when the viewer %s the sharer', async (_description, action) => {
  const { theo, theoPhone, maraPhone } = await startVisibleShare();

  await changeRelationship(maraPhone.services.backend, action, theo.id);

  await waitForViewerStatuses(theoPhone, []);
  await waitForMarkerCount(maraPhone, 0);
});

it('ends sharing on sign-out', async () => {
  const { theo, mara, theoPhone } = await startVisibleShare();

  await theoPhone.runtime.signOut();

  expect(await fetchIsShareActive(theo, mara)).toBe(false);
});

it('sends a stop even if the disk is full', async () => {
  const { theo, mara, theoPhone } = await startVisibleShare();
  jest
    .spyOn(theoPhone.services.fileStore, 'writeText')
    .mockRejectedValue(new Error('No space left on device'));

  await expect(theoPhone.session.sharing.stopAllSharing()).rejects.toMatchObject({
    code: 'common/STORAGE_FAILED',
  });

  await waitUntil(async () => expect(await fetchIsShareActive(theo, mara)).toBe(false));
});

it('drops a share with someone who is not a friend', async () => {
  const { theoPhone } = await startFriendPhones();
  // The SDK logs a denied write.
  jest.spyOn(console, 'warn').mockImplementation();

  await theoPhone.session.sharing.startSharing(['stranger'], 'oneHour');

  await waitForViewerStatuses(theoPhone, []);
});

it('opens no position listener without a consumer', async () => {
  const { theo, mara, theoPhone, maraPhone } = await startFriendPhones();
  const subscribeToFriendLocation = jest.spyOn(livePositions, 'subscribeToFriendLocation');

  await shareLocation(theoPhone, mara);

  await waitUntil(() => getSharerIds(maraPhone).includes(theo.id));
  expect(subscribeToFriendLocation).not.toHaveBeenCalled();
});

describe('offline', () => {
  it('resumes location updates for a stored share at launch', async () => {
    const { theoPhone } = await startVisibleShare();

    const restartedPhone = await restartPhone(theoPhone, { isOnline: false });

    await waitUntil(() => expect(restartedPhone.gps.store.getState().level).toBe('sharing'));
  });

  it('shows a stop as stopping, also after a restart', async () => {
    const { theoPhone } = await startVisibleShare();
    await theoPhone.setOnline(false);

    await theoPhone.session.sharing.stopAllSharing();

    expect(getViewerStatuses(await restartPhone(theoPhone, { isOnline: false }))).toEqual(['stopping']);
  });

  it('sends a stored stop on reconnection', async () => {
    const { theo, mara, theoPhone } = await startVisibleShare();
    await theoPhone.setOnline(false);
    await theoPhone.session.sharing.stopAllSharing();
    const restartedPhone = await restartPhone(theoPhone, { isOnline: false });

    await restartedPhone.setOnline(true);

    await waitForViewerStatuses(restartedPhone, []);
    expect(await fetchIsShareActive(theo, mara)).toBe(false);
  });

  it('publishes for the remaining viewers only once the server has the stop', async () => {
    const { theo, mara, theoPhone } = await startVisibleShare();
    const jonas = await createUser('Jonas');
    await createFriendship(theo, jonas);
    await shareLocation(theoPhone, jonas);
    await theoPhone.setOnline(false);
    await theoPhone.session.sharing.stopSharing([mara.id]);
    const writeLiveDocuments = jest.spyOn(livePositions, 'writeLiveDocuments');

    // The phone reports a connection, but the server is still unreachable.
    theoPhone.deviceStatus.setState({ isOnline: true });
    await theoPhone.gps.remainStationary(60);
    expect(writeLiveDocuments).not.toHaveBeenCalled();

    await theoPhone.setOnline(true);
    await waitUntil(() => expect(writeLiveDocuments).toHaveBeenCalled());
  });

  it('ends sharing at the next sign-in after a sign-out', async () => {
    const { theo, mara, theoPhone } = await startVisibleShare();
    await theoPhone.setOnline(false);
    await theoPhone.runtime.signOut();
    await theoPhone.setOnline(true);

    await theoPhone.signIn(theo.id);

    await waitUntil(async () => expect(await fetchIsShareActive(theo, mara)).toBe(false));
  });
});
