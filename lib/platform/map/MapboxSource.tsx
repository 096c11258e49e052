import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { createContext, type ReactElement, use, useCallback, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';

import type { MapLayer, MapLevel, MapSourceProps } from './mapProvider';

/** Fonts that Mapbox serves for each of its styles; the second covers non-Latin scripts. */
const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const HITBOX_SIZE = 44;
// The library reads the hitbox as points on iOS, and as physical pixels on Android.
const nativeHitboxSize =
  Platform.OS === 'ios' ? HITBOX_SIZE : PixelRatio.getPixelSizeForLayoutSize(HITBOX_SIZE);
const hitbox = { width: nativeHitboxSize, height: nativeHitboxSize };

// ShapeSource serializes its shape on every render, and a change of its children renders it. Its one
// child is therefore a constant element, which receives the layers through this context.
const LayerElementsContext = createContext<ReactElement[]>([]);

function LayerElements(): ReactElement[] {
  return use(LayerElementsContext);
}

const layerElementsOutlet = <LayerElements />;

function renderLayer(layer: MapLayer, sourceId: string, level: MapLevel): ReactElement {
  const id = `${sourceId}-${layer.name}`;
  const props = { id, sourceID: sourceId, belowLayerID: level, filter: layer.filter };
  switch (layer.type) {
    case 'line':
      return <LineLayer key={id} {...props} style={layer.style} />;
    case 'circle':
      return <CircleLayer key={id} {...props} style={layer.style} />;
    case 'symbol':
      return <SymbolLayer key={id} {...props} style={{ ...layer.style, textFont: TEXT_FONT }} />;
  }
}

export function MapboxSource({
  id,
  level,
  data,
  hasLineMetrics,
  layers,
  onPress,
}: MapSourceProps): ReactElement {
  const layerElements = useMemo(
    () => layers.map((layer) => renderLayer(layer, id, level)),
    [layers, id, level],
  );

  const handlePress = useCallback(
    ({ features }: { features: Feature[] }) => {
      const featureId: unknown = features[0]?.properties?.id;
      if (typeof featureId === 'string') onPress?.(featureId);
    },
    [onPress],
  );

  return (
    <LayerElementsContext value={layerElements}>
      <ShapeSource
        id={id}
        shape={data}
        lineMetrics={hasLineMetrics}
        hitbox={hitbox}
        onPress={onPress && handlePress}
      >
        {layerElementsOutlet}
      </ShapeSource>
    </LayerElementsContext>
  );
}
