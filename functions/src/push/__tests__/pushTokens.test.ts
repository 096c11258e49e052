import { SECOND_MS } from '@/domain/time';
import { listPushTokens, registerIosToken } from '@/tests/support/push';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { MAX_TOKENS_PER_USER, unregisterPushToken } from '../pushTokens';

let context;

beforeEach(async () => {
  context = createIsolatedContext();
  await registerIosToken(context, 'theo', 'phone');
});

test('a token is reassigned to the user who registers it last', async () => {
  await registerIosToken(context, 'mara', 'phone');

  expect([await listPushTokens(context, 'theo'), await listPushTokens(context, 'mara')]).toEqual([
    [],
    ['phone'],
  ]);
});

test('a user cannot unregister the token of another', async () => {
  await unregisterPushToken(context, createCaller('mara'), { platform: 'ios', token: 'phone' });

  expect(await listPushTokens(context, 'theo')).toEqual(['phone']);
});

test('the oldest token is dropped at the limit', async () => {
  const newerTokens = Array.from({ length: MAX_TOKENS_PER_USER }, (_, index) => `token${index}`);
  context.advanceClock(SECOND_MS);

  for (const token of newerTokens) await registerIosToken(context, 'theo', token);

  expect(await listPushTokens(context, 'theo')).toEqual(newerTokens);
});
