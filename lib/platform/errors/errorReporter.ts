import { hasErrorCode } from '@/domain/errors';

export interface ErrorReporter {
  /** Records an unexpected failure. It can be passed unbound, as in `promise.catch(reportError)`. */
  reportError: (error: unknown) => void;
}

/** Returns a reporter that drops `common/UNREACHABLE`, because losing the connection is normal while travelling. */
export function createErrorReporter(recordError: (error: unknown) => void): ErrorReporter {
  return {
    reportError(error) {
      if (!hasErrorCode(error, 'common/UNREACHABLE')) recordError(error);
    },
  };
}
