import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppServices, useUserId } from '@/contexts/RuntimeContext';
import type { GroupInvite } from '@/domain/radar/groupInvite';
import { MINUTE_MS } from '@/domain/time';
import type { Observer } from '@/lib/api/listeners';
import { answerGroupInvite, subscribeToGroupInvites } from '@/lib/api/radar';
import { useLoadError } from '@/lib/hooks/useLoadError';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { type SubscriptionResult, useSubscription } from '@/lib/hooks/useSubscription';

/** The user's pending, unexpired invitations. */
export function useGroupInvites(): SubscriptionResult<GroupInvite[]> {
  const { backend } = useAppServices();
  const userId = useUserId();
  const nowMs = useNowMs(MINUTE_MS);
  const { data, error, resubscribe } = useSubscription(
    useCallback(
      (observer: Observer<GroupInvite[]>) => subscribeToGroupInvites(backend, userId, observer),
      [backend, userId],
    ),
  );
  return {
    data: data?.filter(({ expiresAt }) => expiresAt.getTime() > nowMs),
    error: useLoadError({ isLoaded: data !== undefined, error }),
    resubscribe,
  };
}

export function useAnswerGroupInvite(
  chatId: string,
): UseMutationResult<void, Error, { isAccepted: boolean }> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: ({ isAccepted }) => answerGroupInvite(backend, chatId, isAccepted) });
}
