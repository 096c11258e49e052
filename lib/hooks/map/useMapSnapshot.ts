import { skipToken, useQuery } from '@tanstack/react-query';

import { useMapProvider } from '@/contexts/MapProviderContext';
import { useTheme } from '@/contexts/ThemeContext';
import { AppError } from '@/domain/errors';
import type { Size, Viewport } from '@/domain/geo/bounds';

/** Returns the URI of an image of the base map, taken once per session; null until there is one. */
export function useMapSnapshot(viewport: Viewport | null, size: Size): string | null {
  const { takeSnapshot } = useMapProvider();
  const { isDark } = useTheme();

  const { data } = useQuery({
    queryKey: ['mapSnapshot', viewport, size, isDark],
    queryFn: viewport
      ? () =>
          takeSnapshot({ ...viewport, ...size, isDark, mapStyle: 'standard' }).catch((cause: unknown) => {
            // The engines report missing tiles without an error code.
            throw new AppError('common/UNREACHABLE', {}, { cause });
          })
      : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? null;
}
