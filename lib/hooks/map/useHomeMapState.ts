import { useMemo, useState } from 'react';

import type { Coordinate } from '@/domain/geo/coordinate';
import { usePickedPlace } from '@/lib/hooks/routing/usePickedPlace';
import type { MapTabParams } from '@/navigation/params/sharing';

export type HomeSelection =
  | { kind: 'friend'; friendId: string }
  /** `name` is null during reverse geocoding. */
  | { kind: 'place'; coordinate: Coordinate; name: string | null };

/** What the camera fits. `surroundings` is the user and the friends near them. */
export type CameraTarget = 'surroundings' | 'user' | 'selection' | 'none';

interface HomeMapState {
  selection: HomeSelection | null;
  cameraTarget: CameraTarget;
  setCameraTarget: (target: CameraTarget) => void;
  selectFriend: (friendId: string) => void;
  selectCoordinate: (coordinate: Coordinate) => void;
  clearSelection: () => void;
}

/** The selection and camera of the Map tab. Each navigation to the tab with `params` selects that friend. */
export function useHomeMapState(params: MapTabParams): HomeMapState {
  const { pin, place, pickCoordinate } = usePickedPlace();
  const [friendId, setFriendId] = useState<string | null>(null);
  const [selectedKind, setSelectedKind] = useState<HomeSelection['kind'] | null>(null);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>('surroundings');
  const [appliedParams, setAppliedParams] = useState<MapTabParams>();

  const selection = useMemo((): HomeSelection | null => {
    if (selectedKind === 'friend' && friendId !== null) return { kind: 'friend', friendId };
    return selectedKind === 'place' && pin
      ? { kind: 'place', coordinate: pin, name: place?.name ?? null }
      : null;
  }, [selectedKind, friendId, pin, place]);

  function selectFriend(selectedId: string): void {
    setFriendId(selectedId);
    setSelectedKind('friend');
    setCameraTarget('selection');
  }

  function selectCoordinate(coordinate: Coordinate): void {
    pickCoordinate(coordinate);
    setSelectedKind('place');
    setCameraTarget('selection');
  }

  function clearSelection(): void {
    setSelectedKind(null);
    if (cameraTarget === 'selection') setCameraTarget('none');
  }

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) selectFriend(params.friendId);
  }

  return { selection, cameraTarget, setCameraTarget, selectFriend, selectCoordinate, clearSelection };
}
