import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createShare, SHARE_DURATIONS } from '@/domain/sharing/locationShare';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const SHARE_PATH = 'locationShares/owner_viewer';
const STORED_SHARE = createShare('owner', 'viewer', 'oneHour', Date.now());
const OUTSIDERS = [
  ['another friend', 'friend', {}],
  ['a former friend', 'former', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
];
const NON_OWNERS = [['the viewer', 'viewer', {}], ...OUTSIDERS];

function startShare(changes = {}, { path = SHARE_PATH, userId = 'owner', claims = {} } = {}) {
  return setDoc(doc(getFirestoreAs(userId, claims), path), {
    ...STORED_SHARE,
    startedAt: serverTimestamp(),
    ...changes,
  });
}

function updateShare(changes, userId = 'owner', claims = {}) {
  return updateDoc(doc(getFirestoreAs(userId, claims), SHARE_PATH), changes);
}

function listShares(firestore, field, userId) {
  return getDocs(query(collection(firestore, 'locationShares'), where(field, '==', userId)));
}

beforeEach(() =>
  seedDocuments({
    'friendships/owner_viewer': { status: 'accepted' },
    'friendships/friend_owner': { status: 'accepted' },
    'friendships/owner_requested': { status: 'pending' },
  }),
);

describe('starting a share', () => {
  it.each(SHARE_DURATIONS)('allows the owner to share with a friend for %s', async (duration) => {
    const { expiresAt } = createShare('owner', 'viewer', duration, Date.now());
    await assertSucceeds(startShare({ duration, expiresAt }));
  });

  it.each(NON_OWNERS)('denies %s', async (_role, userId, claims) => {
    await assertFails(startShare({}, { userId, claims }));
  });

  it.each(['requested', 'stranger', 'owner'])(
    'denies sharing with the user %s, who is not a friend',
    async (viewerId) => {
      await assertFails(startShare({ viewerId }, { path: `locationShares/owner_${viewerId}` }));
    },
  );

  it('denies a share stored under the id of the opposite direction', async () => {
    await assertFails(startShare({}, { path: 'locationShares/viewer_owner' }));
  });

  it.each([
    ['an extra key', { note: 'hello' }],
    ['an unknown duration', { duration: 'oneWeek' }],
    ['a start time from the client', { startedAt: new Date(0) }],
    ['an expiry that is not a time', { expiresAt: 'never' }],
    ['no expiry on a timed share', { expiresAt: null }],
    ['an expiry on a share until stopped', { duration: 'untilStopped' }],
    ['an active flag that is not true', { active: 'yes' }],
  ])('denies %s', async (_description, changes) => {
    await assertFails(startShare(changes));
  });
});

describe('an existing share', () => {
  beforeEach(() => seedDocuments({ [SHARE_PATH]: STORED_SHARE }));

  it.each(['owner', 'viewer'])('can be read by the %s', async (userId) => {
    await assertSucceeds(getDoc(doc(getFirestoreAs(userId), SHARE_PATH)));
  });

  it.each(['owner', 'viewer'])('can be listed by the %s', async (userId) => {
    await assertSucceeds(listShares(getFirestoreAs(userId), `${userId}Id`, userId));
  });

  it.each(OUTSIDERS)('cannot be read by %s', async (_role, userId, claims) => {
    await assertFails(getDoc(doc(getFirestoreAs(userId, claims), SHARE_PATH)));
  });

  it.each(NON_OWNERS)('does not let %s list all of the owner’s viewers', async (_role, userId, claims) => {
    await assertFails(listShares(getFirestoreAs(userId, claims), 'ownerId', 'owner'));
  });

  it('can be restarted by the owner', async () => {
    await assertSucceeds(startShare({ duration: 'untilStopped', expiresAt: null }));
  });

  it('can be stopped by the owner', async () => {
    await assertSucceeds(updateShare({ active: false }));
  });

  it.each(NON_OWNERS)('cannot be stopped by %s', async (_role, userId, claims) => {
    await assertFails(updateShare({ active: false }, userId, claims));
  });

  it('cannot be given another viewer by a stop', async () => {
    await assertFails(updateShare({ active: false, viewerId: 'stranger' }));
  });

  it('cannot be reactivated without the checks of a start', async () => {
    await seedDocuments({ [SHARE_PATH]: { ...STORED_SHARE, active: false } });
    await assertFails(updateShare({ active: true }));
  });

  it.each([['the owner', 'owner', {}], ...NON_OWNERS])(
    'cannot be deleted by %s',
    async (_role, userId, claims) => {
      await assertFails(deleteDoc(doc(getFirestoreAs(userId, claims), SHARE_PATH)));
    },
  );
});
