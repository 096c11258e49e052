import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ComponentRef, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import type { CameraMove } from './mapProvider';

const ANIMATION_MODES = { linear: 'linearTo', easeInOut: 'easeTo' } as const;

function toCameraStop({
  center,
  zoom,
  headingDeg,
  pitchDeg,
  padding,
  easing,
  durationMs,
}: CameraMove): CameraStop {
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    heading: headingDeg,
    pitch: pitchDeg,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationMode: durationMs === 0 ? 'none' : ANIMATION_MODES[easing],
    animationDuration: durationMs,
  };
}

/** Moves through `setCamera`, because unchanged props would not return to a position after a gesture. */
export function MapboxCamera({ move }: { move: CameraMove }): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [firstMove] = useState(move);
  const defaultSettings = useMemo(() => toCameraStop({ ...firstMove, durationMs: 0 }), [firstMove]);

  // The first move is sent too: iOS applies `defaultSettings` only in a layout pass of the map, and a camera
  // that mounts with the first fix gets none.
  useEffect(() => {
    cameraRef.current?.setCamera(move === firstMove ? defaultSettings : toCameraStop(move));
  }, [move, firstMove, defaultSettings]);

  return <Camera ref={cameraRef} defaultSettings={defaultSettings} />;
}
