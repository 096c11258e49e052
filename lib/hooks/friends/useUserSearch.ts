import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import { isSearchable } from '@/domain/friends/userSearch';
import type { UserProfile } from '@/domain/users/userProfile';
import { searchUsers } from '@/lib/api/friends';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 300;

export function useUserSearch(text: string): UseQueryResult<UserProfile[]> {
  const { backend } = useAppServices();
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return useQuery({
    queryKey: ['userSearch', query],
    queryFn: () => searchUsers(backend, query),
    enabled: isSearchable(query),
    placeholderData: isSearchable(query) ? keepPreviousData : undefined,
    // A friend often signs up while the user is searching for them.
    staleTime: 0,
  });
}
