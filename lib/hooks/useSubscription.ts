import { useEffect, useState } from 'react';

import type { AppError } from '@/domain/errors';
import type { Observer } from '@/lib/api/listeners';
import type { Unsubscribe } from '@/lib/utils/store';

type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe;

export interface SubscriptionResult<Value> {
  /** Undefined until the server has answered, and after an error. */
  data: Value | undefined;
  error: AppError | null;
  resubscribe: () => void;
}

/** Keeps a listener from lib/api open while the component is mounted. `subscribe` must be memoized. */
export function useSubscription<Value>(subscribe: Subscribe<Value>): SubscriptionResult<Value> {
  const [event, setEvent] = useState<{ source: Subscribe<Value>; data?: Value; error?: AppError } | null>(
    null,
  );
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () =>
      subscribe({
        onData: (data) => setEvent({ source: subscribe, data }),
        onError: (error) => setEvent({ source: subscribe, error }),
      }),
    [subscribe, attemptCount],
  );

  function resubscribe(): void {
    setEvent(null);
    setAttemptCount((count) => count + 1);
  }

  const currentEvent = event?.source === subscribe ? event : null;
  return { data: currentEvent?.data, error: currentEvent?.error ?? null, resubscribe };
}
