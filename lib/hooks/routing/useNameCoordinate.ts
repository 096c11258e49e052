import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { SECOND_MS } from '@/domain/time';
import { reverseGeocode } from '@/lib/api/routing';
import { awaitWithTimeout } from '@/lib/utils/timeout';

const NAMING_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns a function that names a coordinate after a nearby place, or else "Dropped pin". It never rejects. */
export function useNameCoordinate(): (coordinate: Coordinate) => Promise<NamedCoordinate> {
  const { t } = useTranslation('routing');
  const { backend } = useAppServices();

  return useCallback(
    async ({ lat, lon }) => {
      const request = reverseGeocode(backend, { lat, lon });
      const place = await awaitWithTimeout(request, NAMING_TIMEOUT_MS).catch(() => null);
      return { lat, lon, name: place?.name ?? t('droppedPin') };
    },
    [backend, t],
  );
}
