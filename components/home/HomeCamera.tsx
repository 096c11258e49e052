import { type ReactElement, useState } from 'react';

import type { Camera } from '@/components/map/camera';
import { MapCamera } from '@/components/map/MapCamera';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { getCurrentRoute } from '@/domain/sharing/friendLocation';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import type { CameraTarget, HomeSelection } from '@/lib/hooks/map/useHomeMapState';
import { useRecentPlaces } from '@/lib/hooks/routing/useRecentPlaces';
import { useFriendLocations } from '@/lib/hooks/sharing/useFriendLocations';

const NEARBY_DISTANCE_M = 3000;
const MAX_ZOOM = 15;
/** Above the drift of a stationary phone, which would otherwise move the map continuously. */
const RECENTER_DISTANCE_M = 25;

/** The user's position, changed only by a move of `RECENTER_DISTANCE_M`. */
function useFilteredUserCoordinate(): Coordinate | null {
  const fix = useUserLocation();
  const [coordinate, setCoordinate] = useState(fix);
  if (fix && (!coordinate || getDistanceM(coordinate, fix) > RECENTER_DISTANCE_M)) setCoordinate(fix);
  return fix && coordinate;
}

interface HomeCameraProps {
  target: CameraTarget;
  selection: HomeSelection | null;
}

export function HomeCamera({ target, selection }: HomeCameraProps): ReactElement {
  const userCoordinate = useFilteredUserCoordinate();
  const recentPlaces = useRecentPlaces().places;
  const { locations, nowMs } = useFriendLocations();

  /** Returns the positions and destinations of one friend, or of all. */
  function getFriendCoordinates(friendId?: string): Coordinate[] {
    return locations
      .filter(({ position }) => friendId === undefined || position.userId === friendId)
      .flatMap((location) => [
        location.position,
        getCurrentRoute(location, nowMs)?.destination ?? location.position,
      ]);
  }

  function getCoordinates(): Coordinate[] {
    if (target === 'selection' && selection?.kind === 'friend') {
      return getFriendCoordinates(selection.friendId);
    }
    // Without location access, the last searched place replaces the user's position.
    if (!userCoordinate) return recentPlaces.length > 0 ? recentPlaces.slice(0, 1) : getFriendCoordinates();
    if (target === 'user') return [userCoordinate];
    return [
      userCoordinate,
      ...getFriendCoordinates().filter(
        (coordinate) => getDistanceM(userCoordinate, coordinate) <= NEARBY_DISTANCE_M,
      ),
    ];
  }

  function getCamera(): Camera {
    if (target === 'none') return { mode: 'free' };
    if (target === 'selection' && selection?.kind === 'place') {
      return { mode: 'pan', coordinate: selection.coordinate };
    }
    return { mode: 'fit', coordinates: getCoordinates(), maxZoom: MAX_ZOOM };
  }

  return <MapCamera camera={getCamera()} />;
}
