import { SECOND_MS } from '@/domain/time';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { logError } from '@/functions/src/core/logError';

import { fetchPushTokens, MAX_TOKENS_PER_USER, registerPushToken, unregisterPushToken } from '../pushTokens';
import { MAX_PUSH_TEXT_LENGTH, sendPush } from '../sendPush';

jest.mock('@/functions/src/core/logError', () => ({ logError: jest.fn() }));

const PAYLOAD = { title: 'Mara', body: 'On my way', target: { kind: 'chat', chatId: 'coast' } };

let context, sendNotifications;

beforeEach(() => {
  logError.mockClear();
  sendNotifications = jest.fn(async () => []);
  context = createIsolatedContext({ pushGateway: { sendNotifications } });
});

function registerToken(userId, token) {
  return registerPushToken(context, createCaller(userId), { platform: 'ios', token });
}

async function listTokens(userId) {
  return (await fetchPushTokens(context.firestore, [userId])).map(({ token }) => token).sort();
}

function listSentNotifications() {
  return sendNotifications.mock.calls.flatMap(([notifications]) => notifications);
}

function failToken(failingToken, isTokenUnregistered) {
  sendNotifications.mockImplementation(async (notifications) =>
    notifications
      .filter(({ token }) => token === failingToken)
      .map(({ id }) => ({ notificationId: id, isTokenUnregistered })),
  );
}

describe('sendPush', () => {
  beforeEach(() =>
    Promise.all([
      registerToken('theo', 'phone'),
      registerToken('theo', 'tablet'),
      registerToken('lena', 'other'),
    ]),
  );

  test('notifies every device of the recipient, and no other', async () => {
    await sendPush(context, ['theo'], PAYLOAD);

    expect(
      listSentNotifications()
        .map(({ token }) => token)
        .sort(),
    ).toEqual(['phone', 'tablet']);
  });

  test('makes no request for a user without a token', async () => {
    await sendPush(context, ['noor'], PAYLOAD);

    expect(sendNotifications).not.toHaveBeenCalled();
  });

  test('splits 199 recipients into requests that the gateway accepts', async () => {
    const userIds = Array.from({ length: 199 }, (_, index) => `user${index}`);
    const batch = context.firestore.batch();
    for (const userId of userIds) {
      const fields = { userId, platform: 'ios', token: userId, registeredAt: new Date() };
      batch.set(context.firestore.doc(`pushTokens/${userId}`), fields);
    }
    await batch.commit();

    await sendPush(context, userIds, PAYLOAD);

    expect(sendNotifications.mock.calls.map(([notifications]) => notifications.length)).toEqual([100, 99]);
  });

  test('truncates a long body between characters', async () => {
    await sendPush(context, ['lena'], { ...PAYLOAD, body: '🚗'.repeat(2000) });

    expect(listSentNotifications()[0].body).toBe(`${'🚗'.repeat(MAX_PUSH_TEXT_LENGTH - 1)}…`);
  });

  test('deletes a token that is no longer registered', async () => {
    failToken('tablet', true);

    await sendPush(context, ['theo'], PAYLOAD);

    expect(await listTokens('theo')).toEqual(['phone']);
  });

  test('keeps a token after any other failure', async () => {
    failToken('tablet', false);

    await sendPush(context, ['theo'], PAYLOAD);

    expect(await listTokens('theo')).toEqual(['phone', 'tablet']);
  });

  test('logs an unreachable gateway instead of rejecting', async () => {
    const error = new Error('fetch failed');
    sendNotifications.mockRejectedValue(error);

    await sendPush(context, ['theo'], PAYLOAD);

    expect(logError).toHaveBeenCalledWith('sendPush', error);
  });
});

describe('push tokens', () => {
  beforeEach(() => registerToken('theo', 'phone'));

  test('a token passes to the user who registers it last', async () => {
    await registerToken('mara', 'phone');

    expect([await listTokens('theo'), await listTokens('mara')]).toEqual([[], ['phone']]);
  });

  test('a user cannot unregister the token of another', async () => {
    await unregisterPushToken(context, createCaller('mara'), { platform: 'ios', token: 'phone' });

    expect(await listTokens('theo')).toEqual(['phone']);
  });

  test('the oldest token is dropped at the limit', async () => {
    const newerTokens = Array.from({ length: MAX_TOKENS_PER_USER }, (_, index) => `token${index}`);
    context.advanceClock(SECOND_MS);

    for (const token of newerTokens) await registerToken('theo', token);

    expect(await listTokens('theo')).toEqual(newerTokens);
  });
});
