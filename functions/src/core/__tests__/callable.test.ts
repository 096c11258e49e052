import { AppError } from '@/domain/errors';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { createAnonymousCallable, createCallable } from '../callable';

jest.mock('firebase-functions/logger');

const CONTRACT = { name: 'example', requestSchema: z.null(), responseSchema: z.unknown() };

function runHandler(handler, { factory = createCallable, headers = {} } = {}) {
  return factory(() => ({}), CONTRACT, handler).run({
    auth: { uid: 'caller' },
    data: null,
    rawRequest: { headers },
  });
}

const returnCaller = async (_context, caller) => caller;

test('an AppError reaches the caller with its code and values', async () => {
  const handler = () => Promise.reject(new AppError('common/RATE_LIMITED', { count: 3 }));

  await expect(runHandler(handler)).rejects.toMatchObject({
    details: { code: 'common/RATE_LIMITED', values: { count: 3 } },
  });
});

test('an unexpected error reaches the caller without its message', async () => {
  await expect(runHandler(() => Promise.reject(new Error('token=secret')))).rejects.toThrow(
    /^common\/UNKNOWN$/,
  );
});

test('an unexpected error is logged without its message', async () => {
  await runHandler(() => Promise.reject(new TypeError('token=secret\n  at the lighthouse'))).catch(() => {});

  expect(logger.write).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: 'example failed', errorName: 'TypeError' }),
  );
  expect(JSON.stringify(logger.write.mock.lastCall)).not.toMatch(/secret|lighthouse/);
});

test('a Date in a response is sent as ISO text', async () => {
  await expect(runHandler(async () => ({ at: new Date(0) }))).resolves.toEqual({
    at: '1970-01-01T00:00:00.000Z',
  });
});

test('the caller is the user of the verified token', async () => {
  await expect(runHandler(returnCaller)).resolves.toEqual({ userId: 'caller' });
});

test('an anonymous caller is identified by the address that the proxy appended', async () => {
  const options = {
    factory: createAnonymousCallable,
    headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' },
  };

  await expect(runHandler(returnCaller, options)).resolves.toEqual({ ipAddress: '192.0.2.2' });
});
