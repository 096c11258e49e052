import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { INTERPOLATION_DURATION_MS } from '@/lib/platform/map/mapProvider';

const FRAME_INTERVAL_MS = 33;
/** Each frame updates the map source, so a larger set of markers moves in one step. */
const MAX_INTERPOLATED_MARKER_COUNT = 8;
/** A longer move follows a gap in the data, and is not drawn as travel. */
const MAX_INTERPOLATED_DISTANCE_M = 1500;

interface MovingMarker {
  id: string;
  coordinate: Coordinate;
  headingDeg?: number;
}

interface Transition {
  origins: readonly MovingMarker[];
  targets: readonly MovingMarker[];
  /** From 0 at `origins` to 1 at `targets`. */
  fraction: number;
}

function interpolateDegrees(fromDeg: number, toDeg: number, fraction: number): number {
  return wrapDegrees(fromDeg + wrapDegrees(toDeg - fromDeg) * fraction);
}

function interpolateMarkers<Marker extends MovingMarker>(
  origins: readonly MovingMarker[],
  targets: readonly Marker[],
  fraction: number,
): readonly Marker[] {
  if (fraction === 1) return targets;
  return targets.map((target) => {
    const origin = origins.find(({ id }) => id === target.id);
    if (!origin || getDistanceM(origin.coordinate, target.coordinate) > MAX_INTERPOLATED_DISTANCE_M) {
      return target;
    }
    return {
      ...target,
      coordinate: {
        lat: interpolateDegrees(origin.coordinate.lat, target.coordinate.lat, fraction),
        lon: interpolateDegrees(origin.coordinate.lon, target.coordinate.lon, fraction),
      },
      headingDeg: interpolateDegrees(origin.headingDeg ?? 0, target.headingDeg ?? 0, fraction),
    };
  });
}

function serializePositions(markers: readonly MovingMarker[]): string {
  return markers
    .map(({ id, coordinate, headingDeg }) => [id, coordinate.lat, coordinate.lon, headingDeg])
    .join();
}

/** Returns `markers`, each on its way from where it was last drawn to its given position. */
export function useInterpolatedMarkers<Marker extends MovingMarker>(
  markers: readonly Marker[],
): readonly Marker[] {
  const isAnimated = !useReducedMotion() && markers.length <= MAX_INTERPOLATED_MARKER_COUNT;
  const [{ origins, targets, fraction }, setTransition] = useState<Transition>({
    origins: markers,
    targets: markers,
    fraction: 1,
  });
  if (serializePositions(markers) !== serializePositions(targets)) {
    setTransition({
      origins: interpolateMarkers(origins, targets, fraction),
      targets: markers,
      fraction: isAnimated ? 0 : 1,
    });
  }

  const isMoving = fraction < 1;
  useEffect(() => {
    if (!isMoving) return undefined;
    const startMs = performance.now();
    const timer = setInterval(() => {
      const elapsedFraction = Math.min(1, (performance.now() - startMs) / INTERPOLATION_DURATION_MS);
      setTransition((transition) =>
        transition.targets === targets ? { ...transition, fraction: elapsedFraction } : transition,
      );
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMoving, targets]);

  return useMemo(() => interpolateMarkers(origins, markers, fraction), [origins, markers, fraction]);
}
