import { listPushTokens, registerIosToken } from '@/tests/support/push';
import { createIsolatedContext } from '@/tests/support/serverContext';

import { logError } from '@/functions/src/core/logError';

import { MAX_PUSH_TEXT_LENGTH, sendPush } from '../sendPush';

jest.mock('@/functions/src/core/logError', () => ({ logError: jest.fn() }));

const PAYLOAD = { title: 'Mara', body: 'On my way', target: { kind: 'chat', chatId: 'coast' } };

let context, sendNotifications;

beforeEach(async () => {
  logError.mockClear();
  sendNotifications = jest.fn(async () => []);
  context = createIsolatedContext({ pushGateway: { sendNotifications } });
  await registerIosToken(context, 'theo', 'phone');
  await registerIosToken(context, 'theo', 'tablet');
  await registerIosToken(context, 'lena', 'other');
});

function listSentNotifications() {
  return sendNotifications.mock.calls.flatMap(([notifications]) => notifications);
}

function stubTokenFailure(failingToken, isTokenUnregistered) {
  sendNotifications.mockImplementation(async (notifications) =>
    notifications
      .filter(({ token }) => token === failingToken)
      .map(({ id }) => ({ notificationId: id, isTokenUnregistered })),
  );
}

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
  stubTokenFailure('tablet', true);

  await sendPush(context, ['theo'], PAYLOAD);

  expect(await listPushTokens(context, 'theo')).toEqual(['phone']);
});

test('retains a token after any other failure', async () => {
  stubTokenFailure('tablet', false);

  await sendPush(context, ['theo'], PAYLOAD);

  expect(await listPushTokens(context, 'theo')).toEqual(['phone', 'tablet']);
});

test('logs an unreachable gateway instead of rejecting', async () => {
  const error = new Error('fetch failed');
  sendNotifications.mockRejectedValue(error);

  await sendPush(context, ['theo'], PAYLOAD);

  expect(logError).toHaveBeenCalledWith('sendPush', error);
});
