import * as Sentry from '@sentry/react-native';

import { createErrorReporter, type ErrorReporter } from './errorReporter';
import { redactBreadcrumb, redactEvent } from './redaction';

// A native crash report bypasses `beforeSend`, and on iOS it would list the URLs of map tiles, which
// reveal the position. The SDK forwards options that it does not know to sentry-cocoa.
const COCOA_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

export function createSentryErrorReporter(dsn: string): ErrorReporter {
  Sentry.init({
    ...COCOA_OPTIONS,
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });

  return createErrorReporter(Sentry.captureException);
}
