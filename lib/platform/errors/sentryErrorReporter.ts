import * as Sentry from '@sentry/react-native';

import { hasErrorCode } from '@/domain/errors';

import type { ErrorReporter } from './errorReporter';
import { redactBreadcrumb, redactEvent } from './redaction';

export function createSentryErrorReporter(dsn: string): ErrorReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });

  return {
    reportError(error) {
      // Losing the connection is normal on the road.
      if (!hasErrorCode(error, 'common/UNREACHABLE')) Sentry.captureException(error);
    },
  };
}
