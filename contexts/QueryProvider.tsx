import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import type { ErrorReporter } from '@/lib/platform/errors/errorReporter';

import { useAppServices } from './RuntimeContext';

const QUERY_STALE_TIME_MS = 30 * SECOND_MS;

function createQueryClient({ reportError }: ErrorReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof AppError) || error.code === 'common/UNKNOWN') reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // Offline, a request fails at once and the screen offers Retry, instead of pausing behind a spinner.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: QUERY_STALE_TIME_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides a query cache whose failed queries are repeated when the connection returns. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { deviceStatus, errorReporter } = useAppServices();
  const [queryClient] = useState(() => createQueryClient(errorReporter));

  useEffect(
    () =>
      deviceStatus.subscribe((status, previousStatus) => {
        if (!status.isOnline || previousStatus.isOnline) return;
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => query.state.status === 'error',
        });
      }),
    [deviceStatus, queryClient],
  );

  // Deferred until the children have unmounted, because each of their queries then starts an eviction timer.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
