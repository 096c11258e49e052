import { type ReactElement, useMemo } from 'react';

import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { UserPuck } from '@/components/map/UserPuck';
import { FriendLayers } from '@/components/sharing/FriendLayers';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import type { HomeSelection } from '@/lib/hooks/map/useHomeMapState';

interface HomeLayersProps {
  selection: HomeSelection | null;
  onSelectFriend: (friendId: string) => void;
}

export function HomeLayers({ selection, onSelectFriend }: HomeLayersProps): ReactElement {
  const places = useMemo(
    (): PlaceMarker[] =>
      selection?.kind === 'place'
        ? [{ id: 'selection', kind: 'destination', coordinate: selection.coordinate }]
        : [],
    [selection],
  );

  return (
    <>
      <PlaceMarkers places={places} />
      <FriendLayers onPress={onSelectFriend} />
      <OwnPosition />
    </>
  );
}

function OwnPosition(): ReactElement | null {
  const fix = useUserLocation();
  return fix && <UserPuck coordinate={fix} />;
}
