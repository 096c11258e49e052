import { createContext } from 'react';
import type { StoreApi } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { CameraMove } from '@/lib/platform/map/mapProvider';

import type { MapLayout } from './camera';

interface MapViewState {
  layout: MapLayout;
  /** False with reduced motion, and while the map is not visible: frames would then only use battery. */
  isAnimated: boolean;
  /** The latest move. It is a store, so that a move does not re-render the map's layers. */
  cameraMoveStore: StoreApi<CameraMove | null>;
}

export const MapViewContext = createContext<MapViewState | null>(null);

export function useMapViewState(): MapViewState {
  return useRequiredContext(MapViewContext, 'MapView');
}
