import { createContext } from 'react';

import type { MapProvider } from '@/lib/platform/map/mapProvider';

import { useRequiredContext } from './useRequiredContext';

export const MapProviderContext = createContext<MapProvider | null>(null);

export function useMapProvider(): MapProvider {
  return useRequiredContext(MapProviderContext, 'App');
}
