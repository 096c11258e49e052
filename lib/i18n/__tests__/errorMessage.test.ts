import { AppError, ERROR_CODES } from '@/domain/errors';

import { getErrorMessage } from '../errorMessage';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

test('every error code has its own message', () => {
  const genericCodes = ERROR_CODES.filter(
    (code) => getErrorMessage(new AppError(code, { count: 2 })) === GENERIC_MESSAGE,
  );

  expect(genericCodes).toEqual(['common/UNKNOWN']);
});

test('the values of an error fill its message', () => {
  expect(getErrorMessage(new AppError('auth/CODE_INCORRECT', { count: 3 }))).toContain('3 tries left');
});

test('the text of an unexpected error is not shown', () => {
  expect(getErrorMessage(new TypeError('value is undefined'))).toBe(GENERIC_MESSAGE);
});
