import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { CameraMove, MapCanvasProps, MapProvider, MapSourceProps } from '@/lib/platform/map/mapProvider';

function FakeCanvas({ children, onPress, onLongPress, ...props }: MapCanvasProps): ReactElement {
  // The handlers are renamed, so that a press on a marker does not bubble to the map.
  const exposedProps = { ...props, onMapPress: onPress, onMapLongPress: onLongPress };
  return (
    <View testID="map" {...exposedProps}>
      {children}
    </View>
  );
}

function FakeCamera(props: { move: CameraMove }): ReactElement {
  return <View testID="mapCamera" {...props} />;
}

function FakeSource({ id, onPress, ...props }: MapSourceProps): ReactElement {
  return (
    <View testID={id.split('-')[0]} {...props}>
      {props.data.features.map(({ properties: { id: featureId, label } }, index) => (
        <Text
          key={index}
          testID="mapFeature"
          onPress={onPress && featureId !== undefined ? () => onPress(featureId) : undefined}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/**
 * A map for Jest. It renders each feature's label as text, and each source as a view whose test id is the
 * source's name and whose props are its data and layers. tests/support/map.ts drives it.
 */
export const fakeMapProvider: MapProvider = {
  Canvas: FakeCanvas,
  Camera: FakeCamera,
  Source: FakeSource,
  takeSnapshot: async ({ center, zoom }) => `file:///snapshots/${center.lat},${center.lon},${zoom}.png`,
};
