import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

export interface MapLibreInstance {
  map: MapLibreMap;
  /** The `onPress` of each source that has one, by source id. */
  pressHandlers: Map<string, (featureId: string) => void>;
}

export const MapLibreContext = createContext<MapLibreInstance | null>(null);

export function useMapLibre(): MapLibreInstance {
  return useRequiredContext(MapLibreContext, 'MapLibreCanvas');
}
