import { useCallback } from 'react';

import { useAppServices } from '@/contexts/RuntimeContext';
import { getGuideRequestState, type GuideRequest } from '@/domain/sharing/guideRequest';
import { SECOND_MS } from '@/domain/time';
import { subscribeToGuideRequest } from '@/lib/api/guideRequests';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useSubscription } from '@/lib/hooks/useSubscription';

const EXPIRY_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** Null until the server has answered. */
export function useGuideRequestState(requestId: string): GuideRequest['state'] | null {
  const { backend } = useAppServices();
  const nowMs = useNowMs(EXPIRY_CHECK_INTERVAL_MS);
  const { data } = useSubscription<GuideRequest | null>(
    useCallback((observer) => subscribeToGuideRequest(backend, requestId, observer), [backend, requestId]),
  );
  return data ? getGuideRequestState(data, nowMs) : null;
}
