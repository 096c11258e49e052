import { useEffect, useState } from 'react';

import type { CameraMove } from '@/lib/platform/map/mapProvider';

import { useMapLibre } from './MapLibreContext';

export function MapLibreCamera({ move }: { move: CameraMove }): null {
  const { map } = useMapLibre();
  const [firstMove] = useState(move);

  useEffect(() => {
    map.easeTo({
      center: move.center,
      zoom: move.zoom,
      bearing: move.headingDeg,
      pitch: move.pitchDeg,
      padding: move.padding,
      duration: move === firstMove ? 0 : move.durationMs,
      ...(move.easing === 'linear' && { easing: (fraction: number) => fraction }),
    });
  }, [map, move, firstMove]);

  return null;
}
