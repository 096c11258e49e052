import { startHttpServer } from '@/tests/support/httpServer';

import { createGorushGateway } from '../pushGateway';

const DATA = { recipientId: 'theo', target: { kind: 'chat', chatId: 'coast' } };
const NOTIFICATION = {
  id: 'hash',
  platform: 'ios',
  token: 'device-token',
  title: 'Mara',
  body: '"Fuel" \\ stop',
  data: DATA,
};
const COMMON_FIELDS = {
  notif_id: 'hash',
  tokens: ['device-token'],
  title: 'Mara',
  message: NOTIFICATION.body,
  priority: 'high',
  data: { body: DATA },
};

async function startGateway({ status = 200, logs = [] } = {}) {
  const { url, requests } = await startHttpServer((response) =>
    response.writeHead(status).end(JSON.stringify({ success: 'ok', counts: 1, logs })),
  );
  const gateway = createGorushGateway({
    url: `${url}/api/push`,
    token: 'secret',
    iosBundleId: 'app.flockway',
  });
  return { gateway, requests };
}

test('posts to the push endpoint with the bearer token', async () => {
  const { gateway, requests } = await startGateway();

  await gateway.sendNotifications([NOTIFICATION]);

  expect(requests).toMatchObject([
    { method: 'POST', url: '/api/push', headers: { authorization: 'Bearer secret' } },
  ]);
});

test('an iOS notification has the bundle id as its topic', async () => {
  const { gateway, requests } = await startGateway();

  await gateway.sendNotifications([NOTIFICATION]);

  expect(JSON.parse(requests[0].body).notifications).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 1,
      topic: 'app.flockway',
      push_type: 'alert',
      sound: 'default',
      'thread-id': 'coast',
    },
  ]);
});

test('an Android notification has the channel and no topic', async () => {
  const { gateway, requests } = await startGateway();

  await gateway.sendNotifications([{ ...NOTIFICATION, platform: 'android' }]);

  expect(JSON.parse(requests[0].body).notifications).toEqual([
    { ...COMMON_FIELDS, platform: 2, android: { notification: { channel_id: 'messages' } } },
  ]);
});

test.each([
  ['Unregistered', true],
  ['ExpiredToken', true],
  ['NotRegistered', true],
  ['Requested entity was not found.', true],
  ['The registration token is not a valid FCM registration token', true],
  ['BadDeviceToken', false],
  ['ExpiredProviderToken', false],
  ['max capacity reached', false],
])('the error "%s" gives isTokenUnregistered %s', async (error, isTokenUnregistered) => {
  const entry = {
    notif_id: 'hash',
    type: 'failed-push',
    platform: 'ios',
    token: '************',
    message: '',
    error,
  };
  const { gateway } = await startGateway({ logs: [entry] });

  expect(await gateway.sendNotifications([NOTIFICATION])).toEqual([
    { notificationId: 'hash', isTokenUnregistered },
  ]);
});

test('rejects when the gateway responds with an error status', async () => {
  const { gateway } = await startGateway({ status: 401 });

  await expect(gateway.sendNotifications([NOTIFICATION])).rejects.toThrow('status 401');
});
