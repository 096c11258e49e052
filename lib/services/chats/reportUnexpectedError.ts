import { hasErrorCode } from '@/domain/errors';
import type { SessionContext } from '@/lib/services/sessionService';

/** Ignores `common/FORBIDDEN`, which a background read gets just after a sign-out or the end of a membership. */
export function reportUnexpectedError({ errorReporter }: SessionContext, error: unknown): void {
  if (!hasErrorCode(error, 'common/FORBIDDEN')) errorReporter.reportError(error);
}
