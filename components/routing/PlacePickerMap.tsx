import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Camera } from '@/components/map/camera';
import { MapView } from '@/components/map/MapView';
import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { UserPuck } from '@/components/map/UserPuck';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';

interface PlacePickerMapProps {
  /** Without it, the map opens on the user's location. */
  center: Coordinate | null;
  pin: Coordinate | null;
  padding: { top: number; bottom: number };
  onLongPress: (coordinate: Coordinate) => void;
  children: ReactNode;
}

export function PlacePickerMap({
  center,
  pin,
  padding,
  onLongPress,
  children,
}: PlacePickerMapProps): ReactElement {
  const userLocation = useUserLocation();
  const [firstLocation, setFirstLocation] = useState(userLocation);
  if (userLocation && !firstLocation) setFirstLocation(userLocation);

  // Once the user moves the map, it stays there until the target changes.
  const target = center ?? firstLocation;
  const [dismissedTarget, setDismissedTarget] = useState<Coordinate | null>(null);
  const camera: Camera =
    target && target !== dismissedTarget ? { mode: 'center', coordinate: target } : { mode: 'free' };
  const markers = useMemo<PlaceMarker[]>(
    () => (pin ? [{ id: 'pin', kind: 'destination', coordinate: pin }] : []),
    [pin],
  );

  return (
    <MapView
      camera={camera}
      padding={padding}
      onLongPress={onLongPress}
      onUserGesture={() => setDismissedTarget(target)}
    >
      {children}
      <PlaceMarkers places={markers} />
      {userLocation && <UserPuck coordinate={userLocation} />}
    </MapView>
  );
}
