import { BackgroundLayer, Images, type MapState, MapView } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';

import { getMapboxStyleUrl } from './mapboxStyles';
import { getLabelStretch, MAP_ICON_IMAGES, MAP_IMAGE_SCALE, MAP_LABEL_IMAGES } from './mapImages';
import { MAP_LEVELS, type MapCanvasProps } from './mapProvider';

const ORNAMENT_MARGIN = 12;
const LOGO_WIDTH = 88;
const HIDDEN_LAYER_STYLE = { visibility: 'none' } as const;

// The library multiplies stretch ranges by `scale` on iOS, and passes them on as pixels on Android.
const labelStretch = getLabelStretch(Platform.OS === 'ios' ? 1 : MAP_IMAGE_SCALE);
const images = Object.fromEntries([
  ...Object.entries(MAP_ICON_IMAGES).map(
    ([name, image]) => [name, { image, scale: MAP_IMAGE_SCALE }] as const,
  ),
  ...Object.entries(MAP_LABEL_IMAGES).map(
    ([name, image]) => [name, { image, scale: MAP_IMAGE_SCALE, ...labelStretch }] as const,
  ),
]);

function toCoordinate({ geometry: { coordinates } }: Feature<Point>): Coordinate {
  return { lat: getElementAt(coordinates, 1), lon: wrapDegrees(getElementAt(coordinates, 0)) };
}

function getOrnamentPosition(
  { side, bottom }: MapCanvasProps['attribution'],
  offset: number,
): { bottom: number; left: number } | { bottom: number; right: number } {
  return side === 'left' ? { bottom, left: offset } : { bottom, right: offset };
}

export function MapboxCanvas({
  mapStyle,
  isDark,
  attribution,
  onPress,
  onLongPress,
  onUserGesture,
  children,
}: MapCanvasProps): ReactElement {
  const wasGestureActiveRef = useRef(false);

  function handleCameraChange({ gestures: { isGestureActive } }: MapState): void {
    if (isGestureActive && !wasGestureActiveRef.current) onUserGesture?.();
    wasGestureActiveRef.current = isGestureActive;
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={getMapboxStyleUrl({ mapStyle, isDark })}
      // The styles default to a globe, and the camera is fitted in Web Mercator.
      projection="mercator"
      // A SurfaceView ignores the clipping and transforms of screen transitions.
      surfaceView={false}
      scaleBarEnabled={false}
      logoPosition={getOrnamentPosition(attribution, ORNAMENT_MARGIN)}
      attributionPosition={getOrnamentPosition(attribution, ORNAMENT_MARGIN + LOGO_WIDTH)}
      onPress={(feature) => onPress?.(toCoordinate(feature))}
      onLongPress={(feature) => onLongPress?.(toCoordinate(feature))}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleCameraChange}
    >
      <Images images={images} />
      {/* Each marks the top of its level: a source adds its layers below it. */}
      {MAP_LEVELS.map((level) => (
        <BackgroundLayer key={level} id={level} style={HIDDEN_LAYER_STYLE} />
      ))}
      {children}
    </MapView>
  );
}
