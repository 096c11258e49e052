import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Camera } from '@/components/map/camera';
import { MapView } from '@/components/map/MapView';
import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { RouteLabels } from '@/components/map/RouteLabels';
import { RouteLine } from '@/components/map/RouteLine';
import { UserPuck } from '@/components/map/UserPuck';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { getLabelPositions } from '@/domain/routing/labelPositions';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { useUserLocation } from '@/lib/hooks/location/useUserLocation';
import type { RouteChoices } from '@/lib/hooks/routing/useRouteChoices';
import { formatDuration } from '@/lib/i18n/measurements';

/** In a lower strip of map, the labels would cover the routes. */
const MIN_LABELLED_MAP_HEIGHT = 200;
const MAP_CONTROLS_WIDTH = MIN_TOUCH_TARGET;
/** The camera reserves this height for a label below a marker, and these markers have none. */
const MARKER_LABEL_HEIGHT = 36;

interface RoutePreviewMapProps {
  destination: Coordinate;
  /** Without it, the map shows the destination alone. */
  choices: RouteChoices | undefined;
  selectedRouteId: string | null;
  padding: { top: number; bottom: number };
  onSelect: (routeId: string) => void;
}

function createMarkers(destination: Coordinate, choices: RouteChoices | undefined): PlaceMarker[] {
  const viaPoints = choices?.plan.viaPoints ?? [];
  // Points with a heading only shape the route; they are not places that anyone chose.
  const places = viaPoints.every(({ headingDeg }) => headingDeg === null) ? viaPoints : [];
  return [
    ...places.map<PlaceMarker>((coordinate, index) => ({
      id: String(index),
      kind: 'numbered',
      number: index + 1,
      coordinate,
    })),
    { id: 'destination', kind: 'destination', coordinate: destination },
  ];
}

export function RoutePreviewMap({
  destination,
  choices,
  selectedRouteId,
  padding,
  onSelect,
}: RoutePreviewMapProps): ReactElement {
  const uncoveredHeight = useWindowDimensions().height - padding.top - padding.bottom;
  const routes = useMemo(() => choices?.routes ?? [], [choices]);
  const lines = useMemo(() => routes.map((route) => decodePolyline(route.polyline)), [routes]);
  const markers = useMemo(() => createMarkers(destination, choices), [destination, choices]);
  // Once the user moves the map, only another plan moves it again. A refresh preserves `choices.plan`.
  const [pannedPlan, setPannedPlan] = useState<RoutePlan | null>(null);
  const camera = useMemo<Camera>(
    () =>
      lines.length > 0
        ? { mode: 'fit', coordinates: [...lines.flat(), destination], bottomInset: -MARKER_LABEL_HEIGHT }
        : { mode: 'center', coordinate: destination },
    [lines, destination],
  );
  const labelPositions = useMemo(() => getLabelPositions(lines), [lines]);
  const labels = useMemo(
    () =>
      routes.map(({ id, durationS }, index) => ({
        id,
        coordinate: getElementAt(labelPositions, index),
        label: formatDuration(durationS),
        isSelected: id === selectedRouteId,
      })),
    [routes, labelPositions, selectedRouteId],
  );

  return (
    <MapView
      camera={choices?.plan === pannedPlan ? { mode: 'free' } : camera}
      padding={{ ...padding, right: choices ? MAP_CONTROLS_WIDTH : 0 }}
      onUserGesture={() => setPannedPlan(choices?.plan ?? null)}
    >
      {routes.map((route) => (
        <RouteLine
          key={route.id}
          route={route}
          isAlternative={route.id !== selectedRouteId}
          onPress={() => onSelect(route.id)}
        />
      ))}
      {uncoveredHeight >= MIN_LABELLED_MAP_HEIGHT && <RouteLabels labels={labels} onPress={onSelect} />}
      <PlaceMarkers places={markers} />
      <UserLocationLayer />
    </MapView>
  );
}

function UserLocationLayer(): ReactElement | null {
  const userLocation = useUserLocation();
  return userLocation && <UserPuck coordinate={userLocation} />;
}
