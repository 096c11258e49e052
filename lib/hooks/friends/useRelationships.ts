import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { getRelationshipStatus, type RelationshipStatus } from '@/domain/friends/relationships';
import { useLoadError } from '@/lib/hooks/useLoadError';
import type { FriendsState } from '@/lib/services/friends/FriendsStore';

export function useRelationships(): FriendsState & { reloadRelationships: () => void } {
  const { friends } = useSessionServices();
  const state = useStore(friends.store);
  return { ...state, error: useLoadError(state), reloadRelationships: () => friends.reloadRelationships() };
}

export function useRelationshipStatus(userId: string): RelationshipStatus {
  return useStore(useSessionServices().friends.store, (state) => getRelationshipStatus(state, userId));
}
