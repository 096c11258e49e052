import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { AppError } from '@/domain/errors';
import { getRelationshipStatus, type RelationshipStatus } from '@/domain/friends/relationships';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import type { FriendsState } from '@/lib/services/friends/FriendsStore';

/** Being offline before the first load counts as an error. */
export function useRelationships(): FriendsState & { reloadRelationships: () => void } {
  const { friends } = useSessionServices();
  const state = useStore(friends.store);
  const isUnreachable = !useIsOnline() && !state.isLoaded;
  return {
    ...state,
    error: isUnreachable ? new AppError('common/UNREACHABLE') : state.error,
    reloadRelationships: () => friends.reloadRelationships(),
  };
}

export function useRelationshipStatus(userId: string): RelationshipStatus {
  return useStore(useSessionServices().friends.store, (state) => getRelationshipStatus(state, userId));
}
