import { CODE_LIFETIME_MS, CODE_RESEND_INTERVAL_MS } from '@/domain/auth/limits';
import { HOUR_MS } from '@/domain/time';
import { createIsolatedContext } from '@/tests/support/serverContext';

import { requestCode } from '../requestCode';
import { consumeCode } from '../signInCodes';
import { verifyCode } from '../verifyCode';

jest.mock('firebase-functions/logger');

const CALLER = { ipAddress: '192.0.2.1' };
const EMAIL = { channel: 'email', value: 'mara@example.com' };
const PHONE = { channel: 'phone', value: '+33612345678' };

function createContext() {
  return createIsolatedContext({ mailSender: { sendMail: jest.fn() }, smsSender: { sendSms: jest.fn() } });
}

async function receiveCode(context, address = EMAIL) {
  await requestCode(context, CALLER, { address });
  const send = address.channel === 'email' ? context.mailSender.sendMail : context.smsSender.sendSms;
  return send.mock.lastCall[0].text.match(/\d+/)[0];
}

async function receiveCodes(context, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await receiveCode(context);
    context.advanceClock(CODE_RESEND_INTERVAL_MS);
  }
}

function submitCode(context, code, address = EMAIL) {
  return verifyCode(context, CALLER, { address, code });
}

async function signIn(context, address = EMAIL) {
  const { customToken } = await submitCode(context, await receiveCode(context, address), address);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

function getIncorrectCode(code) {
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}

describe('requestCode', () => {
  test.each([EMAIL, PHONE])('sends six digits by $channel', async (address) => {
    await expect(receiveCode(createContext(), address)).resolves.toMatch(/^\d{6}$/);
  });

  test('stores neither the code nor the address', async () => {
    const context = createContext();

    const code = await receiveCode(context);

    const [document] = (await context.firestore.collection('signInCodes').get()).docs;
    expect(JSON.stringify([document.id, document.data()])).not.toMatch(new RegExp(`\\b${code}\\b|mara`));
  });

  test('does not look up the account', async () => {
    await expect(
      requestCode({ ...createContext(), auth: null }, CALLER, { address: EMAIL }),
    ).resolves.toBeNull();
  });

  test('refuses a resend within the resend interval', async () => {
    const context = createContext();
    await receiveCode(context);

    await expect(receiveCode(context)).rejects.toMatchObject({
      code: 'auth/RESEND_TOO_EARLY',
      values: { count: 30 },
    });
  });

  test('refuses a sixth code for one address within an hour', async () => {
    const context = createContext();
    await receiveCodes(context, 5);

    await expect(requestCode(context, { ipAddress: '192.0.2.2' }, { address: EMAIL })).rejects.toMatchObject({
      code: 'common/RATE_LIMITED',
    });
  });

  test('accepts a rate-limited address again after an hour', async () => {
    const context = createContext();
    await receiveCodes(context, 5);

    context.advanceClock(HOUR_MS);

    await expect(receiveCode(context)).resolves.toHaveLength(6);
  });

  test('refuses a caller that has requested codes for 30 addresses', async () => {
    const context = createContext();
    for (let index = 0; index < 30; index += 1) {
      await receiveCode(context, { ...EMAIL, value: `user${index}@example.com` });
    }

    await expect(receiveCode(context)).rejects.toMatchObject({ code: 'common/RATE_LIMITED' });
  });

  test('allows an immediate retry after a failed delivery', async () => {
    const context = createContext();
    context.mailSender.sendMail.mockRejectedValueOnce(new Error('connection refused'));
    await expect(receiveCode(context)).rejects.toMatchObject({ code: 'auth/DELIVERY_FAILED' });

    await expect(receiveCode(context)).resolves.toHaveLength(6);
  });
});

describe('verifyCode', () => {
  test.each([EMAIL, PHONE])('returns the same account at each sign-in by $channel', async (address) => {
    const context = createContext();

    expect(await signIn(context, address)).toBe(await signIn(context, address));
  });

  test('creates a profile without the address', async () => {
    const context = createContext();

    const userId = await signIn(context);

    expect((await context.firestore.doc(`users/${userId}`).get()).data()).toEqual({
      authSubject: userId,
      publicId: expect.stringMatching(/^[2-9A-Z]{8}$/),
      nickname: '',
      avatarUrl: null,
      createdAt: expect.anything(),
    });
  });

  test('accepts a code only once', async () => {
    const context = createContext();
    const code = await receiveCode(context);
    await submitCode(context, code);

    await expect(submitCode(context, code)).rejects.toMatchObject({ code: 'auth/CODE_EXPIRED' });
  });

  test('refuses a code after ten minutes', async () => {
    const context = createContext();
    const code = await receiveCode(context);

    context.advanceClock(CODE_LIFETIME_MS);

    await expect(submitCode(context, code)).rejects.toMatchObject({ code: 'auth/CODE_EXPIRED' });
  });

  test("refuses another address's code", async () => {
    const context = createContext();

    await expect(submitCode(context, await receiveCode(context), PHONE)).rejects.toMatchObject({
      code: 'auth/CODE_EXPIRED',
    });
  });

  test('refuses the correct code after five incorrect ones', async () => {
    const context = createContext();
    const code = await receiveCode(context);
    for (let index = 0; index < 5; index += 1) {
      await submitCode(context, getIncorrectCode(code)).catch(() => {});
    }

    await expect(submitCode(context, code)).rejects.toMatchObject({ code: 'auth/ATTEMPTS_EXHAUSTED' });
  });

  test('counts each of several parallel guesses', async () => {
    const context = createContext();
    const guess = getIncorrectCode(await receiveCode(context));

    const errors = await Promise.all(
      Array.from({ length: 8 }, () => consumeCode(context, EMAIL, guess).catch((error) => error)),
    );

    const remainingCounts = errors
      .filter(({ code }) => code === 'auth/CODE_INCORRECT')
      .map(({ values }) => values.count);
    expect(remainingCounts.sort()).toEqual([1, 2, 3, 4]);
  });

  test('refuses a disabled account', async () => {
    const context = createContext();
    await context.auth.updateUser(await signIn(context), { disabled: true });

    await expect(signIn(context)).rejects.toMatchObject({ code: 'auth/ACCOUNT_DISABLED' });
  });
});
