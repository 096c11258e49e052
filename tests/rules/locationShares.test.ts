import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc, updateDoc, where } from 'firebase/firestore';

import { createShare, SHARE_DURATIONS } from '@/domain/sharing/locationShare';
import { expectAllowedOnlyFor, getReferenceAs, listDocumentsAs, seedDocuments } from '@/tests/support/rules';

import { FRIENDSHIP, SHARE } from './documents';

const SHARE_PATH = 'locationShares/owner_friend';

function startShare(overrides, path = SHARE_PATH) {
  return setDoc(getReferenceAs('owner', path), { ...SHARE, ...overrides });
}

function updateShare(changes) {
  return updateDoc(getReferenceAs('owner', SHARE_PATH), changes);
}

beforeEach(() =>
  seedDocuments({
    'friendships/friend_owner': FRIENDSHIP,
    'friendships/owner_requester': { status: 'pending' },
  }),
);

describe('starting a share', () => {
  test.each(SHARE_DURATIONS)('is allowed for %s', (duration) => {
    const { expiresAt } = createShare('owner', 'friend', duration, Date.now());

    return assertSucceeds(startShare({ duration, expiresAt }));
  });

  test.each(['requester', 'stranger', 'owner'])('is denied towards the %s, who is not a friend', (viewerId) =>
    assertFails(startShare({ viewerId }, `locationShares/owner_${viewerId}`)),
  );

  test('is denied under the id of the opposite direction', () =>
    assertFails(startShare({}, 'locationShares/friend_owner')));

  test.each([
    ['an extra key', { note: 'hello' }],
    ['an unknown duration', { duration: 'oneWeek' }],
    ['a start time from the client', { startedAt: new Date(0) }],
    ['an expiry that is a string', { expiresAt: 'never' }],
    ['no expiry on a timed share', { expiresAt: null }],
    ['an expiry on a share until stopped', { duration: 'untilStopped' }],
    ['an active flag that is a string', { active: 'yes' }],
  ])('is denied with %s', (_description, overrides) => assertFails(startShare(overrides)));
});

test('only the viewer lists the shares towards them', () =>
  expectAllowedOnlyFor(['friend'], (role) =>
    listDocumentsAs(role, 'locationShares', where('viewerId', '==', 'friend')),
  ));

test('stopping a share cannot change its viewer', async () => {
  await seedDocuments({ [SHARE_PATH]: SHARE });

  await assertFails(updateShare({ active: false, viewerId: 'stranger' }));
});

describe('a stopped share', () => {
  beforeEach(() => seedDocuments({ [SHARE_PATH]: { ...SHARE, startedAt: new Date(0), active: false } }));

  test('is restarted only by the owner', () =>
    expectAllowedOnlyFor(['owner'], (role) => setDoc(getReferenceAs(role, SHARE_PATH), SHARE)));

  test('cannot be reactivated without the checks of a start', () =>
    assertFails(updateShare({ active: true })));
});
