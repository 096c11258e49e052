import { hasErrorCode } from '@/domain/errors';
import type { SessionContext } from '@/lib/services/sessionService';

/** A background read is expected to fail without a connection, and just after leaving a chat or signing out. */
export function reportUnexpectedError({ errorReporter }: SessionContext, error: unknown): void {
  if (!hasErrorCode(error, 'common/UNREACHABLE', 'common/FORBIDDEN')) errorReporter.reportError(error);
}
