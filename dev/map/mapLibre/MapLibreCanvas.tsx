import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { BASE_MAP_SOURCE_ID, createBaseMapStyle, loadMapFont } from '@/dev/map/baseMap/baseMapStyle';
import { getPalette } from '@/dev/map/baseMap/palettes';
import { fetchRegionInfo } from '@/dev/region/regionClient';
import type { Coordinate } from '@/domain/geo/coordinate';
import { MAP_LEVELS, type MapAppearance, type MapCanvasProps } from '@/lib/platform/map/mapProvider';

import { addMapImages } from './addMapImages';
import { MapLibreContext, type MapLibreInstance } from './MapLibreContext';
import { subscribeToPresses } from './pressEvents';

const REGION_ZOOM = 13;
const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0 };
const ATTRIBUTION_STYLE: CSSProperties = {
  position: 'absolute',
  margin: '3px 13px',
  padding: '0 3px',
  borderRadius: 3,
  fontSize: 9,
  pointerEvents: 'none',
};

async function createMap(container: HTMLElement, appearance: MapAppearance): Promise<MapLibreMap> {
  const [{ center }] = await Promise.all([fetchRegionInfo(), loadMapFont()]);
  const style = createBaseMapStyle(appearance);
  const map = new MapLibreMap({
    container,
    style,
    center,
    zoom: REGION_ZOOM,
    attributionControl: false,
    fadeDuration: 0,
  });
  await map.once('style.load');
  // Each marks the top of its level: a source adds its layers below it.
  MAP_LEVELS.forEach((id) => map.addLayer({ id, type: 'background', layout: { visibility: 'none' } }));
  await addMapImages(map);
  return map;
}

export function MapLibreCanvas({
  mapStyle,
  isDark,
  attribution,
  children,
  ...props
}: MapCanvasProps): ReactElement {
  const parentRef = useRef<HTMLDivElement>(null);
  const [initialAppearance] = useState({ mapStyle, isDark });
  const [instance, setInstance] = useState<MapLibreInstance | null>(null);
  const onPress = useEffectEvent((coordinate: Coordinate) => props.onPress?.(coordinate));
  const onLongPress = useEffectEvent((coordinate: Coordinate) => props.onLongPress?.(coordinate));
  const onUserGesture = useEffectEvent(() => props.onUserGesture?.());

  useEffect(() => {
    const container = document.createElement('div');
    container.style.height = '100%';
    // Screenshots wait while a map has this attribute.
    container.dataset.mapLoading = 'true';
    parentRef.current?.append(container);

    const creation = createMap(container, initialAppearance).then((map) => {
      map.on(
        'render',
        () => (container.dataset.mapLoading = String(!map.isSourceLoaded(BASE_MAP_SOURCE_ID))),
      );
      map.triggerRepaint();
      if (container.isConnected) setInstance({ map, pressHandlers: new Map() });
      return map;
    });
    return () => {
      container.remove();
      // Being asynchronous, this follows the clean-up of the sources, which needs the map.
      void creation.then((map) => map.remove());
    };
  }, [initialAppearance]);

  useEffect(() => {
    for (const { id, paint = {} } of createBaseMapStyle({ mapStyle, isDark }).layers) {
      Object.entries(paint).forEach(([name, value]) => instance?.map.setPaintProperty(id, name, value));
    }
  }, [instance, mapStyle, isDark]);

  useEffect(() => {
    if (!instance) return undefined;
    const unsubscribeFromPresses = subscribeToPresses(instance, {
      onPress: (coordinate) => onPress(coordinate),
      onLongPress: (coordinate) => onLongPress(coordinate),
    });
    const moveSubscription = instance.map.on('movestart', (event) => event.originalEvent && onUserGesture());
    return () => {
      unsubscribeFromPresses();
      moveSubscription.unsubscribe();
    };
  }, [instance]);

  const palette = getPalette({ mapStyle, isDark });
  return (
    <>
      <div ref={parentRef} style={{ ...FILL_STYLE, background: palette.land }} />
      <small
        style={{
          ...ATTRIBUTION_STYLE,
          bottom: attribution.bottom,
          [attribution.side]: 0,
          color: palette.districtLabel,
          background: palette.land,
        }}
      >
        © OpenStreetMap contributors
      </small>
      {instance && <MapLibreContext value={instance}>{children}</MapLibreContext>}
    </>
  );
}
