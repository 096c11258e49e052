import { type ReactElement, useMemo } from 'react';

import type { Camera } from '@/components/map/camera';
import { MapCamera } from '@/components/map/MapCamera';
import { getElementAt } from '@/domain/array';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

/** The first entry whose `minSpeedMps` the current step reaches applies. */
const ZOOMS_BY_SPEED = [
  { minSpeedMps: 22, zoom: 15 },
  { minSpeedMps: 15, zoom: 15.7 },
  { minSpeedMps: 3, zoom: 16.3 },
];
const WALKING_ZOOM = 17.2;
const OFF_ROUTE_ZOOM = 15.3;
const JUNCTION_ZOOM = 16.3;
const JUNCTION_DISTANCE_M = 300;

/** Zooms out on a fast road and off the route, and zooms in near a junction. */
export function FollowCamera(): ReactElement | null {
  const { routeIndex, progress } = useGuidance((state) => state);
  if (!routeIndex || !progress) return null;

  const { position, stepIndex, maneuverDistanceM, isOffRoute } = progress;
  // The step's average speed, unlike that of a fix, does not change the zoom at every traffic light.
  const { distanceM, durationS } = getElementAt(routeIndex.route.steps, stepIndex);
  const roadZoom =
    ZOOMS_BY_SPEED.find(({ minSpeedMps }) => distanceM >= minSpeedMps * durationS)?.zoom ?? WALKING_ZOOM;
  const onRouteZoom = maneuverDistanceM <= JUNCTION_DISTANCE_M ? Math.max(roadZoom, JUNCTION_ZOOM) : roadZoom;
  const zoom = isOffRoute ? OFF_ROUTE_ZOOM : onRouteZoom;
  return (
    <MapCamera camera={{ mode: 'follow', coordinate: position, headingDeg: position.headingDeg, zoom }} />
  );
}

/** Fits the route from the current step to the destination. */
export function OverviewCamera(): ReactElement {
  const vertices = useGuidance((state) => state.routeIndex?.line.vertices);
  const startIndex = useGuidance(
    ({ trip, progress }) => trip?.route.steps[progress?.stepIndex ?? 0]?.startIndex,
  );
  const camera = useMemo<Camera>(
    () => ({ mode: 'fit', coordinates: vertices?.slice(startIndex) ?? [] }),
    [vertices, startIndex],
  );
  return <MapCamera camera={camera} />;
}
