import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import { placeQuerySchema } from '@/domain/routing/contracts';
import type { Place } from '@/domain/routing/place';
import { normalizeSearchText } from '@/domain/text';
import { searchPlaces } from '@/lib/api/routing';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 300;

type PlaceSearch =
  | { status: 'idle' | 'loading' | 'empty' }
  | { status: 'error'; error: Error; retry: () => void }
  | { status: 'success'; places: Place[]; isOutdated: boolean };

function isSearchable(text: string): boolean {
  return placeQuerySchema.safeParse(text).success;
}

/** Searches for `text` once typing pauses. Earlier results stay until the next ones arrive. */
export function usePlaceSearch(text: string): PlaceSearch {
  const { backend } = useAppServices();
  const fix = useUserLocation();
  const query = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);

  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    // The first fix repeats the search, so that nearby places rank first. Later fixes do not.
    queryKey: ['places', normalizeSearchText(query), fix !== null],
    queryFn: () => searchPlaces(backend, { query, near: fix && { lat: fix.lat, lon: fix.lon } }),
    enabled: isSearchable(query),
    placeholderData: isSearchable(query) ? keepPreviousData : undefined,
  });

  if (!isSearchable(text)) return { status: 'idle' };
  if (data?.length) return { status: 'success', places: data, isOutdated: isPlaceholderData };
  if (isFetching || query !== text) return { status: 'loading' };
  return error ? { status: 'error', error, retry: () => void refetch() } : { status: 'empty' };
}
