import * as Sentry from '@sentry/react-native';

import { AppError } from '@/domain/errors';

import { createSentryErrorReporter } from '../sentryErrorReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function createReporter() {
  jest.clearAllMocks();
  const reporter = createSentryErrorReporter('dsn');
  return { reporter, options: Sentry.init.mock.lastCall[0] };
}

function getSentExceptionValue(value) {
  return createReporter().options.beforeSend({ exception: { values: [{ value }] } }).exception.values[0]
    .value;
}

test('an unexpected error is captured', () => {
  const error = new TypeError('route is undefined');

  createReporter().reporter.reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('native crash reports list no requests', () => {
  expect(createReporter().options.enableNetworkBreadcrumbs).toBe(false);
});

test('a lost connection is not captured', () => {
  createReporter().reporter.reportError(new AppError('common/UNREACHABLE'));

  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test.each([
  ['coordinates', '43.72760'],
  ['a sign-in code', '481516'],
  ['an e-mail address', 'mara@example.com'],
  ['a URL', 'https://example.com/route/7.41,43.72?access_token=pk.abc'],
  ['a token', `pk.${'a'.repeat(60)}`],
  ['quoted message text', '"Meet me at the lighthouse"'],
  ['JSON', '{"text":"Need fuel","lat":43}'],
])('an exception loses %s', (_description, sensitiveText) => {
  expect(getSentExceptionValue(`Failed with ${sensitiveText}`)).toBe('Failed with [redacted]');
});

test('an exception keeps a technical message', () => {
  expect(getSentExceptionValue("Cannot read property 'steps' of undefined")).toBe(
    "Cannot read property 'steps' of undefined",
  );
});

test('a breadcrumb keeps only its category and status', () => {
  const breadcrumb = {
    category: 'xhr',
    message: 'Need fuel',
    data: { url: 'https://example.com/16/34118/23892', status_code: 503 },
  };

  expect(createReporter().options.beforeBreadcrumb(breadcrumb)).toEqual({
    category: 'xhr',
    data: { status_code: 503 },
  });
});

test('an event loses its extra data, request, user and the content of native breadcrumbs', () => {
  const event = {
    extra: { fix: { lat: 43.7276, lon: 7.4156 } },
    request: { url: 'flockway://location?lat=43.7276' },
    user: { ip_address: '192.0.2.1' },
    breadcrumbs: [{ category: 'http', data: { url: 'https://example.com/16/34118/23892' } }],
  };

  expect(createReporter().options.beforeSend(event)).toEqual({ breadcrumbs: [{ category: 'http' }] });
});
