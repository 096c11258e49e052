import { useEffect, useMemo, useRef } from 'react';

import { type Camera, getCameraMove } from './camera';
import { useMapViewState } from './MapViewContext';

/**
 * Moves the enclosing MapView whenever the value of `camera` or the map's layout changes. A child that
 * subscribes to fixes renders it in place of MapView's `camera`, so that a fix does not re-render the screen.
 */
export function MapCamera({ camera }: { camera: Camera }): null {
  const { layout, isAnimated, cameraMoveStore } = useMapViewState();
  const move = useMemo(() => getCameraMove(camera, layout), [camera, layout]);
  const previousMoveJsonRef = useRef('');

  useEffect(() => {
    const moveJson = JSON.stringify(move);
    if (moveJson === previousMoveJsonRef.current) return;
    previousMoveJsonRef.current = moveJson;
    if (move) cameraMoveStore.setState(isAnimated ? move : { ...move, durationMs: 0 }, true);
  }, [move, cameraMoveStore, isAnimated]);

  return null;
}
