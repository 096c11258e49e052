import { type ReactElement, useMemo } from 'react';

import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { RouteLine } from '@/components/map/RouteLine';
import { UserPuck } from '@/components/map/UserPuck';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** The route, its destination and the user's arrow. */
export function GuidanceLayers(): ReactElement | null {
  const { routeIndex, progress } = useGuidance((state) => state);
  const isOnline = useIsOnline();
  const route = routeIndex?.route;
  // Offline, the traffic colours cannot be refreshed and would mislead.
  const drawnRoute = useMemo(
    () => (route && !isOnline ? { ...route, congestionSpans: [] } : route),
    [route, isOnline],
  );
  const places = useMemo<PlaceMarker[]>(
    () => (route ? [{ id: 'destination', kind: 'destination', coordinate: route.destination }] : []),
    [route],
  );
  if (!routeIndex || !drawnRoute || !progress) return null;

  const { segmentIndex, progressM, position } = progress;
  return (
    <>
      <RouteLine
        route={drawnRoute}
        progress={{ segmentIndex, coordinate: getPointAlongLine(routeIndex.line, progressM) }}
      />
      <PlaceMarkers places={places} />
      <UserPuck variant="arrow" coordinate={position} headingDeg={position.headingDeg} />
    </>
  );
}
