import { useEffect, useMemo, useState } from 'react';

import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';

const MIN_FRAME_INTERVAL_MS = 33;
/** Each frame sends every marker to the map. This bounds them at 500 a second: 10 frames for a team of 50. */
const FRAME_INTERVAL_PER_MARKER_MS = 2;
/** A longer move follows a gap in the data, and is not drawn as travel. */
const MAX_INTERPOLATED_DISTANCE_M = 1500;

interface MovingMarker {
  id: string;
  coordinate: Coordinate;
  headingDeg?: number;
}

interface Transition<Marker> {
  origin: Marker;
  target: Marker;
  /** From 0 at `origin` to 1 at `target`. */
  fraction: number;
}

function interpolateDegrees(fromDeg: number, toDeg: number, fraction: number): number {
  return wrapDegrees(fromDeg + wrapDegrees(toDeg - fromDeg) * fraction);
}

function interpolateMarker<Marker extends MovingMarker>({
  origin,
  target,
  fraction,
}: Transition<Marker>): Marker {
  if (fraction === 1) return target;
  return {
    ...target,
    coordinate: {
      lat: interpolateDegrees(origin.coordinate.lat, target.coordinate.lat, fraction),
      lon: interpolateDegrees(origin.coordinate.lon, target.coordinate.lon, fraction),
    },
    headingDeg: interpolateDegrees(origin.headingDeg ?? 0, target.headingDeg ?? 0, fraction),
  };
}

/** Continues `previous` if `target` has not moved, so that one marker's update does not slow the others. */
function updateTransition<Marker extends MovingMarker>(
  previous: Transition<Marker> | undefined,
  target: Marker,
): Transition<Marker> {
  if (!previous) return { origin: target, target, fraction: 1 };
  const hasMoved =
    getDistanceM(previous.target.coordinate, target.coordinate) > 0 ||
    previous.target.headingDeg !== target.headingDeg;
  if (!hasMoved) return { ...previous, target };

  const origin = interpolateMarker(previous);
  const isJump = getDistanceM(origin.coordinate, target.coordinate) > MAX_INTERPOLATED_DISTANCE_M;
  return { origin, target, fraction: isJump ? 1 : 0 };
}

function advanceTransitions<Marker>(
  transitions: readonly Transition<Marker>[],
  fractionStep: number,
): Transition<Marker>[] {
  return transitions.map((transition) => ({
    ...transition,
    fraction: Math.min(1, transition.fraction + fractionStep),
  }));
}

/**
 * Returns `markers`, each moving for `durationMs` from where it was last drawn to its given position.
 * `markers` must be memoized. A `durationMs` of 0 disables the animation.
 */
export function useInterpolatedMarkers<Marker extends MovingMarker>(
  markers: readonly Marker[],
  durationMs: number,
): readonly Marker[] {
  const [appliedMarkers, setAppliedMarkers] = useState<readonly Marker[] | null>(null);
  const [transitions, setTransitions] = useState<readonly Transition<Marker>[]>([]);
  if (markers !== appliedMarkers) {
    const previousTransitions = durationMs > 0 ? transitions : [];
    const transitionsById = new Map(
      previousTransitions.map((transition) => [transition.target.id, transition]),
    );
    setAppliedMarkers(markers);
    setTransitions(markers.map((marker) => updateTransition(transitionsById.get(marker.id), marker)));
  }

  const isMoving = transitions.some(({ fraction }) => fraction < 1);
  const frameIntervalMs = Math.max(MIN_FRAME_INTERVAL_MS, markers.length * FRAME_INTERVAL_PER_MARKER_MS);
  useEffect(() => {
    if (!isMoving) return undefined;
    let previousFrameMs = performance.now();
    const timer = setInterval(() => {
      const frameMs = performance.now();
      const fractionStep = durationMs > 0 ? (frameMs - previousFrameMs) / durationMs : 1;
      previousFrameMs = frameMs;
      setTransitions((currentTransitions) => advanceTransitions(currentTransitions, fractionStep));
    }, frameIntervalMs);
    return () => clearInterval(timer);
  }, [isMoving, durationMs, frameIntervalMs]);

  return useMemo(() => transitions.map(interpolateMarker), [transitions]);
}
