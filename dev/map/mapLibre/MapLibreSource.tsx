import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { getTextFont } from '@/dev/map/baseMap/baseMapStyle';
import type { MapLayer, MapLevel, MapSourceProps } from '@/lib/platform/map/mapProvider';

import { useMapLibre } from './MapLibreContext';

/** @rnmapbox/maps takes one camel-case style. MapLibre takes kebab-case, split into paint and layout. */
const PAINT_PROPERTY_PATTERN = /^circle-|-(color|opacity)$|^line-(width|gradient|dasharray)$/;

function splitStyle({ type, style }: MapLayer): Record<'paint' | 'layout', Record<string, unknown>> {
  const paint: Record<string, unknown> = {};
  const layout: Record<string, unknown> = type === 'symbol' ? { 'text-font': getTextFont('Bold') } : {};
  for (const [camelCaseName, value] of Object.entries(style)) {
    const name = camelCaseName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    (PAINT_PROPERTY_PATTERN.test(name) ? paint : layout)[name] = value;
  }
  return { paint, layout };
}

function getLayerId(sourceId: string, layer: MapLayer): string {
  return `${sourceId}-${layer.name}`;
}

function addOrUpdateLayer(map: MapLibreMap, sourceId: string, layer: MapLayer, level: MapLevel): void {
  const id = getLayerId(sourceId, layer);
  const { paint, layout } = splitStyle(layer);
  if (map.getLayer(id)) {
    Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(id, name, value));
    Object.entries(layout).forEach(([name, value]) => map.setLayoutProperty(id, name, value));
  } else {
    const specification = {
      id,
      type: layer.type,
      source: sourceId,
      filter: layer.filter ?? ['all'],
      paint,
      layout,
    };
    map.addLayer(specification as LayerSpecification, level);
  }
}

function removeOtherLayers(map: MapLibreMap, sourceId: string, currentLayers: readonly MapLayer[]): void {
  const currentIds = currentLayers.map((layer) => getLayerId(sourceId, layer));
  for (const id of map.getLayersOrder()) {
    if (map.getLayer(id)?.source === sourceId && !currentIds.includes(id)) map.removeLayer(id);
  }
}

export function MapLibreSource({
  id,
  level,
  data,
  hasLineMetrics = false,
  layers,
  onPress,
}: MapSourceProps): null {
  const { map, pressHandlers } = useMapLibre();

  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) void source.setData(data);
    else map.addSource(id, { type: 'geojson', data, lineMetrics: hasLineMetrics });
  }, [map, id, data, hasLineMetrics]);

  useEffect(() => {
    removeOtherLayers(map, id, layers);
    layers.forEach((layer) => addOrUpdateLayer(map, id, layer, level));
  }, [map, id, layers, level]);

  useEffect(() => {
    if (onPress) pressHandlers.set(id, onPress);
    return () => void pressHandlers.delete(id);
  }, [pressHandlers, id, onPress]);

  useEffect(
    () => () => {
      removeOtherLayers(map, id, []);
      map.removeSource(id);
    },
    [map, id],
  );

  return null;
}
