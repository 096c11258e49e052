import { type ReactElement, useMemo } from 'react';

import { PeopleMarkers, type PersonMarker } from '@/components/map/PeopleMarkers';
import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { TrackLine } from '@/components/map/TrackLine';
import { getIdentityColor } from '@/constants/colors';
import { getElementAt } from '@/domain/array';
import { decodePolyline } from '@/domain/geo/polyline';
import { getDisplayedStatus } from '@/domain/positions/livePosition';
import { getCurrentRoute } from '@/domain/sharing/friendLocation';
import { getInitial } from '@/domain/users/userProfile';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useFriendLocations } from '@/lib/hooks/sharing/useFriendLocations';
import { formatMarkerName } from '@/lib/i18n/markerName';
import { formatFriendLocation } from '@/lib/i18n/sharing';

interface FriendLayersProps {
  onlyFriendId?: string;
  onPress?: (friendId: string) => void;
}

/** The markers of the friends who share with the user, and the routes of those who are navigating. */
export function FriendLayers({ onlyFriendId, onPress }: FriendLayersProps): ReactElement {
  const { locations: allLocations, nowMs } = useFriendLocations();
  const locations = useMemo(
    () =>
      allLocations.filter(({ position }) => onlyFriendId === undefined || position.userId === onlyFriendId),
    [allLocations, onlyFriendId],
  );
  const profiles = useUserProfiles(locations.map(({ position }) => position.userId));

  const people = useMemo(
    () =>
      locations.map((location, index): PersonMarker => {
        const { id, nickname } = getElementAt(profiles, index);
        return {
          id,
          coordinate: location.position,
          initial: getInitial(nickname),
          color: getIdentityColor(id),
          label: formatFriendLocation(location, formatMarkerName(nickname), nowMs).markerLabel,
          isDimmed: getDisplayedStatus(location.position, nowMs) === 'offline',
        };
      }),
    [locations, profiles, nowMs],
  );

  return (
    <>
      {locations.map((location) => {
        const { userId } = location.position;
        const route = getCurrentRoute(location, nowMs);
        return (
          route && <FriendRoute key={userId} polyline={route.polyline} color={getIdentityColor(userId)} />
        );
      })}
      <PeopleMarkers people={people} onPress={onPress} />
    </>
  );
}

function FriendRoute({ polyline, color }: { polyline: string; color: string }): ReactElement {
  const line = useMemo(() => decodePolyline(polyline), [polyline]);
  const places = useMemo(
    () =>
      line
        .slice(-1)
        .map((coordinate): PlaceMarker => ({ id: 'destination', kind: 'destination', coordinate, color })),
    [line, color],
  );
  return (
    <>
      <TrackLine line={line} color={color} />
      <PlaceMarkers places={places} />
    </>
  );
}
