import { type ReactElement, useMemo } from 'react';

import { mapColors } from '@/constants/mapColors';
import type { Coordinate } from '@/domain/geo/coordinate';
import { useInterpolatedMarkers } from '@/lib/hooks/map/useInterpolatedMarkers';
import { INTERPOLATION_DURATION_MS, type MapLayer } from '@/lib/platform/map/mapProvider';

import { createPointFeature } from './features';
import { createDiscStyle, createShadowStyle, OVERLAP_STYLE } from './layerStyles';
import { MapSource } from './MapSource';
import { useMapViewState } from './MapViewContext';

const LAYERS_BY_VARIANT: Record<'dot' | 'arrow', MapLayer[]> = {
  dot: [
    {
      name: 'halo',
      type: 'circle',
      style: { circleRadius: 24, circleColor: mapColors.position, circleOpacity: 0.16 },
    },
    { name: 'dotShadow', type: 'circle', style: createShadowStyle(15) },
    {
      name: 'dot',
      type: 'circle',
      style: { ...createDiscStyle(8, mapColors.position), circleStrokeWidth: 3 },
    },
  ],
  arrow: [
    { name: 'discShadow', type: 'circle', style: createShadowStyle(30) },
    { name: 'disc', type: 'circle', style: createDiscStyle(19, mapColors.markerOutline) },
    {
      name: 'arrow',
      type: 'symbol',
      style: {
        ...OVERLAP_STYLE,
        iconImage: 'arrow',
        iconRotate: ['get', 'headingDeg'],
        iconRotationAlignment: 'map',
        iconPitchAlignment: 'viewport',
      },
    },
  ],
};

interface UserPuckProps {
  coordinate: Coordinate;
  variant?: keyof typeof LAYERS_BY_VARIANT;
  /** The direction of the arrow. */
  headingDeg?: number;
}

/** The user's own position. The arrow is drawn above other people, and the dot below them. */
export function UserPuck({
  coordinate: { lat, lon },
  variant = 'dot',
  headingDeg = 0,
}: UserPuckProps): ReactElement {
  const markers = useMemo(
    () => [{ id: 'user', coordinate: { lat, lon }, headingDeg }],
    [lat, lon, headingDeg],
  );
  const { isAnimated } = useMapViewState();
  const drawnMarkers = useInterpolatedMarkers(markers, isAnimated ? INTERPOLATION_DURATION_MS : 0);
  const features = useMemo(
    () =>
      drawnMarkers.map((marker) => createPointFeature(marker.coordinate, { headingDeg: marker.headingDeg })),
    [drawnMarkers],
  );
  return (
    <MapSource
      name="userPuck"
      level={variant === 'arrow' ? 'puck' : 'labels'}
      features={features}
      layers={LAYERS_BY_VARIANT[variant]}
    />
  );
}
