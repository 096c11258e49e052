import { createFunctions } from '../createFunctions';

// A call that is refused never reaches Firebase.
jest.mock('firebase-admin/app');

const ANONYMOUS_CALLABLE_NAMES = ['requestCode', 'verifyCode', 'getAccountStatus'];
const AUTH = { uid: 'caller', token: { moderator: true } };

const createProviders = jest.fn(() => {
  throw new Error('The call reached its handler');
});
const functions = createFunctions(createProviders);
const callableNames = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);

function runCallable(name, auth, data) {
  return functions[name].run({ auth, data, rawRequest: { headers: {} } });
}

test.each(callableNames.filter((name) => !ANONYMOUS_CALLABLE_NAMES.includes(name)))(
  '%s refuses a signed-out caller',
  async (name) => {
    await expect(runCallable(name, undefined, {})).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { code: 'common/UNAUTHENTICATED' },
    });
  },
);

test.each(callableNames)('%s refuses malformed input', async (name) => {
  await expect(runCallable(name, AUTH, ['malformed'])).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { code: 'common/INVALID_REQUEST' },
  });
});
