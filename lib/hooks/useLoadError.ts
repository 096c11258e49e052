import { AppError } from '@/domain/errors';

import { useIsOnline } from './useIsOnline';

/** Returns `error`, or `common/UNREACHABLE` while offline and not `isLoaded`: a listener emits no error offline. */
export function useLoadError({
  isLoaded,
  error,
}: {
  isLoaded: boolean;
  error: AppError | null;
}): AppError | null {
  return useIsOnline() || isLoaded ? error : new AppError('common/UNREACHABLE');
}
