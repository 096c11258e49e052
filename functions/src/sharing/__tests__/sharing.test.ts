import { seedShare } from '@/dev/seed/seedSharing';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { registerPushToken } from '@/functions/src/push/pushTokens';

import { deleteUserSharingData } from '../deleteUserData';
import { endSharesBetween } from '../endShares';
import { claimGuideRequest, markGuideRequestStarted, notifyGuideRecipient } from '../guideRequests';

async function createRequest(context, { id = 'request', fromFriendId = 'mara', toUserId = 'theo' } = {}) {
  const destination = { lat: 38.5, lon: -12.5, name: 'Alder Lighthouse' };
  const fields = { fromFriendId, toUserId, destination, state: 'sent', at: new Date(context.getNowMs()) };
  await context.firestore.doc(`guideRequests/${id}`).set(fields);
  return { id, ...fields };
}

async function createContextWithShares() {
  const context = createIsolatedContext();
  const pairs = [
    ['theo', 'mara'],
    ['mara', 'theo'],
    ['mara', 'jonas'],
  ];
  await Promise.all(
    pairs.map(([ownerId, viewerId]) => seedShare(context, { id: ownerId }, { id: viewerId })),
  );
  return context;
}

async function listDocumentIds({ firestore }, collectionPath: string) {
  return (await firestore.collection(collectionPath).get()).docs.map(({ id }) => id);
}

describe('claimGuideRequest', () => {
  let context;

  function claimRequest(claimId: string, userId = 'theo') {
    return claimGuideRequest(context, createCaller(userId), { requestId: 'request', claimId });
  }

  beforeEach(async () => {
    context = createIsolatedContext();
    await createRequest(context);
  });

  it('refuses a second phone', async () => {
    await claimRequest('first');

    await expect(claimRequest('second')).rejects.toMatchObject({ code: 'sharing/GUIDE_REQUEST_EXPIRED' });
  });

  it('accepts a repeated call from the same phone', async () => {
    await claimRequest('first');

    await expect(claimRequest('first')).resolves.toBeNull();
  });

  it('refuses a request that has expired', async () => {
    context.advanceClock(GUIDE_REQUEST_LIFETIME_MS);

    await expect(claimRequest('first')).rejects.toMatchObject({ code: 'sharing/GUIDE_REQUEST_EXPIRED' });
  });

  it('refuses the sender', async () => {
    await expect(claimRequest('first', 'mara')).rejects.toMatchObject({ code: 'common/NOT_FOUND' });
  });
});

describe('markGuideRequestStarted', () => {
  function markStarted(context, userId = 'theo') {
    return markGuideRequestStarted(context, createCaller(userId), { requestId: 'request' });
  }

  it('starts a request until the end of its lifetime', async () => {
    const context = createIsolatedContext();
    await createRequest(context);
    context.advanceClock(GUIDE_REQUEST_LIFETIME_MS - 1);

    await markStarted(context);

    expect((await context.firestore.doc('guideRequests/request').get()).get('state')).toBe('started');
  });

  it('refuses a request that has expired', async () => {
    const context = createIsolatedContext();
    await createRequest(context);
    context.advanceClock(GUIDE_REQUEST_LIFETIME_MS);

    await expect(markStarted(context)).rejects.toMatchObject({ code: 'sharing/GUIDE_REQUEST_EXPIRED' });
  });

  it('accepts a repeated call, also after the lifetime', async () => {
    const context = createIsolatedContext();
    await createRequest(context);
    await markStarted(context);
    context.advanceClock(GUIDE_REQUEST_LIFETIME_MS);

    await expect(markStarted(context)).resolves.toBeNull();
  });

  it.each(['mara', 'stranger'])('refuses %s, who is not the recipient', async (userId) => {
    const context = createIsolatedContext();
    await createRequest(context);

    await expect(markStarted(context, userId)).rejects.toMatchObject({ code: 'common/NOT_FOUND' });
  });
});

describe('notifyGuideRecipient', () => {
  async function notifyAfter(delayMs: number) {
    const sendNotifications = jest.fn(async () => []);
    const context = createIsolatedContext({ pushGateway: { sendNotifications } });
    await context.firestore
      .doc('users/mara')
      .set({ publicId: 'MARA2345', nickname: 'Mara', avatarUrl: null });
    await registerPushToken(context, createCaller('theo'), { platform: 'ios', token: 'theoToken' });
    const request = await createRequest(context);
    context.advanceClock(delayMs);
    await notifyGuideRecipient(context, request);
    return sendNotifications.mock.calls.flat(2);
  }

  it('names the sender and the place', async () => {
    expect(await notifyAfter(0)).toMatchObject([
      { token: 'theoToken', title: 'Mara wants to guide you', body: 'Tap to navigate to Alder Lighthouse.' },
    ]);
  });

  it('sends nothing when the trigger runs after the request has expired', async () => {
    expect(await notifyAfter(GUIDE_REQUEST_LIFETIME_MS)).toEqual([]);
  });
});

it('ends the shares between two users in both directions, and no other', async () => {
  const context = await createContextWithShares();

  await context.firestore.runTransaction(async (transaction) =>
    endSharesBetween(context.firestore, transaction, 'theo', 'mara'),
  );

  expect(await listDocumentIds(context, 'locationShares')).toEqual(['mara_jonas']);
});

describe('deleteUserSharingData', () => {
  it('deletes the shares from and to the user, and can be repeated', async () => {
    const context = await createContextWithShares();

    await deleteUserSharingData(context, 'theo');
    await deleteUserSharingData(context, 'theo');

    expect(await listDocumentIds(context, 'locationShares')).toEqual(['mara_jonas']);
  });

  it('deletes the guide requests from and to the user', async () => {
    const context = createIsolatedContext();
    await createRequest(context, { id: 'incoming' });
    await createRequest(context, { id: 'outgoing', fromFriendId: 'theo', toUserId: 'mara' });
    await createRequest(context, { id: 'unrelated', toUserId: 'jonas' });

    await deleteUserSharingData(context, 'theo');

    expect(await listDocumentIds(context, 'guideRequests')).toEqual(['unrelated']);
  });
});
