import { startHttpServer } from '@/tests/support/httpServer';

import { createGatewaySmsSender } from '../smsSender';

const SMS = { to: '+33612345678', text: '481516 is your code.' };

test('posts the SMS as JSON with the bearer token', async () => {
  const { url, requests } = await startHttpServer((response) => response.end());

  await createGatewaySmsSender({ url, token: 'gateway-token' }).sendSms(SMS);

  expect(requests).toMatchObject([
    { method: 'POST', headers: { authorization: 'Bearer gateway-token' }, body: JSON.stringify(SMS) },
  ]);
});

test('rejects when the gateway responds with an error status', async () => {
  const { url } = await startHttpServer((response) => response.writeHead(503).end());

  await expect(createGatewaySmsSender({ url, token: 'gateway-token' }).sendSms(SMS)).rejects.toThrow(
    'status 503',
  );
});
