import * as Sentry from '@sentry/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { registerCleanup } from '@/tests/support/cleanup';
import { startHttpServer } from '@/tests/support/httpServer';

import { createSentryErrorReporter } from '../sentryErrorReporter';

test('the report that the SDK sends for a failed reroute holds no coordinates', async () => {
  const [lat, lon] = [43.727_61, 7.415_62];
  const server = await startHttpServer((response) => response.end());
  const reporter = createSentryErrorReporter(`${server.url.replace('//', '//key@')}/1`);
  registerCleanup(Sentry.close);
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: `https://example.com/route/${lon},${lat}` } });

  reporter.reportError(new Error('Reroute failed', { cause: new RangeError(`No road at ${lat}, ${lon}`) }));

  await waitUntil(() => server.requests.length > 0);
  const [{ body }] = server.requests;
  expect(body).toContain('No road at [redacted], [redacted]');
  expect(body).not.toContain(String(lat));
});
