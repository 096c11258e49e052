import { type ReactElement, useMemo } from 'react';

import { GuidanceLayers } from '@/components/guidance/GuidanceLayers';
import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { UserPuck } from '@/components/map/UserPuck';
import { FriendLayers } from '@/components/sharing/FriendLayers';
import { useTrip } from '@/lib/hooks/guidance/useGuidance';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import type { HomeSelection } from '@/lib/hooks/map/useHomeMapState';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';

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

/** The user's dot, or during a trip their arrow and route, which are not animated behind another screen. */
function OwnPosition(): ReactElement | null {
  const fix = useUserLocation();
  const trip = useTrip();
  const isVisible = useIsScreenVisible();
  if (trip) return isVisible ? <GuidanceLayers /> : null;
  return fix && <UserPuck coordinate={fix} />;
}
